import { screen } from "@testing-library/react-native";
import { MEAL_SLOTS } from "@triplate/contract";
import { randomUUID } from "node:crypto";
import { ClipThumbnail } from "@/entities/clip";
import { advanceTime, fakeApi, pressButton, renderApp, setCurrentTime, setOnline, TODAY, YESTERDAY } from "../support";

const PLAN_POLL_INTERVAL_MS = 2000;

function addMeals(date, statuses) {
  return statuses.map((status, index) => fakeApi.addMeal({ date, slot: MEAL_SLOTS[index], status }));
}

beforeEach(() => {
  addMeals(YESTERDAY, ["done", "done", "done"]);
});

it("increments both streaks when the third check of today passes", async () => {
  const meals = addMeals(TODAY, ["checking", "checking", "checking"]);
  await renderApp({ url: "/streak" });
  expect(screen.getByLabelText("Current streak: 1 day")).toBeOnTheScreen();

  for (const meal of meals) meal.status = "done";
  await advanceTime(PLAN_POLL_INTERVAL_MS);

  expect(screen.getByLabelText("Current streak: 2 days")).toBeOnTheScreen();
  expect(screen.getByLabelText("Longest streak: 2 days")).toBeOnTheScreen();
});

describe.each([true, false])("with two done meals and isOnline=%s", isOnline => {
  beforeEach(async () => {
    addMeals(TODAY, ["done", "done"]);
    await renderApp({ url: "/streak" });
    await setOnline(isOnline);
  });

  it("keeps the day open and the streak intact at 02:59", async () => {
    await setCurrentTime("2027-01-14T02:59:55Z");

    expect(screen.getByLabelText("Wednesday, January 13: Open, 2 of 3 meals done")).toBeOnTheScreen();
    expect(screen.getByLabelText("Current streak: 1 day")).toBeOnTheScreen();
  });

  it("marks the day missed and resets the streak at 03:00", async () => {
    await setCurrentTime("2027-01-14T03:00:05Z");

    expect(screen.getByLabelText("Wednesday, January 13: Missed, 2 of 3 meals done")).toHaveTextContent(/2\/3/);
    expect(screen.getByLabelText("Current streak: 0 days")).toBeOnTheScreen();
  });
});

it("notes an open review that could make a missed day held", async () => {
  addMeals("2027-01-11", ["done", "done", "under_review"]);

  await renderApp({ url: "/streak" });

  expect(screen.getByText(/review is still open for Monday, January 11/)).toBeOnTheScreen();
});

describe("calendar", () => {
  beforeEach(async () => {
    fakeApi.state.user.createdAt = "2026-12-30T09:00:00.000Z";
    await renderApp({ url: "/streak" });
  });

  it("labels a held day with its state", () => {
    expect(screen.getByRole("button", { name: "Tuesday, January 12: Held, 3 of 3 meals done" })).toBeOnTheScreen();
  });

  it("renders no button for a future date", () => {
    expect(screen.queryByRole("button", { name: /January 14/ })).toBeNull();
  });

  it("renders no button for a date before sign-up", async () => {
    await pressButton("Previous month");

    expect(screen.getAllByRole("button", { name: /December/ })).toHaveLength(2);
  });

  it("disables navigation past the current month", () => {
    expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
  });

  it("disables navigation before the sign-up month", async () => {
    await pressButton("Previous month");

    expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
  });
});

describe("day sheet", () => {
  const latestClip = { id: randomUUID(), check: null, review: null };

  beforeEach(async () => {
    fakeApi.addMeal({ date: "2027-01-05", slot: "lunch", dishId: "ramen", status: "done", latestClip });
    await renderApp({ url: "/streak" });
    await pressButton(/January 5:/);
  });

  it("lists the planned and empty slots of the selected date", () => {
    expect(screen.getByText("Ramen")).toBeOnTheScreen();
    expect(screen.getAllByText("Nothing planned")).toHaveLength(2);
  });

  it("renders the thumbnail of the latest clip", () => {
    expect(screen.UNSAFE_getByType(ClipThumbnail).props.clipId).toBe(latestClip.id);
  });
});
