import { addDaysToDate, formatUtcDate, type LocalDate } from "@triplate/contract";
import { millisecondsInDay } from "date-fns/constants";
import type { UserRow } from "../users";
import { getZoneWindow } from "./zoneWindow";

type UserTimeZones = Pick<UserRow, "timeZone" | "timeZoneHistory">;

/** A date is open from `opensAt`, inclusive, to `closesAt`, exclusive. */
export interface DayWindow {
  opensAt: Date;
  closesAt: Date;
}

/**
 * Replays the user's time zone changes. A change moves a date that has not opened yet to the new zone,
 * gives an open date the later of its two deadlines, and does not affect a closed date.
 */
export function getDayWindow({ timeZone, timeZoneHistory }: UserTimeZones, date: LocalDate): DayWindow {
  // No zone is a full day ahead of UTC, so earlier changes only determine the initial zone.
  const earliestOpeningMs = Date.parse(date) - millisecondsInDay;
  const previousZones = timeZoneHistory.filter(({ replacedAtMs }) => replacedAtMs > earliestOpeningMs);

  let { opensAtMs, closesAtMs } = getZoneWindow(previousZones[0]?.timeZone ?? timeZone, date);
  for (const [index, { replacedAtMs }] of previousZones.entries()) {
    if (replacedAtMs >= closesAtMs) break;
    const nextWindow = getZoneWindow(previousZones[index + 1]?.timeZone ?? timeZone, date);
    if (replacedAtMs >= opensAtMs) {
      closesAtMs = Math.max(closesAtMs, nextWindow.closesAtMs);
    } else {
      opensAtMs = Math.max(replacedAtMs, nextWindow.opensAtMs);
      closesAtMs = nextWindow.closesAtMs;
    }
  }
  return { opensAt: new Date(opensAtMs), closesAt: new Date(closesAtMs) };
}

/** The latest date that has opened at `time`. It never decreases, even after a change to a zone further west. */
export function getLocalDate(user: UserTimeZones, time: Date): LocalDate {
  let date = addDaysToDate(formatUtcDate(time), 1);
  while (getDayWindow(user, date).opensAt > time) date = addDaysToDate(date, -1);
  return date;
}

export function getLastClosedDate(user: UserTimeZones, time: Date): LocalDate {
  let date = formatUtcDate(time);
  while (getDayWindow(user, date).closesAt > time) date = addDaysToDate(date, -1);
  return date;
}
