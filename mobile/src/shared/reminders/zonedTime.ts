// @date-fns/tz needs several Intl polyfills on Hermes, whereas numeric formatting in a time zone is built in.
import type { LocalDate } from "@triplate/contract";
import { millisecondsInDay } from "date-fns/constants";

interface ZoneConverter {
  getLocalDate(instant: Date): LocalDate;
  /** `time` is HH:mm. A time that occurs twice resolves to the first; a skipped time is moved past the gap. */
  getInstant(date: LocalDate, time: string): Date;
}

export function createZoneConverter(timeZone: string): ZoneConverter {
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone,
    hourCycle: "h23",
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  });

  /** The zone's wall-clock time at `epochMs`, encoded as if it were a UTC time. */
  function getWallClockMs(epochMs: number): number {
    const [month = NaN, day, year = NaN, hour, minute] = formatter.format(epochMs).split(/\D+/).map(Number);
    return Date.UTC(year, month - 1, day, hour, minute);
  }

  function getOffsetMs(epochMs: number): number {
    return getWallClockMs(epochMs) - epochMs;
  }

  return {
    getLocalDate: instant => new Date(getWallClockMs(instant.getTime())).toISOString().slice(0, 10),
    getInstant(date, time) {
      const wallClockMs = Date.parse(`${date}T${time}:00Z`);
      const byPreviousOffsetMs = wallClockMs - getOffsetMs(wallClockMs - millisecondsInDay);
      const byNextOffsetMs = wallClockMs - getOffsetMs(wallClockMs + millisecondsInDay);
      const matchMs = [byPreviousOffsetMs, byNextOffsetMs].find(epochMs => getWallClockMs(epochMs) === wallClockMs);
      return new Date(matchMs ?? byPreviousOffsetMs);
    },
  };
}
