import { act, screen } from "@testing-library/react-native";
import { MAX_CLIP_BYTES } from "@triplate/contract";
import { Directory, File, Paths } from "expo-file-system";
import { resetAccountData } from "@/shared/storage";
import { acceptClip, installClipHandlers, MATCH, NO_MATCH, parseFormData, recordVerdict } from "../fake-api/clips";
import { mockCompress, writeCompressedFile } from "../mocks/compressor";
import { clearDirectory, listFileUris } from "../mocks/expoFileSystem";
import {
  advanceTime,
  createProblemResponse,
  fakeApi,
  pressButton,
  renderApp,
  restartApp,
  setCurrentTime,
  setForeground,
  setOnline,
  throwNetworkError,
  TODAY,
  TOMORROW,
} from "../support";
import { CAPTURE_URL, CHECK_POLL_INTERVAL_MS, CHECK_RESULT_URL, submitClip } from "../support/capture";

let meal;

function listUploads() {
  return fakeApi.listRequests("POST /clips").map(request => parseFormData(request.body));
}

async function submitClipOffline() {
  await setOnline(false);
  await submitClip();
}

async function exhaustRetries() {
  const restoreHandler = fakeApi.setHandler("POST /clips", throwNetworkError);
  await submitClip();
  for (const delayMs of [2000, 8000, 30_000]) await advanceTime(delayMs);
  restoreHandler();
}

beforeEach(async () => {
  installClipHandlers();
  meal = fakeApi.addMeal({ slot: "breakfast" });
  await renderApp({ url: CAPTURE_URL });
});

