import { screen } from "@testing-library/react-native";
import { MEAL_SLOTS } from "@triplate/contract";
import { mockCalendar } from "../mocks/expoLocalization";
import {
  advanceTime,
  createProblemResponse,
  fakeApi,
  pressButton,
  renderApp,
  restartApp,
  setCurrentTime,
  setOnline,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from "../support";
import { CAPTURE_URL, submitClip } from "../support/capture";

function addMeals(date, statuses) {
  return statuses.map((status, index) => fakeApi.addMeal({ date, slot: MEAL_SLOTS[index], status }));
}

describe("Today", () => {
  it("renders the empty state without a plan", async () => {
    await renderApp();
    expect(screen.getByText("Nothing planned yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Plan today's meals" })).toBeOnTheScreen();
  });

  it.each([
    ["Film plate: Breakfast", "/capture", "breakfast"],
    ["Choose dish: Lunch", "/catalog", "lunch"],
    ["See result: Dinner", "/check-result", "dinner"],
  ])("%j opens %s for its slot", async (buttonName, pathname, slot) => {
    fakeApi.addMeal({ slot: "breakfast" });
    fakeApi.addMeal({ slot: "dinner", status: "failed" });
    await renderApp();
    await pressButton(buttonName);
    expect(screen).toHavePathnameWithParams(`${pathname}?date=${TODAY}&slot=${slot}`);
  });

  it.each(["checking", "under_review", "done"])("offers no recording for a %s meal", async status => {
    fakeApi.addMeal({ slot: "lunch", status });
    await renderApp();
    expect(screen.getByText("Caesar salad")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/film/i)).toBeNull();
  });

  it("recovers from a failed first load", async () => {
    const restoreHandler = fakeApi.setHandler("GET /plan", () => createProblemResponse("internal_error"));
    await renderApp();
    await advanceTime(10_000);
    restoreHandler();
    await pressButton("Try again");
    expect(screen.getByText("Nothing planned yet")).toBeOnTheScreen();
  });

  it.each(["checking", "under_review"])("polls a %s meal and updates the day state and streak", async status => {
    const [, , dinner] = addMeals(TODAY, ["done", "done", status]);
    await renderApp();
    dinner.status = "done";
    await advanceTime(10_000);
    expect(screen.getByText("Day held")).toBeOnTheScreen();
    expect(screen.getByText("1-day streak")).toBeOnTheScreen();
  });

  it.each([
    [["done", "done", "under_review"], 1],
    [["done", "failed", "under_review"], 0],
  ])("for a closed day with statuses %j renders %i pending review note", async (statuses, expectedCount) => {
    addMeals(YESTERDAY, statuses);
    await renderApp();
    expect(screen.queryAllByText(/A review is still open/)).toHaveLength(expectedCount);
  });

  it.each([
    [`${TODAY}T13:30:00Z`, 1],
    [`${TODAY}T12:30:00Z`, 0],
    [`${YESTERDAY}T20:00:00Z`, 0],
  ])("for createdAt %s renders %i first day note", async (createdAt, expectedCount) => {
    jest.setSystemTime(new Date(`${TODAY}T14:00:00Z`));
    fakeApi.state.user.createdAt = createdAt;
    await renderApp();
    expect(screen.queryAllByText(/first full day/)).toHaveLength(expectedCount);
  });
});

describe.each([
  ["online", true],
  ["offline", false],
])("Today across midnight, %s", (_name, isOnline) => {
  beforeEach(async () => {
    addMeals(YESTERDAY, ["done", "done", "done"]);
    addMeals(TODAY, ["done", "done", "planned"]);
    fakeApi.addMeal({ date: TOMORROW, slot: "breakfast", dishId: "pancakes" });
    await renderApp();
    await setOnline(isOnline);
  });

  it("advances the date without user input", async () => {
    await setCurrentTime(`${TOMORROW}T07:00:00Z`);
    expect(screen.getByText("Thursday, January 14")).toBeOnTheScreen();
  });

  it("renders the new date's meals after a restart", async () => {
    jest.setSystemTime(new Date(`${TOMORROW}T07:00:00Z`));
    await restartApp();
    expect(screen.getByText("Pancakes")).toBeOnTheScreen();
  });

  it("lists only the unfinished meals of the previous open date", async () => {
    await setCurrentTime(`${TOMORROW}T00:30:00Z`);
    expect(screen.getByLabelText("Film plate: Dinner")).toBeOnTheScreen();
    expect(screen.queryByText("Oatmeal")).toBeNull();
  });

  it("shows the previous date's deadline until closesAt", async () => {
    await setCurrentTime(`${TOMORROW}T02:59:00Z`);
    expect(screen.getByText("Still open until 03:00")).toBeOnTheScreen();
    await setCurrentTime(`${TOMORROW}T03:00:05Z`);
    expect(screen.queryByText("Still open until 03:00")).toBeNull();
  });

  it("resets the streak only at closesAt", async () => {
    await setCurrentTime(`${TOMORROW}T02:59:00Z`);
    expect(screen.getByText("1-day streak")).toBeOnTheScreen();
    await setCurrentTime(`${TOMORROW}T03:00:05Z`);
    expect(screen.getByText("0-day streak")).toBeOnTheScreen();
  });
});

describe("Today with a local clip", () => {
  beforeEach(async () => {
    fakeApi.addMeal({ slot: "breakfast" });
    await renderApp({ url: CAPTURE_URL });
  });

  it("shows a queued clip's status and deadline", async () => {
    await setOnline(false);
    await submitClip();
    await restartApp();
    expect(screen.getByText("Waiting to upload")).toBeOnTheScreen();
    expect(screen.getByText(/online before 03:00/)).toBeOnTheScreen();
  });

  it("restores the server's status after a rejected upload", async () => {
    fakeApi.setHandler("POST /clips", () => createProblemResponse("duration_out_of_range"));
    await submitClip();
    await restartApp();
    expect(screen.getByText("Planned")).toBeOnTheScreen();
    expect(screen.getByText(/Clip not accepted/)).toBeOnTheScreen();
  });
});

describe("time zone offer", () => {
  it("saves the device's zone when accepted", async () => {
    mockCalendar.timeZone = "America/Los_Angeles";
    await renderApp();
    await pressButton("Switch to Los Angeles");
    expect(fakeApi.state.settings.timeZone).toBe("America/Los_Angeles");
  });

  it("stays declined after a restart", async () => {
    mockCalendar.timeZone = "America/Los_Angeles";
    await renderApp();
    await pressButton("Keep UTC");
    await restartApp();
    expect(screen.queryByText(/Switch to/)).toBeNull();
  });

  it("is absent when the device reports an alias of the account's zone", async () => {
    mockCalendar.timeZone = "Asia/Calcutta";
    fakeApi.state.settings.timeZone = "Asia/Kolkata";
    await renderApp();
    expect(screen.queryByText(/Switch to/)).toBeNull();
  });
});
