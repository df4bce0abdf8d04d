import type { Duration } from "date-fns";
import { milliseconds } from "date-fns/milliseconds";
import type { Clock } from "../../api/src/shared/clock";

export interface FakeClock extends Clock {
  setTime(time: Date | string): void;
  advanceTime(duration: Duration): void;
}

/** A clock that changes only through `setTime` and `advanceTime`. */
export function createFakeClock(initialTime: Date | string): FakeClock {
  let timeMs = new Date(initialTime).getTime();
  return {
    getCurrentTime: () => new Date(timeMs),
    setTime(time) {
      timeMs = new Date(time).getTime();
    },
    advanceTime(duration) {
      timeMs += milliseconds(duration);
    },
  };
}
