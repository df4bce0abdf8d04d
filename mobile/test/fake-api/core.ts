import { addDaysToDate, canApplyEvent, getDayState, listDates } from "@triplate/contract";
import { createProblemResponse, fakeApi } from "./fakeApi";

export const SIGN_IN_CODE = "012345";

function signInByEmail({ body }) {
  if (body.code === undefined) return { status: 202 };
  const { user } = fakeApi.state;
  if (body.email !== user.email || body.code !== SIGN_IN_CODE) return createProblemResponse("invalid_code");
  return { status: 200, body: { ...fakeApi.issueTokens(), user } };
}

function refreshTokens({ body }) {
  if (body.refreshToken !== fakeApi.state.tokens?.refreshToken) return createProblemResponse("invalid_refresh_token");
  return { status: 200, body: fakeApi.issueTokens() };
}

function saveSettings({ body }) {
  fakeApi.state.settings = body;
  Object.assign(fakeApi.state.user, { onboarded: true, timeZone: body.timeZone });
  return { status: 200, body };
}

function getPlan({ query }) {
  return { status: 200, body: fakeApi.state.meals.filter(meal => meal.date >= query.from && meal.date <= query.to) };
}

function savePlan({ query, body }) {
  for (const edit of body) {
    const meal = fakeApi.state.meals.find(({ date, slot }) => date === edit.date && slot === edit.slot);
    if (meal?.dishId === edit.dishId) continue;
    if (meal && !canApplyEvent(meal.status, "dish_changed")) return createProblemResponse("slot_locked");
    fakeApi.state.meals = fakeApi.state.meals.filter(item => item !== meal);
    if (edit.dishId !== null) fakeApi.addMeal({ ...edit, id: meal?.id ?? edit.id });
  }
  return getPlan({ query });
}

/** Deadlines are in UTC, whatever the account's time zone. */
function listDays(range) {
  const { user, meals } = fakeApi.state;
  return listDates(range)
    .filter(date => date >= user.createdAt.slice(0, 10))
    .map(date => {
      const countMeals = status => meals.filter(meal => meal.date === date && meal.status === status).length;
      const closesAt = `${addDaysToDate(date, 1)}T03:00:00.000Z`;
      return {
        userId: user.id,
        date,
        loggedCount: countMeals("done"),
        underReviewCount: countMeals("under_review"),
        state: getDayState(countMeals("done"), new Date(closesAt), new Date()),
        opensAt: `${date}T00:00:00.000Z`,
        closesAt,
      };
    });
}

function getStreak() {
  const { user } = fakeApi.state;
  const streak = { userId: user.id, current: 0, longest: 0, lastHeldDate: null };
  for (const day of listDays({ from: user.createdAt.slice(0, 10), to: new Date().toISOString().slice(0, 10) })) {
    if (day.state === "missed") streak.current = 0;
    if (day.state !== "held") continue;
    streak.current += 1;
    streak.longest = Math.max(streak.longest, streak.current);
    streak.lastHeldDate = day.date;
  }
  return { status: 200, body: streak };
}

export function installCoreHandlers() {
  fakeApi.setHandler("POST /auth/email", signInByEmail);
  fakeApi.setHandler("POST /auth/refresh", refreshTokens);
  fakeApi.setHandler("POST /auth/sign-out", () => ({ status: 204 }));
  fakeApi.setHandler("GET /me", () => ({ status: 200, body: fakeApi.state.user }));
  fakeApi.setHandler("GET /settings", () => ({ status: 200, body: fakeApi.state.settings }));
  fakeApi.setHandler("PUT /settings", saveSettings);
  fakeApi.setHandler("GET /dishes", () => ({ status: 200, body: fakeApi.state.dishes }));
  fakeApi.setHandler("GET /plan", getPlan);
  fakeApi.setHandler("PUT /plan", savePlan);
  fakeApi.setHandler("GET /days", ({ query }) => ({ status: 200, body: listDays(query) }));
  fakeApi.setHandler("GET /streak", getStreak);
}
