import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { addDaysToDate, type DateRange } from "@triplate/contract";
import { formatISO } from "date-fns/formatISO";
import { useEffect, useRef } from "react";
import type { Clock } from "../services";

const PROGRESS_QUERY_ROOTS = ["plan", "days", "streak", "nutrition"];
const CURRENT_RANGE_RADIUS_DAYS = 14;

/** The dates whose meals and deadlines are kept for offline use. It covers the review window and the plan's week. */
export function getCurrentDateRange(clock: Clock): DateRange {
  const deviceDate = formatISO(clock.getCurrentTime(), { representation: "date" });
  return {
    from: addDaysToDate(deviceDate, -CURRENT_RANGE_RADIUS_DAYS),
    to: addDaysToDate(deviceDate, CURRENT_RANGE_RADIUS_DAYS),
  };
}

/** Refetches everything that depends on a meal's status or on the date. */
export async function invalidateProgressQueries(queryClient: QueryClient): Promise<void> {
  await Promise.all(PROGRESS_QUERY_ROOTS.map(root => queryClient.invalidateQueries({ queryKey: [root] })));
}

/** Invalidates the progress queries whenever `fingerprint` changes, except from undefined. */
export function useProgressInvalidation(fingerprint: string | undefined): void {
  const queryClient = useQueryClient();
  const previousFingerprint = useRef(fingerprint);

  useEffect(() => {
    const hasChanged = previousFingerprint.current !== undefined && previousFingerprint.current !== fingerprint;
    previousFingerprint.current = fingerprint;
    if (hasChanged) void invalidateProgressQueries(queryClient);
  }, [fingerprint, queryClient]);
}
