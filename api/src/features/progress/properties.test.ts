import { addDaysToDate, listDates } from "@triplate/contract";
import fc from "fast-check";
import { afterAll, expect, it, vi } from "vitest";
import {
  applyMealEvents,
  createDoneMeals,
  createMealInStatus,
  createTestApi,
  createTestUser,
  setTimeZone,
} from "../../../../test/support";

const STEP_MS = 15 * 60_000;
const STEPS_PER_DAY = 96;
const DAY_COUNT = 6;

vi.setConfig({ testTimeout: 180_000 });

const api = await createTestApi();
afterAll(api.closeApi);

const zoneArbitrary = fc.constantFrom(
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "Asia/Kathmandu",
  "America/New_York",
  "Europe/London",
);
const stepArbitrary = fc.noBias(fc.integer({ min: 1, max: DAY_COUNT * STEPS_PER_DAY }));
const scenarioArbitrary = fc.record({
  // Each start precedes an offset transition in New York or London.
  startTime: fc.constantFrom("2027-03-11T12:00Z", "2027-03-25T23:00Z", "2027-10-28T05:00Z", "2027-11-04T18:00Z"),
  initialZone: zoneArbitrary,
  zoneChanges: fc.array(fc.tuple(stepArbitrary, zoneArbitrary), { maxLength: 4 }).map(changes => new Map(changes)),
  outcomes: fc.infiniteStream(fc.constantFrom("held", "held", "held", "approved_late", "under_review", "empty")),
  lastStep: stepArbitrary,
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Returns "YYYY-MM-DD HH:mm". */
function formatLocalTime(timeZone: string, time: Date) {
  if (!formatters.has(timeZone))
    formatters.set(timeZone, new Intl.DateTimeFormat("sv", { timeZone, dateStyle: "short", timeStyle: "short" }));
  return formatters.get(timeZone)!.format(time);
}

/**
 * Drives the API and a reference model through one scenario. The model reads the wall clock every 15 minutes,
 * and closes a date once it is past 03:00 in every zone that the account had while the date was open.
 */
async function runScenario({ startTime, initialZone, zoneChanges, outcomes, lastStep }: Scenario) {
  api.clock.setTime(startTime);
  const user = await createTestUser(api, { timeZone: initialZone });
  const signUpDate = formatLocalTime(initialZone, new Date(startTime)).slice(0, 10);
  const days: { date: string; zones: Set<string>; loggedCount: number; isClosed: boolean }[] = [];
  const lateApprovalIds = [];
  let zone = initialZone;

  for (let step = 0; step <= lastStep; step++) {
    const time = new Date(Date.parse(startTime) + step * STEP_MS);
    api.clock.setTime(time);
    const previousZone = zone;
    zone = zoneChanges.get(step) ?? zone;
    if (zone !== previousZone) await setTimeZone(user, zone);

    for (const activeZone of new Set([previousZone, zone])) {
      const today = formatLocalTime(activeZone, time).slice(0, 10);
      for (const date of listDates({ from: signUpDate, to: today }).slice(days.length)) {
        const outcome = outcomes.next().value;
        if (outcome === "held") await createDoneMeals(api, user, date);
        else if (outcome !== "empty") {
          await createDoneMeals(api, user, date, ["breakfast", "lunch"]);
          const dinner = await createMealInStatus(api, user, "under_review", { date, slot: "dinner" });
          if (outcome === "approved_late") lateApprovalIds.push(dinner.id);
        }
        const loggedCounts: Record<string, number> = { held: 3, approved_late: 3, under_review: 2, empty: 0 };
        days.push({ date, zones: new Set(), loggedCount: loggedCounts[outcome]!, isClosed: false });
      }
      for (const day of days.filter(({ isClosed }) => !isClosed)) {
        day.zones.add(activeZone);
        day.isClosed = [...day.zones].every(
          dayZone => formatLocalTime(dayZone, time) >= `${addDaysToDate(day.date, 1)} 03:00`,
        );
      }
    }
  }
  for (const mealId of lateApprovalIds.reverse()) await applyMealEvents(api, mealId, ["review_approved"]);

  const expectedDays = days.map(({ date, loggedCount, isClosed }) => {
    const incompleteState = isClosed ? "missed" : "open";
    return { date, loggedCount, state: loggedCount === 3 ? "held" : incompleteState };
  });
  return { user, expectedDays };
}

function countLongestHeldSequence(days: { state: string }[]) {
  let length = 0;
  return Math.max(0, ...days.map(day => (length = day.state === "held" ? length + 1 : 0)));
}

it("GET /days equals the reference model", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const { user, expectedDays } = await runScenario(scenario);

    const response = await user.sendRequest("GET", `/days?from=2027-01-01&to=${expectedDays.at(-1)!.date}`);

    expect(response.json()).toMatchObject(expectedDays);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

it("GET /streak equals the reference model", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const { user, expectedDays } = await runScenario(scenario);
    const lastMissedIndex = expectedDays.findLastIndex(day => day.state === "missed");

    expect((await user.sendRequest("GET", "/streak")).json()).toMatchObject({
      current: countLongestHeldSequence(expectedDays.slice(lastMissedIndex + 1)),
      longest: countLongestHeldSequence(expectedDays),
      lastHeldDate: expectedDays.findLast(day => day.state === "held")?.date ?? null,
    });
  });
  await fc.assert(property, { seed: 2, numRuns: 25 });
});
