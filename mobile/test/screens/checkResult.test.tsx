import { screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { useReducedMotion } from "react-native-reanimated";
import { PlateRim } from "@/shared/ui";
import { acceptClip, addCheckedMeal, installClipHandlers, MATCH, NO_MATCH, recordVerdict } from "../fake-api/clips";
import { advanceTime, fakeApi, pressButton, renderApp, TODAY, YESTERDAY } from "../support";
import { CAPTURE_URL, CHECK_POLL_INTERVAL_MS, submitClip } from "../support/capture";

const AUTOMATED_LABEL = "Automated check – can be wrong";

let meal;

async function submitClipWithVerdict(check) {
  await submitClip();
  recordVerdict(meal, check);
  await advanceTime(CHECK_POLL_INTERVAL_MS);
}

function expectLabelledStatus(title) {
  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  expect(screen.getByText(AUTOMATED_LABEL)).toBeOnTheScreen();
}

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
  installClipHandlers();
  meal = fakeApi.addMeal({ slot: "breakfast" });
});

describe("passing verdict", () => {
  it("shows uploading, checking and done in order, each with the automation label", async () => {
    fakeApi.setHandler(
      "POST /clips",
      request => new Promise(resolve => setTimeout(() => resolve(acceptClip(request)), 1000)),
    );
    await renderApp();
    await pressButton(/Film plate/);
    await submitClip();
    expectLabelledStatus("Uploading your clip");
    await advanceTime(1000);
    expectLabelledStatus("Checking your plate");
    recordVerdict(meal, MATCH);
    await advanceTime(CHECK_POLL_INTERVAL_MS);
    expectLabelledStatus("Breakfast is done");
  });

  it("fills the arc of the meal's slot", async () => {
    await renderApp({ url: CAPTURE_URL });
    await submitClipWithVerdict(MATCH);
    expect(screen.UNSAFE_getAllByType(PlateRim).at(-1).props.filledArcs).toEqual([true, false, false]);
  });

  it("shows the held day and the updated streak for the third meal", async () => {
    for (const slot of ["breakfast", "lunch", "dinner"]) addCheckedMeal({ date: YESTERDAY, slot }, MATCH);
    for (const slot of ["lunch", "dinner"]) addCheckedMeal({ slot }, MATCH);
    await renderApp({ url: CAPTURE_URL });
    await submitClipWithVerdict(MATCH);
    expect(screen.getByText("Day held!")).toBeOnTheScreen();
    expect(screen.getByText("2-day streak")).toBeOnTheScreen();
  });

  it("emits no haptic for a verdict that predates the screen", async () => {
    addCheckedMeal({ slot: "lunch" }, MATCH);
    await renderApp({ url: `/check-result?date=${TODAY}&slot=lunch` });
    expect(notificationAsync).not.toHaveBeenCalled();
  });
});

describe("failing verdict", () => {
  beforeEach(async () => {
    await renderApp({ url: CAPTURE_URL });
    await submitClipWithVerdict(NO_MATCH);
  });

  it("shows the reason and both recovery actions", () => {
    expectLabelledStatus("We couldn't confirm it");
    expect(screen.getByText(NO_MATCH.reason)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Re-film" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Ask for another look" })).toBeOnTheScreen();
  });

  it("plays the saved file", () => {
    expect(screen.getByTestId("video-view").props.player.source).toContain(meal.latestClip.id);
  });

  it("emits a warning haptic", () => {
    expect(notificationAsync).toHaveBeenLastCalledWith("warning");
  });

  it("reaches done with a second clip", async () => {
    await pressButton("Re-film");
    await submitClipWithVerdict(MATCH);
    expect(screen.getByText("Breakfast is done")).toBeOnTheScreen();
  });

  it("opens Catalog for the meal's slot", async () => {
    await pressButton("Change dish");
    expect(screen).toHavePathnameWithParams(`/catalog?date=${TODAY}&slot=breakfast`);
  });
});

describe("pending verdict", () => {
  beforeEach(async () => {
    await renderApp({ url: CAPTURE_URL });
    await submitClip();
  });

  it("polls GET /checks every 2 s", async () => {
    await advanceTime(9000);
    expect(fakeApi.listRequests("GET /checks")).toHaveLength(5);
  });

  it("stops polling GET /checks after 30 s", async () => {
    await advanceTime(30_000);
    const requestCount = fakeApi.listRequests("GET /checks").length;
    await advanceTime(30_000);
    expect(screen.getByText("The check is still running")).toBeOnTheScreen();
    expect(fakeApi.listRequests("GET /checks")).toHaveLength(requestCount);
  });

  it("shows a verdict recorded after the polling timeout", async () => {
    await advanceTime(60_000);
    recordVerdict(meal, MATCH);
    await advanceTime(10_000);
    expect(screen.getByText("Breakfast is done")).toBeOnTheScreen();
  });

  it("updates Today when the screen was closed before the verdict", async () => {
    await pressButton("Close");
    recordVerdict(meal, NO_MATCH);
    await advanceTime(CHECK_POLL_INTERVAL_MS);
    expect(screen.getByText("Check failed")).toBeOnTheScreen();
  });
});

it("does not play the clip when reduced motion is enabled", async () => {
  useReducedMotion.mockReturnValue(true);
  await renderApp({ url: CAPTURE_URL });
  await submitClip();
  expect(screen.getByTestId("video-view").props.player.play).not.toHaveBeenCalled();
});

it("requests the thumbnail of a clip that was recorded on another device", async () => {
  const { latestClip } = addCheckedMeal({ slot: "lunch" }, NO_MATCH);
  fakeApi.setHandler("GET /clips/:id/thumbnail", () => ({ status: 404 }));
  await renderApp({ url: `/check-result?date=${TODAY}&slot=lunch` });
  expect(fakeApi.listRequests("GET /clips/:id/thumbnail")).toMatchObject([{ params: { id: latestClip.id } }]);
});
