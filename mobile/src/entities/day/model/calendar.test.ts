import { buildCalendar, expireStreak } from "./calendar";

function createDay(date, opensAt, closesAt) {
  return { date, opensAt, closesAt, loggedCount: 2, underReviewCount: 0, state: "open" };
}

describe("buildCalendar", () => {
  // America/New_York, where daylight-saving time ends on 2027-11-07.
  const days = [
    createDay("2027-11-06", "2027-11-06T04:00:00Z", "2027-11-07T08:00:00Z"),
    createDay("2027-11-07", "2027-11-07T04:00:00Z", "2027-11-08T08:00:00Z"),
  ];

  it.each([
    ["2027-11-07T03:59:00Z", ["2027-11-06"]],
    ["2027-11-07T04:00:00Z", ["2027-11-06", "2027-11-07"]],
    ["2027-11-07T07:59:00Z", ["2027-11-06", "2027-11-07"]],
    ["2027-11-07T08:00:00Z", ["2027-11-07"]],
  ])("at %s has the open dates %j", (currentTime, openDates) => {
    expect(buildCalendar(days, new Date(currentTime))).toMatchObject({ openDates, today: openDates.at(-1) });
  });

  it("derives the missed state of a cached open record", () => {
    expect(buildCalendar(days, new Date("2027-11-07T08:00:00Z")).days[0].state).toBe("missed");
  });

  it("falls back to the device's date beyond the cached records", () => {
    expect(buildCalendar(days, new Date(2027, 11, 25, 12)).today).toBe("2027-12-25");
  });
});

describe("expireStreak", () => {
  it.each([
    [["2027-01-10"], 4],
    [["2027-01-11"], 4],
    [["2027-01-11", "2027-01-12"], 4],
    [["2027-01-12"], 0],
  ])("with lastHeldDate 2027-01-10 and open dates %j gives current %i", (openDates, expected) => {
    expect(expireStreak({ current: 4, longest: 9, lastHeldDate: "2027-01-10" }, openDates).current).toBe(expected);
  });
});
