import { addDaysToDate } from "@triplate/contract";
import { assert, constantFrom, integer, property } from "fast-check";
import { createZoneConverter } from "./zonedTime";

describe("getInstant", () => {
  it.each([
    ["Asia/Kathmandu", "2027-01-13", "08:00", "2027-01-13T02:15Z"],
    ["Pacific/Kiritimati", "2027-01-13", "00:00", "2027-01-12T10:00Z"],
    ["Pacific/Pago_Pago", "2027-01-13", "23:59", "2027-01-14T10:59Z"],
    ["America/Los_Angeles", "2027-03-14", "08:00", "2027-03-14T15:00Z"],
    ["Pacific/Auckland", "2027-04-03", "19:00", "2027-04-03T06:00Z"],
  ])("converts %s %s %s to %s", (timeZone, date, time, expected) => {
    expect(createZoneConverter(timeZone).getInstant(date, time)).toEqual(new Date(expected));
  });

  it("moves a skipped time past the gap", () => {
    expect(createZoneConverter("America/New_York").getInstant("2027-03-14", "02:30")).toEqual(
      new Date("2027-03-14T03:30-04:00"),
    );
  });

  it("resolves a repeated time to its first occurrence", () => {
    expect(createZoneConverter("America/New_York").getInstant("2027-11-07", "01:30")).toEqual(
      new Date("2027-11-07T01:30-04:00"),
    );
  });

  it("is the inverse of formatting, for daytime hours in any zone", () => {
    const timeZones = constantFrom(...Intl.supportedValuesOf("timeZone"));
    assert(
      property(timeZones, integer({ min: 0, max: 364 }), integer({ min: 5, max: 21 }), (timeZone, dayIndex, hour) => {
        const date = addDaysToDate("2027-01-01", dayIndex);
        const time = `${String(hour).padStart(2, "0")}:30`;

        const instant = createZoneConverter(timeZone).getInstant(date, time);

        expect(instant.toLocaleString("sv-SE", { timeZone })).toBe(`${date} ${time}:00`);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("getLocalDate", () => {
  it.each([
    ["Pacific/Kiritimati", "2027-01-14"],
    ["UTC", "2027-01-13"],
    ["Pacific/Pago_Pago", "2027-01-12"],
  ])("returns the date in %s", (timeZone, expected) => {
    expect(createZoneConverter(timeZone).getLocalDate(new Date("2027-01-13T10:00:30Z"))).toBe(expected);
  });
});
