import { addDaysToDate, listDates, MEAL_SLOTS, sumNutrients } from "@triplate/contract";
import { eq } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { createTestApiWithWorker } from "../../../../test/clips";
import { createPopulatedUser, EMBEDDING } from "../../../../test/privacy/populatedUser";
import { createTestUser, TEST_DATE, TEST_TIME, type TestUser } from "../../../../test/support";
import { sendCoachMessage } from "../../../../test/support/testCoach";
import { plannedMeals, recalculateStreak } from "../meals";
import { users } from "../users";
import type { DataExport } from "./exportSchema";

const api = await createTestApiWithWorker();
afterAll(api.closeApi);

async function fetchJson(user: TestUser, url: string) {
  const response = await user.sendRequest("GET", url);
  expect(response.statusCode, response.body).toBe(200);
  return response.json();
}

describe("GET /export", async () => {
  const { user, failedMeal, doneMeal, review, report, purchase, identity } = await createPopulatedUser(api);
  const dataExport: DataExport = await fetchJson(user, "/export");

  it("includes the linked identities", () => {
    expect(dataExport.identities).toEqual([identity]);
  });

  it("includes the previous time zones", () => {
    expect(dataExport.previousTimeZones).toEqual([{ timeZone: "Europe/Lisbon", replacedAt: TEST_TIME }]);
  });

  it("includes the purchases", () => {
    expect(dataExport.purchases).toEqual([
      { ...purchase, issuedAt: TEST_TIME, expiresAt: purchase.expiresAt.toISOString() },
    ]);
  });

  it("includes the clip of each meal", () => {
    expect(dataExport.clips.map(clip => clip.plannedMealId).sort()).toEqual([failedMeal.id, doneMeal.id].sort());
  });

  it("includes the verdict of each clip", () => {
    expect(Object.fromEntries(dataExport.checks.map(check => [check.clipId, check.verdict]))).toEqual({
      [failedMeal.latestClip!.id]: "no_match",
      [doneMeal.latestClip!.id]: "match",
    });
  });

  it("includes the review requests", () => {
    expect(dataExport.reviewRequests).toEqual([review]);
  });

  it("includes the message reports", () => {
    expect(dataExport.messageReports).toEqual([report]);
  });

  it("encodes an embedding as little-endian floats in base64", () => {
    const bytes = Buffer.from(dataExport.clipEmbeddings[0]!.vector, "base64");

    expect([0, 4, 8].map(offset => bytes.readFloatLE(offset))).toEqual(EMBEDDING.vector);
  });

  it("includes no record of another user", async () => {
    const { days, ...otherSections } = await fetchJson(await createTestUser(api), "/export");

    expect(days).toMatchObject([{ loggedCount: 0, underReviewCount: 0 }]);
    expect(Object.values(otherSections).filter(Array.isArray).flat()).toEqual([]);
  });

  it("forbids caching", async () => {
    const response = await user.sendRequest("GET", "/export");

    expect(response.headers["cache-control"]).toBe("no-store");
  });
});

describe("GET /export for a free user with 400 days of history", async () => {
  const range = { from: addDaysToDate(TEST_DATE, -399), to: TEST_DATE };
  const messageText = 'Ramen 🍜 with 👩‍👩‍👧\n"twice"\r\n\\today';
  const user = await createTestUser(api);
  await api.database.transaction(async transaction => {
    const heldDates = listDates(range).filter((_date, index) => index % 150 !== 0);
    const meals = heldDates.flatMap((date, index) =>
      MEAL_SLOTS.map(slot => ({
        userId: user.id,
        date,
        slot,
        dishId: "ramen",
        status: "done" as const,
        nutrients: { kcal: 300 + index, proteinG: 20, carbsG: 60, fatG: 15 },
        updatedAt: new Date(date),
      })),
    );
    await transaction
      .update(users)
      .set({ createdAt: new Date(range.from) })
      .where(eq(users.id, user.id));
    await transaction.insert(plannedMeals).values(meals);
    await recalculateStreak(transaction, user.id);
  });
  await sendCoachMessage(user, messageText);
  const dataExport: DataExport = await fetchJson(user, "/export");

  it("has a day record for every date since sign-up", () => {
    expect(dataExport.days.map(day => day.date)).toEqual(listDates(range));
  });

  it.each([
    ["user", "/me"],
    ["settings", "/settings"],
    ["streak", "/streak"],
    ["days", `/days?from=${range.from}&to=${range.to}`],
    ["plannedMeals", `/plan?from=${range.from}&to=${range.to}`],
    ["coachMessages", "/coach/messages"],
  ] as const)("has the same %s as GET %s", async (section, url) => {
    expect(dataExport[section]).toMatchObject(await fetchJson(user, url));
  });

  it("has nutrients that sum to the total of GET /nutrition", async () => {
    const from = addDaysToDate(TEST_DATE, -6);
    const { total } = await fetchJson(user, `/nutrition?from=${from}&to=${TEST_DATE}`);
    const recentMeals = dataExport.plannedMeals.filter(meal => meal.date >= from);

    expect(sumNutrients(recentMeals.map(meal => meal.nutrients!))).toEqual(total);
  });

  it("includes nutrients from before the free tier's history", () => {
    expect(dataExport.plannedMeals[0]).toMatchObject({ date: addDaysToDate(range.from, 1), nutrients: { kcal: 300 } });
  });

  it("preserves emoji, quotes and line breaks in a message", () => {
    expect(dataExport.coachMessages[0]?.text).toBe(messageText);
  });
});
