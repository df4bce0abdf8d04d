import { CLIP_DURATION_MS } from "@triplate/contract";
import { impactAsync } from "expo-haptics";
import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 33;

interface Countdown {
  /** From 0 to 1. */
  progress: number;
  remainingSeconds: number;
}

/** Counts down CLIP_DURATION_MS from the caller's mount, with a haptic pulse at the start of each second. */
export function useCountdown(): Countdown {
  const [elapsedMs, setElapsedMs] = useState(0);
  const remainingSeconds = Math.ceil((CLIP_DURATION_MS - elapsedMs) / 1000);

  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(
      () => setElapsedMs(Math.min(Date.now() - startTime, CLIP_DURATION_MS)),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    if (remainingSeconds > 0) void impactAsync();
  }, [remainingSeconds]);

  return { progress: elapsedMs / CLIP_DURATION_MS, remainingSeconds };
}
