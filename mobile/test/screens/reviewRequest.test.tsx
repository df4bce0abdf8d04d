import { screen } from "@testing-library/react-native";
import { addCheckedMeal, installClipHandlers, MATCH, NO_MATCH, setReviewState } from "../fake-api/clips";
import {
  advanceTime,
  createProblemResponse,
  fakeApi,
  pressButton,
  renderApp,
  setCurrentTime,
  setOnline,
  TOMORROW,
} from "../support";
import { CHECK_RESULT_URL, REVIEW_POLL_INTERVAL_MS, submitClip } from "../support/capture";

let meal;

async function requestReview() {
  await pressButton("Ask for another look");
  await pressButton("Send for review");
}

function listRecoveryActions() {
  return ["Re-film", "Ask for another look", "Change dish"].filter(name => screen.queryByRole("button", { name }));
}

beforeEach(async () => {
  installClipHandlers();
  meal = addCheckedMeal({ slot: "breakfast" }, NO_MATCH);
  for (const slot of ["lunch", "dinner"]) addCheckedMeal({ slot }, MATCH);
  await renderApp({ url: CHECK_RESULT_URL });
});

describe("request", () => {
  it("explains a review before sending a request", async () => {
    await pressButton("Ask for another look");
    for (const explanation of [/will see this clip/, /may not come tonight/, /is paused/, /also ask later/]) {
      expect(screen.getByText(explanation)).toBeOnTheScreen();
    }
    expect(fakeApi.listRequests("POST /reviews")).toEqual([]);
  });

  it("posts the meal id and the latest clip id", async () => {
    await requestReview();
    const expectedBody = { plannedMealId: meal.id, clipId: meal.latestClip.id };
    expect(fakeApi.listRequests("POST /reviews")).toMatchObject([{ body: expectedBody }]);
  });

  it("offers no recovery action while under review", async () => {
    await requestReview();
    expect(screen.getByRole("heading", { name: "Under review" })).toBeOnTheScreen();
    expect(listRecoveryActions()).toEqual([]);
  });

  it("shows under review for 409 review_already_open", async () => {
    setReviewState(meal, "open");
    await requestReview();
    expect(screen.getByRole("heading", { name: "Under review" })).toBeOnTheScreen();
    expect(screen.getByText("This meal is already under review.")).toBeOnTheScreen();
  });

  it("shows the decision for 409 clip_already_reviewed", async () => {
    setReviewState(meal, "rejected", "The bowl is out of frame.");
    await requestReview();
    expect(screen.getByText("The bowl is out of frame.")).toBeOnTheScreen();
  });

  it("allows another attempt after a network failure", async () => {
    await setOnline(false);
    await requestReview();
    expect(screen.getByText(/couldn't reach Triplate/)).toBeOnTheScreen();
    await setOnline(true);
    await pressButton("Send for review");
    expect(meal.status).toBe("under_review");
  });
});

describe("availability", () => {
  it.each([
    [`${TOMORROW}T02:59:00Z`, ["Re-film", "Ask for another look", "Change dish"]],
    [`${TOMORROW}T03:01:00Z`, ["Ask for another look"]],
    ["2027-01-20T23:59:00Z", ["Ask for another look"]],
    ["2027-01-21T00:01:00Z", []],
  ])("at %s offers %j", async (time, expectedActions) => {
    await setCurrentTime(time);
    expect(listRecoveryActions()).toEqual(expectedActions);
  });

  it("offers a review of the earlier clip after a rejected upload is dismissed", async () => {
    fakeApi.setHandler("POST /clips", () => createProblemResponse("window_closed"));
    await pressButton("Re-film");
    await submitClip();
    await pressButton("Got it");
    expect(listRecoveryActions()).toContain("Ask for another look");
  });
});

describe("decision", () => {
  beforeEach(requestReview);

  it("shows the held day when polling finds the third meal approved", async () => {
    setReviewState(meal, "approved");
    await advanceTime(REVIEW_POLL_INTERVAL_MS);
    expect(screen.getByText("Day held!")).toBeOnTheScreen();
    expect(screen.getByText("A reviewer approved this clip")).toBeOnTheScreen();
  });

  it("shows the recalculated streak for an approval after the date closed", async () => {
    await setCurrentTime(`${TOMORROW}T09:00:00Z`);
    setReviewState(meal, "approved");
    await advanceTime(REVIEW_POLL_INTERVAL_MS);
    expect(screen.getByText("1-day streak")).toBeOnTheScreen();
  });

  it("replaces the review button with the reason of a rejection", async () => {
    setReviewState(meal, "rejected", "The bowl is out of frame.");
    await advanceTime(REVIEW_POLL_INTERVAL_MS);
    expect(screen.getByText("The bowl is out of frame.")).toBeOnTheScreen();
    expect(listRecoveryActions()).toEqual(["Re-film", "Change dish"]);
  });
});
