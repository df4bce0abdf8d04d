import { act, fireEvent, screen } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { impactAsync } from "expo-haptics";
import { nativeClipFiles } from "@/shared/video/native";
import { installClipHandlers, MATCH, addCheckedMeal } from "../fake-api/clips";
import { mockCamera, RECORDING_START_LATENCY_MS } from "../mocks/expoCamera";
import { listFileUris } from "../mocks/expoFileSystem";
import { advanceTime, fakeApi, pressButton, renderApp, setForeground, TODAY, TOMORROW, YESTERDAY } from "../support";
import {
  CAPTURE_URL,
  fireRecordButtonEvent,
  FULL_RECORDING_MS,
  holdRecordButton,
  recordClip,
  releaseRecordButton,
  submitClip,
} from "../support/capture";

const CAMERA_ERROR_TITLE = "The camera isn't responding";

function querySubmitButton() {
  return screen.queryByRole("button", { name: "Submit" });
}

beforeEach(() => {
  installClipHandlers();
  fakeApi.addMeal({ slot: "breakfast" });
});

describe("permission", () => {
  it.each(["denied", "blocked"])("shows an explanation and mounts no camera when %s", async permission => {
    mockCamera.permission = permission;
    await renderApp();
    await pressButton(/Film plate/);
    expect(screen.getByText(/the only way to log a meal/)).toBeOnTheScreen();
    expect(screen.queryByTestId("camera-view")).toBeNull();
  });

  it.each(["denied", "blocked"])("links to the system settings when %s", async permission => {
    mockCamera.permission = permission;
    const openSettings = jest.fn();
    await renderApp({ url: CAPTURE_URL, services: { openSettings } });
    await pressButton("Open settings");
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["undetermined", "Continue"],
    ["denied", "Allow camera"],
  ])("requests the permission on a button press when %s", async (permission, buttonName) => {
    mockCamera.permission = permission;
    await renderApp({ url: CAPTURE_URL });
    await pressButton(buttonName);
    expect(screen.getByTestId("camera-view")).toBeOnTheScreen();
  });

  it("mounts the camera when the permission was granted while in the background", async () => {
    mockCamera.permission = "blocked";
    await renderApp({ url: CAPTURE_URL });
    await setForeground(false);
    mockCamera.permission = "granted";
    await setForeground(true);
    expect(screen.getByTestId("camera-view")).toBeOnTheScreen();
  });
});

