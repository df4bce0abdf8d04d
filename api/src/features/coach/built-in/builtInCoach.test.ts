import { MAX_COACH_REPLY_LENGTH, MEAL_SLOTS, MEAL_STATUSES } from "@triplate/contract";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import dishes from "../../../../catalog/dishes.json";
import { hasPrescription } from "../safety/filters";
import { createBuiltInCoach } from "./builtInCoach";

const DISH_NAMES = ["Oatmeal", "Ramen", "Lasagna"];

function buildMeals(...statuses) {
  return statuses.map((status, index) => ({ slot: MEAL_SLOTS[index], dishName: DISH_NAMES[index], status }));
}

function generateReply(text, dayOverrides = {}, history = []) {
  const day = {
    meals: buildMeals("done", "planned", "planned"),
    currentSlot: "breakfast",
    yesterday: null,
    currentStreak: 0,
    longestStreak: 0,
    ...dayOverrides,
  };
  return createBuiltInCoach().generateReply({ text, history, day });
}

describe("next step", () => {
  it.each([
    ["the first unfinished meal", {}, "Coming up for lunch: Ramen."],
    ["the meal of currentSlot before an earlier one", { currentSlot: "dinner" }, "Coming up for dinner: Lasagna."],
    [
      "an earlier meal when later ones are done",
      { currentSlot: "dinner", meals: buildMeals("planned", "done", "done") },
      "Coming up for breakfast: Oatmeal.",
    ],
    ["Plan for an empty day", { meals: [] }, "Nothing is planned for today"],
    ["Plan for an empty slot", { meals: buildMeals("done") }, "no dish for lunch"],
    ["the recovery of a failed meal", { meals: buildMeals("failed") }, "Oatmeal, needs a new clip"],
    ["a pending verdict", { meals: buildMeals("done", "done", "under_review") }, "wait for the verdict"],
    ["a held day", { meals: buildMeals("done", "done", "done") }, "Today is held"],
    [
      "an unfinished meal of an open yesterday",
      { yesterday: { state: "open", meals: buildMeals("done", "done", "planned") } },
      "Yesterday's dinner, Lasagna",
    ],
  ])("names %s", async (_title, day, expected) => {
    expect(await generateReply("what's next", day)).toContain(expected);
  });
});

describe("createBuiltInCoach", () => {
  it("lists the status of each slot for progress", async () => {
    const reply = await generateReply("how am I doing", { meals: buildMeals("done", "under_review") });

    expect(reply).toContain("1 of 3 today: breakfast is done, lunch is under review and dinner has no dish.");
  });

  it("states the current and longest streak for progress", async () => {
    const reply = await generateReply("streak?", { currentStreak: 1, longestStreak: 9 });

    expect(reply).toContain("Your streak is 1 day, and your longest is 9.");
  });

  it("names the failed meal for failed_check", async () => {
    const reply = await generateReply("my check failed", { meals: buildMeals("done", "failed") });

    expect(reply).toContain("couldn't see Ramen in your lunch clip");
  });

  it("reports the recorded state of yesterday for missed_day", async () => {
    const reply = await generateReply("I think I missed yesterday", { yesterday: { state: "held", meals: [] } });

    expect(reply).toContain("Yesterday was held.");
  });

  it("describes the slot that the message names", async () => {
    expect(await generateReply("What's for Dinner?")).toContain("dinner: Lasagna");
  });

  it("adds the next step when the named slot is done", async () => {
    expect(await generateReply("had breakfast, what's next")).toContain("Oatmeal, is done. Coming up for lunch");
  });

  it("omits an unrequested next step that the previous reply contains", async () => {
    const history = [{ userText: "hi", coachText: await generateReply("hi") }];

    expect(await generateReply("thanks", {}, history)).not.toContain("Ramen");
  });

  it("selects the help topic that the message names", async () => {
    expect(await generateReply("how do I turn off reminders")).toContain("reminders and your time zone");
  });

  it("states that it did not understand an unclassified message", async () => {
    expect(await generateReply("who won the match")).toContain("didn't understand");
  });

  it("returns 20 distinct replies to 20 identical messages", async () => {
    const history = [];
    while (history.length < 20) history.push({ userText: "hi", coachText: await generateReply("hi", {}, history) });

    expect(new Set(history.map(exchange => exchange.coachText)).size).toBe(20);
  });

  it("uses no dish name that the output filter rejects", () => {
    expect(dishes.map(dish => dish.name).filter(hasPrescription)).toEqual([]);
  });

  it("returns only replies that need no filtering or truncation", async () => {
    const textArbitrary = fc.constantFrom(
      ...["hi", "progress", "next", "I forgot", "it failed", "ugh", "thanks", "xyz", "help", "are you a bot"],
      ...["premium", "reminders", "export", "nutrition", "offline", "deadline", "swap", "report", "checker", "camera"],
      "what is a streak",
    );
    const mealsArbitrary = fc
      .array(fc.constantFrom(...MEAL_STATUSES), { maxLength: 3 })
      .map(statuses => buildMeals(...statuses));
    const dayArbitrary = fc.record({
      meals: mealsArbitrary,
      currentSlot: fc.constantFrom(...MEAL_SLOTS),
      yesterday: fc.option(fc.record({ state: fc.constantFrom("open", "held", "missed"), meals: mealsArbitrary })),
      currentStreak: fc.nat(2),
      longestStreak: fc.nat(2),
    });

    await fc.assert(
      fc.asyncProperty(textArbitrary, dayArbitrary, async (text, day) => {
        const history = [];
        while (history.length < 5) {
          const reply = await generateReply(text, day, history);
          expect(hasPrescription(reply), reply).toBe(false);
          expect(reply.length).toBeLessThanOrEqual(MAX_COACH_REPLY_LENGTH);
          history.push({ userText: text, coachText: reply });
        }
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});
