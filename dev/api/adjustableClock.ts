import type { Clock } from "../../api/src/shared/clock";
import { createStoredValue } from "./dataDirectory";

export const clockOffsetMs = createStoredValue("clock-offset-ms", 0);

export const adjustableClock: Clock = { getCurrentTime: () => new Date(Date.now() + clockOffsetMs.readValue()) };