describe("recording", () => {
  beforeEach(() => renderApp({ url: CAPTURE_URL }));

  it("shows the dish name", () => {
    expect(screen.getByRole("heading", { name: "Oatmeal" })).toBeOnTheScreen();
  });

  it("loops the recorded file after a full hold", async () => {
    await recordClip();
    const { player } = screen.getByTestId("video-view").props;
    expect(player).toMatchObject({ source: mockCamera.recordedUris[0], loop: true });
    expect(player.play).toHaveBeenCalled();
  });

  it("emits a haptic pulse for each second of the countdown", async () => {
    await holdRecordButton(1100);
    await advanceTime(1000);
    expect(impactAsync).toHaveBeenCalledTimes(3);
  });

  it("shows a hint and deletes the file after a release at 2900 ms", async () => {
    await holdRecordButton(2900);
    await releaseRecordButton();
    await advanceTime(FULL_RECORDING_MS);
    expect(screen.getByText(/Too short/)).toBeOnTheScreen();
    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  it("records a hold that starts before a 100 ms recording has stopped", async () => {
    await holdRecordButton(100);
    await releaseRecordButton();
    expect(screen.getByText(/Too short/)).toBeOnTheScreen();
    await holdRecordButton(RECORDING_START_LATENCY_MS + FULL_RECORDING_MS);
    expect(querySubmitButton()).toBeOnTheScreen();
  });

  it("keeps a recording released between the end of the countdown and the native stop", async () => {
    await holdRecordButton(3000);
    await releaseRecordButton();
    await advanceTime(RECORDING_START_LATENCY_MS);
    expect(querySubmitButton()).toBeOnTheScreen();
  });

  it.each(["accessibilityTap", "accessibilityAction"])("records without a hold on %s", async eventName => {
    await fireRecordButtonEvent(eventName);
    await advanceTime(FULL_RECORDING_MS);
    expect(querySubmitButton()).toBeOnTheScreen();
  });

  it.each([2500, 3500])("accepts a file of %i ms", async durationMs => {
    mockCamera.fileDurationMs = durationMs;
    await recordClip();
    expect(querySubmitButton()).toBeOnTheScreen();
  });

  it.each([2400, 3600])("discards a file of %i ms", async durationMs => {
    mockCamera.fileDurationMs = durationMs;
    await recordClip();
    expect(screen.getByText(/Filming was cut off/)).toBeOnTheScreen();
  });

  it("discards the recording when the app enters the background at 1500 ms", async () => {
    await holdRecordButton(1500);
    await setForeground(false);
    await advanceTime(FULL_RECORDING_MS);
    await setForeground(true);
    expect(screen.getByText(/Filming was cut off/)).toBeOnTheScreen();
    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  it("leaves no file when the screen closes at 1500 ms", async () => {
    await holdRecordButton(1500);
    await pressButton("Close");
    await advanceTime(FULL_RECORDING_MS);
    expect([...listFileUris(Paths.cache), ...listFileUris(Paths.document)]).toEqual([]);
  });

  it("deletes the recording on Retake", async () => {
    await recordClip();
    await pressButton("Retake");
    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  it("keeps the torch on across a Retake", async () => {
    await pressButton("Turn torch on");
    await recordClip();
    await pressButton("Retake");
    expect(screen.getByTestId("camera-view")).toHaveProp("enableTorch", true);
  });

  it("uploads one clip for two Submit presses in one frame", async () => {
    await recordClip();
    const submitButton = querySubmitButton();
    act(() => {
      fireEvent.press(submitButton);
      fireEvent.press(submitButton);
    });
    await advanceTime(100);
    expect(fakeApi.listRequests("POST /clips")).toHaveLength(1);
  });
});

describe("camera failure", () => {
  it.each(["error", "pending"])("shows an error when the mount result is %s", async mountBehavior => {
    mockCamera.mountBehavior = mountBehavior;
    await renderApp({ url: CAPTURE_URL });
    await advanceTime(10_000);
    expect(screen.getByText(CAMERA_ERROR_TITLE)).toBeOnTheScreen();
  });

  it("disables the record button until the camera is ready", async () => {
    mockCamera.mountBehavior = "pending";
    await renderApp({ url: CAPTURE_URL });
    expect(screen.getByRole("button", { name: "Hold to record" })).toBeDisabled();
  });

  it.each(["reject", "pending"])("records after a restart when the recordAsync result was %s", async behavior => {
    mockCamera.recordingBehavior = behavior;
    await renderApp({ url: CAPTURE_URL });
    await holdRecordButton(8000);
    mockCamera.recordingBehavior = "resolve";
    await pressButton("Try again");
    await recordClip();
    expect(querySubmitButton()).toBeOnTheScreen();
  });

  it("allows another Submit after saving the file failed", async () => {
    const saveClip = jest.fn(nativeClipFiles.saveClip).mockRejectedValueOnce(new Error("No space left on device"));
    await renderApp({ url: CAPTURE_URL, services: { clipFiles: { ...nativeClipFiles, saveClip } } });
    await submitClip();
    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    await pressButton("Submit");
    expect(await screen.findByText("Checking your plate")).toBeOnTheScreen();
  });
});

describe("route parameters", () => {
  it.each([
    [`date=${YESTERDAY}&slot=breakfast`, "This day has closed"],
    [`date=${TOMORROW}&slot=breakfast`, "It's a little early"],
    [`date=${TODAY}&slot=dinner`, "No dish yet"],
  ])("explains why %s cannot be recorded", async (query, expectedTitle) => {
    await renderApp({ url: `/capture?${query}` });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("redirects to Check result for a done meal", async () => {
    addCheckedMeal({ slot: "lunch" }, MATCH);
    const app = await renderApp({ url: `/capture?date=${TODAY}&slot=lunch` });
    expect(app.getPathname()).toBe("/check-result");
  });

  it("redirects to Today for malformed parameters", async () => {
    const app = await renderApp({ url: "/capture?date=soon&slot=brunch" });
    expect(app.getPathname()).toBe("/");
  });
});
