import { focusManager } from "@tanstack/react-query";
import { millisecondsInMinute } from "date-fns/constants";
import { useMemo, useSyncExternalStore } from "react";
import { useServices } from "./servicesContext";

const CLOCK_POLL_INTERVAL_MS = 5000;

// Timers are suspended in the background, so a return to the foreground also reads the clock.
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** The current time, truncated to the minute so that the caller renders once a minute. */
export function useCurrentTime(): Date {
  const { clock } = useServices();
  const epochMinute = useSyncExternalStore(subscribeToClock, () =>
    Math.floor(clock.getCurrentTime().getTime() / millisecondsInMinute),
  );
  return useMemo(() => new Date(epochMinute * millisecondsInMinute), [epochMinute]);
}
