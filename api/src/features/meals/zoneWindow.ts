import { tzOffset } from "@date-fns/tz";
import type { LocalDate } from "@triplate/contract";
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { LRUCache } from "lru-cache";

const CLOSING_HOUR = 3;
const MAX_CACHED_WINDOW_COUNT = 50_000;

interface ZoneWindow {
  opensAtMs: number;
  closesAtMs: number;
}

function getOffsetMs(timeZone: string, instantMs: number): number {
  return Math.round(tzOffset(timeZone, new Date(instantMs)) * millisecondsInMinute);
}

/**
 * Lists the instants at which the zone's clocks show `localTimeMs`, a local time encoded as if it were UTC.
 * For a local time that a transition skips, it lists the first instant after the gap.
 */
function listInstants(timeZone: string, localTimeMs: number): number[] {
  const getLocalTimeMs = (instantMs: number): number => instantMs + getOffsetMs(timeZone, instantMs);
  const candidates = [-millisecondsInDay, millisecondsInDay].map(
    shiftMs => localTimeMs - getOffsetMs(timeZone, localTimeMs + shiftMs),
  );
  const matches = candidates.filter(instantMs => getLocalTimeMs(instantMs) === localTimeMs);
  if (matches.length > 0) return matches;

  let instantMs = Math.min(...candidates);
  while (getLocalTimeMs(instantMs) < localTimeMs) instantMs += millisecondsInMinute;
  return [instantMs];
}

function calculateZoneWindow(timeZone: string, date: LocalDate): ZoneWindow {
  const midnightMs = Date.parse(date);
  return {
    opensAtMs: Math.min(...listInstants(timeZone, midnightMs)),
    closesAtMs: Math.max(...listInstants(timeZone, midnightMs + millisecondsInDay + CLOSING_HOUR * millisecondsInHour)),
  };
}

// Each offset lookup goes through Intl, and all users of a zone request the same dates.
const cachedWindows = new LRUCache<string, ZoneWindow>({ max: MAX_CACHED_WINDOW_COUNT });

/** The logging window of `date` for an account that stays in `timeZone`. */
export function getZoneWindow(timeZone: string, date: LocalDate): ZoneWindow {
  const key = `${timeZone} ${date}`;
  let window = cachedWindows.get(key);
  if (!window) {
    window = calculateZoneWindow(timeZone, date);
    cachedWindows.set(key, window);
  }
  return window;
}
