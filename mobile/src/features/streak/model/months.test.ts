import { getMonthRange } from "./months";

it.each([
  ["2027-01-31", "2027-01-01", "2027-01-31"],
  ["2027-02-01", "2027-02-01", "2027-02-28"],
  ["2028-02-15", "2028-02-01", "2028-02-29"],
  ["2026-12-09", "2026-12-01", "2026-12-31"],
])("maps %s to the range from %s to %s", (date, from, to) => {
  expect(getMonthRange(date)).toEqual({ from, to });
});