describe("request", () => {
  it("sends the fields first and the compressed file last", async () => {
    await submitClip();
    expect(Object.entries(listUploads()[0])).toEqual([
      ["plannedMealId", meal.id],
      ["capturedAt", expect.stringContaining(`${TODAY}T10:00:00`)],
      ["durationMs", "3000"],
      ["clipId", meal.latestClip.id],
      ["file", await mockCompress.mock.results[0].value],
    ]);
  });

  it("deletes the temporary files after the upload", async () => {
    await submitClip();
    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  it("shows the upload progress", async () => {
    fakeApi.setHandler("POST /clips", () => new Promise(() => {}));
    await submitClip();
    act(() => fakeApi.listRequests("POST /clips")[0].config.onUploadProgress({ progress: 0.4 }));
    expect(screen.getByRole("progressbar", { name: "Upload progress" })).toHaveAccessibilityValue({ now: 40 });
  });

  it("resends every part after a 401 and a token refresh", async () => {
    mockCompress.mockImplementationOnce(async () => {
      fakeApi.expireSessionToken();
      return writeCompressedFile(1024);
    });
    await submitClip();
    const [firstUpload, secondUpload] = listUploads();
    expect(secondUpload).toEqual(firstUpload);
    expect(meal.status).toBe("checking");
  });

  it("reuses the clipId when the response was lost", async () => {
    const restoreHandler = fakeApi.setHandler("POST /clips", request => {
      acceptClip(request);
      throwNetworkError();
    });
    await submitClip();
    restoreHandler();
    await advanceTime(2000);
    expect(listUploads().map(upload => upload.clipId)).toEqual([meal.latestClip.id, meal.latestClip.id]);
  });
});

describe("offline", () => {
  it("holds the clip while offline, then uploads it and shows the verdict", async () => {
    await submitClipOffline();
    expect(screen.getByText("Waiting to upload")).toBeOnTheScreen();
    await setOnline(true);
    recordVerdict(meal, MATCH);
    await advanceTime(CHECK_POLL_INTERVAL_MS);
    expect(screen.getByText("Breakfast is done")).toBeOnTheScreen();
  });

  it("states the deadline of a waiting clip", async () => {
    await submitClipOffline();
    expect(screen.getByText(/doesn't count until you open Triplate online, before 0?3:00/)).toBeOnTheScreen();
  });

  it("syncs a plan edit made after an offline cold start before its clip", async () => {
    await setOnline(false);
    await restartApp({ url: `/capture?date=${TODAY}&slot=lunch` });
    await pressButton("Choose dish");
    await pressButton(/Ramen/);
    await submitClip();
    await setOnline(true);
    expect(fakeApi.state.meals.at(-1)).toMatchObject({ slot: "lunch", dishId: "ramen", status: "checking" });
  });

  it("uses the server's meal id when it differs from the cached one", async () => {
    await submitClipOffline();
    fakeApi.state.meals = [];
    const recreatedMeal = fakeApi.addMeal({ slot: "breakfast" });
    await setOnline(true);
    expect(listUploads()).toMatchObject([{ plannedMealId: recreatedMeal.id }]);
  });

  it("uploads after a restart with a cleared cache directory", async () => {
    await submitClipOffline();
    clearDirectory(Paths.cache);
    await restartApp();
    await setOnline(true);
    expect(meal.status).toBe("checking");
  });

  it("uploads after a restart with a moved documents directory", async () => {
    await submitClipOffline();
    const movedDirectory = new Directory(Paths.cache, "new-container");
    const [savedUri] = listFileUris(Paths.document);
    const movedFile = new File(savedUri.replace(Paths.document.uri, `${movedDirectory.uri}/`));
    movedFile.parentDirectory.create({ intermediates: true });
    await new File(savedUri).move(movedFile);
    const documentSpy = jest.spyOn(Paths, "document", "get").mockReturnValue(movedDirectory);
    await restartApp();
    await setOnline(true);
    documentSpy.mockRestore();
    expect(meal.status).toBe("checking");
  });

  it("resends a clip whose upload was in flight when the process ended", async () => {
    const restoreHandler = fakeApi.setHandler("POST /clips", () => new Promise(() => {}));
    await submitClip();
    restoreHandler();
    await restartApp();
    expect(meal.status).toBe("checking");
  });

  it("never uploads a discarded clip", async () => {
    await submitClipOffline();
    await pressButton("Discard clip");
    await pressButton("Discard");
    await setOnline(true);
    expect(listUploads()).toEqual([]);
    expect(listFileUris(Paths.document)).toEqual([]);
  });

  it("deletes queued files when the account data is reset", async () => {
    await submitClipOffline();
    await act(async () => resetAccountData());
    expect(listFileUris(Paths.document)).toEqual([]);
  });
});

describe("retries", () => {
  it("retries after 2 s, 8 s and 30 s, and then stops", async () => {
    const attemptTimes = [];
    fakeApi.setHandler("POST /clips", () => {
      attemptTimes.push(Date.now());
      throwNetworkError();
    });
    await submitClip();
    for (let second = 0; second < 90; second++) await advanceTime(1000);
    const delaysInSeconds = attemptTimes.slice(1).map((time, index) => Math.round((time - attemptTimes[index]) / 1000));
    expect(delaysInSeconds).toEqual([2, 8, 30]);
  });

  it.each([
    ["429", createProblemResponse("rate_limited")],
    ["500", createProblemResponse("internal_error")],
    ["403 that is not a problem", { status: 403, body: "<html>Log in to the network</html>" }],
    ["200 without a clipId", { status: 200, body: "<html>Log in to the network</html>" }],
  ])("retries after a %s", async (_description, response) => {
    fakeApi.setHandler("POST /clips", () => response);
    await submitClip();
    await advanceTime(2000);
    expect(listUploads()).toHaveLength(2);
  });

  it("restarts an exhausted schedule on a button press", async () => {
    await exhaustRetries();
    await pressButton("Try again");
    expect(meal.status).toBe("checking");
  });

  it.each([
    ["a reconnect", setOnline],
    ["a return to the foreground", setForeground],
  ])("restarts an exhausted schedule on %s", async (_description, setDeviceState) => {
    await exhaustRetries();
    await setDeviceState(false);
    await setDeviceState(true);
    expect(meal.status).toBe("checking");
  });

  it("uploads a second clip while the first keeps failing", async () => {
    fakeApi.setHandler("POST /clips", request =>
      parseFormData(request.body).plannedMealId === meal.id ? throwNetworkError() : acceptClip(request),
    );
    const lunch = fakeApi.addMeal({ slot: "lunch" });
    await submitClip();
    await advanceTime(10_000);
    await restartApp({ url: `/capture?date=${TODAY}&slot=lunch` });
    await submitClip();
    expect([meal.status, lunch.status]).toEqual(["planned", "checking"]);
  });
});

describe("final errors", () => {
  it.each([
    ["window_closed", /wasn't open when the clip reached us/],
    ["duration_out_of_range", /about three seconds/],
    ["undecodable_video", /couldn't play that clip/],
    ["duplicate_video", /already counted/],
  ])("explains %s", async (code, expectedMessage) => {
    fakeApi.setHandler("POST /clips", () => createProblemResponse(code));
    await submitClip();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("does not resend a clip rejected with 422 after a restart", async () => {
    fakeApi.setHandler("POST /clips", () => createProblemResponse("window_closed"));
    await submitClip();
    await restartApp({ url: CHECK_RESULT_URL });
    await advanceTime(60_000);
    expect(listUploads()).toHaveLength(1);
  });

  it("sends no request when both compressions exceed the limit", async () => {
    mockCompress.mockImplementation(async () => writeCompressedFile(MAX_CLIP_BYTES + 1));
    await submitClip();
    expect(screen.getByText(/still over 8 MB/)).toBeOnTheScreen();
    expect(listUploads()).toEqual([]);
  });

  it("sends no request when another device changed the dish", async () => {
    await submitClipOffline();
    meal.dishId = "pancakes";
    await setOnline(true);
    expect(screen.getByText(/isn't in your saved plan/)).toBeOnTheScreen();
    expect(listUploads()).toEqual([]);
  });

  it("rejects a clip whose file is missing", async () => {
    await submitClipOffline();
    clearDirectory(Paths.document);
    await setOnline(true);
    expect(screen.getByText("It's no longer on this phone.")).toBeOnTheScreen();
  });

  it("replaces a rejected clip with the next submission", async () => {
    const restoreHandler = fakeApi.setHandler("POST /clips", () => createProblemResponse("undecodable_video"));
    await submitClip();
    restoreHandler();
    await pressButton("Re-film");
    await submitClip();
    expect(listFileUris(Paths.document)).toEqual([expect.stringContaining(meal.latestClip.id)]);
  });
});

describe("file retention", () => {
  it.each([
    ["done", `${TOMORROW}T03:01:00Z`, 0, MATCH],
    ["failed", `${TOMORROW}T03:01:00Z`, 1, NO_MATCH],
    ["failed", "2027-01-21T00:01:00Z", 0, NO_MATCH],
  ])("for a %s meal at %s keeps %i files", async (_status, time, expectedCount, check) => {
    await submitClip();
    recordVerdict(meal, check);
    await setCurrentTime(time);
    expect(listFileUris(Paths.document)).toHaveLength(expectedCount);
  });
});
