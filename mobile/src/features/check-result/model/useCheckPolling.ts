import { useQueryClient } from "@tanstack/react-query";
import { HttpStatusCode } from "axios";
import { useEffect, useState } from "react";
import { invalidateProgressQueries, useApiClient } from "@/shared/api";

const POLL_INTERVAL_MS = 2000;
const POLL_TIMEOUT_MS = 30_000;

/**
 * Polls GET /checks and refetches the plan once there is a verdict, because only the server sets a meal's status.
 * After POLL_TIMEOUT_MS, the app-wide plan polling is what picks the verdict up.
 */
export function useCheckPolling(clipId: string): { hasTimedOut: boolean } {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), POLL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (hasTimedOut) return;

    async function pollCheck(): Promise<void> {
      // A failed request needs no handling: the next interval repeats it.
      const response = await api.get("/checks", { params: { clipId } }).catch(() => undefined);
      if (response?.status !== HttpStatusCode.Ok) return;
      clearInterval(timer);
      await invalidateProgressQueries(queryClient);
    }

    // The server holds each request for up to POLL_INTERVAL_MS, so a fixed interval always has one waiting.
    const timer = setInterval(pollCheck, POLL_INTERVAL_MS);
    void pollCheck();
    return () => clearInterval(timer);
  }, [api, queryClient, clipId, hasTimedOut]);

  return { hasTimedOut };
}
