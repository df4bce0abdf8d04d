import { addDaysToDate } from "@triplate/contract";
import fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";
import { getDayWindow, getLastClosedDate, getLocalDate } from "./dayWindow";

const HOUR_MS = 3_600_000;

/** Each change is [time, new zone]. */
function createUser(initialZone: string, ...changes: [string | number, string][]) {
  const zones = [initialZone, ...changes.map(([, zone]) => zone)];
  return {
    timeZone: zones.at(-1)!,
    timeZoneHistory: changes.map(([time], index) => ({
      timeZone: zones[index]!,
      replacedAtMs: new Date(time).getTime(),
    })),
  };
}

afterEach(() => vi.unstubAllEnvs());

describe("getDayWindow in one zone", () => {
  it.each([
    ["Asia/Kathmandu", "2027-01-15", "2027-01-14T18:15Z", "2027-01-15T21:15Z"],
    ["Pacific/Kiritimati", "2027-01-15", "2027-01-14T10:00Z", "2027-01-15T13:00Z"],
    ["America/St_Johns", "2027-01-15", "2027-01-15T03:30Z", "2027-01-16T06:30Z"],
    ["America/New_York", "2027-11-06", "2027-11-06T04:00Z", "2027-11-07T08:00Z"],
    ["America/New_York", "2027-03-13", "2027-03-13T05:00Z", "2027-03-14T07:00Z"],
  ])("%s %s is open from %s to %s", (zone, date, opensAt, closesAt) => {
    expect(getDayWindow(createUser(zone), date)).toEqual({ opensAt: new Date(opensAt), closesAt: new Date(closesAt) });
  });

  it.each([
    ["Europe/Helsinki", "2027-03-27", "2027-03-28T01:00Z"],
    ["Pacific/Chatham", "2027-09-25", "2027-09-25T14:00Z"],
  ])("closes at the end of a gap that contains 03:00 in %s", (zone, date, closesAt) => {
    expect(getDayWindow(createUser(zone), date).closesAt).toEqual(new Date(closesAt));
  });

  it("closes at the second occurrence of an ambiguous 03:00", () => {
    expect(getDayWindow(createUser("Europe/Helsinki"), "2027-10-30").closesAt).toEqual(new Date("2027-10-31T01:00Z"));
  });

  it.each([
    ["skipped", "2027-03-14", "2027-03-14T05:00Z"],
    ["ambiguous", "2027-11-07", "2027-11-07T04:00Z"],
  ])("opens at the date's first instant when midnight is %s", (_, date, opensAt) => {
    expect(getDayWindow(createUser("America/Havana"), date).opensAt).toEqual(new Date(opensAt));
  });

  it.each(["Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kathmandu"])("is independent of TZ=%s", async zone => {
    vi.stubEnv("TZ", zone);
    vi.resetModules();
    const uncachedModule = await import("./dayWindow");

    expect(uncachedModule.getDayWindow(createUser("Europe/Paris"), "2027-07-01").closesAt).toEqual(
      new Date("2027-07-02T01:00Z"),
    );
  });
});

describe("getDayWindow after a time zone change", () => {
  it("extends an open date when the new deadline is later", () => {
    const user = createUser("Europe/London", ["2027-01-15T18:00Z", "America/Los_Angeles"]);

    expect(getDayWindow(user, "2027-01-15")).toEqual({
      opensAt: new Date("2027-01-15T00:00Z"),
      closesAt: new Date("2027-01-16T11:00Z"),
    });
  });

  it("keeps the deadline of an open date when the new one is earlier", () => {
    const user = createUser("Europe/London", ["2027-01-15T20:00Z", "Asia/Tokyo"]);

    expect(getDayWindow(user, "2027-01-15").closesAt).toEqual(new Date("2027-01-16T03:00Z"));
  });

  it("keeps the deadline of a closed date", () => {
    const user = createUser("Europe/London", ["2027-01-16T03:00Z", "America/Los_Angeles"]);

    expect(getDayWindow(user, "2027-01-15").closesAt).toEqual(new Date("2027-01-16T03:00Z"));
  });

  it("opens a date at the change when it has already begun in the new zone", () => {
    const user = createUser("Europe/London", ["2027-01-15T20:00Z", "Asia/Tokyo"]);

    expect(getDayWindow(user, "2027-01-16")).toEqual({
      opensAt: new Date("2027-01-15T20:00Z"),
      closesAt: new Date("2027-01-16T18:00Z"),
    });
  });
});

describe("with random time zone changes", () => {
  const zoneArbitrary = fc.constantFrom(
    "Pacific/Kiritimati",
    "Etc/GMT+12",
    "Europe/Helsinki",
    "Asia/Kathmandu",
    "America/New_York",
  );
  const timeArbitrary = fc.integer({ min: 0, max: 96 }).map(hours => Date.parse("2027-03-26") + hours * HOUR_MS);
  const changesArbitrary = fc
    .array(fc.tuple(timeArbitrary, zoneArbitrary), { maxLength: 6 })
    .map(changes => changes.sort(([first], [second]) => first - second));
  const userArbitrary = fc
    .tuple(zoneArbitrary, changesArbitrary)
    .map(([zone, changes]) => createUser(zone, ...changes));

  function assertProperty(assertOutcome: (user: ReturnType<typeof createUser>, time: Date) => void) {
    fc.assert(
      fc.property(userArbitrary, timeArbitrary, (user, timeMs) => assertOutcome(user, new Date(timeMs))),
      { seed: 1, numRuns: 1000 },
    );
  }

  it("getLocalDate never decreases", () => {
    assertProperty((user, time) => {
      expect(getLocalDate(user, new Date(time.getTime() + HOUR_MS)) >= getLocalDate(user, time)).toBe(true);
    });
  });

  it("between one and three dates are open", () => {
    assertProperty((user, time) => {
      expect([1, 2, 3].map(dayCount => addDaysToDate(getLastClosedDate(user, time), dayCount))).toContain(
        getLocalDate(user, time),
      );
    });
  });

  it("later changes do not affect the window of a closed date", () => {
    assertProperty((user, time) => {
      const earlierHistory = user.timeZoneHistory.filter(entry => entry.replacedAtMs < time.getTime());
      const earlierUser = {
        timeZone: user.timeZoneHistory[earlierHistory.length]?.timeZone ?? user.timeZone,
        timeZoneHistory: earlierHistory,
      };
      const closedDate = getLastClosedDate(earlierUser, time);

      expect(getDayWindow(user, closedDate)).toEqual(getDayWindow(earlierUser, closedDate));
    });
  });
});
