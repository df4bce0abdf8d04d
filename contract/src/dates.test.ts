import fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";
import { addDaysToDate, countDaysBetween, formatUtcDate, listDates } from "./dates";

const timeArbitrary = fc.date({ min: new Date("1970-01-01"), max: new Date("2999-12-31"), noInvalidDate: true });

afterEach(() => vi.unstubAllEnvs());

describe("formatUtcDate", () => {
  it("equals the date part of toISOString", () => {
    fc.assert(
      fc.property(timeArbitrary, time => {
        expect(formatUtcDate(time)).toBe(time.toISOString().slice(0, 10));
      }),
      { seed: 1 },
    );
  });
});

describe("countDaysBetween", () => {
  it("is the inverse of addDaysToDate", () => {
    const property = fc.property(
      timeArbitrary.map(formatUtcDate),
      fc.integer({ min: -5000, max: 5000 }),
      (date, dayCount) => {
        expect(countDaysBetween(date, addDaysToDate(date, dayCount))).toBe(dayCount);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe("listDates", () => {
  it.each(["Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kathmandu"])("includes both bounds with TZ=%s", zone => {
    vi.stubEnv("TZ", zone);

    expect(listDates({ from: "2028-02-28", to: "2028-03-01" })).toEqual(["2028-02-28", "2028-02-29", "2028-03-01"]);
  });

  it("returns an empty list when from is later than to", () => {
    expect(listDates({ from: "2027-01-05", to: "2027-01-01" })).toEqual([]);
  });
});
