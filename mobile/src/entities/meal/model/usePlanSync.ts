import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { isRetryableError, useApiClient } from "@/shared/api";
import { useIsForeground, useIsOnline } from "@/shared/device";
import { usePlanEditStore } from "./planEditStore";
import { syncPlanEdits } from "./syncPlanEdits";

const SYNC_RETRY_INTERVAL_MS = 15_000;

/** Sends pending edits after each change, on reconnect and on a return to the foreground, until none remain. */
export function usePlanSync(): void {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const pendingEdits = usePlanEditStore(state => state.pendingEdits);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (pendingEdits.length === 0 || !isOnline || !isForeground) return;

    function startSync(): void {
      syncPlanEdits(api, queryClient).catch((error: unknown) => {
        if (!isRetryableError(error)) console.error(error);
      });
    }

    startSync();
    const retryTimer = setInterval(startSync, SYNC_RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [api, queryClient, pendingEdits, isOnline, isForeground]);
}
