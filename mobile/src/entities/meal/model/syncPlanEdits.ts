import type { QueryClient } from "@tanstack/react-query";
import { plannedMealSchema } from "@triplate/contract";
import type { AxiosInstance } from "axios";
import { ApiError, invalidateProgressQueries, isRetryableError } from "@/shared/api";
import type { PendingEdit } from "./meal";
import { updateCachedPlan } from "./planCache";
import { dequeueEdit, recordRejectedEdit, usePlanEditStore } from "./planEditStore";

const runningSyncs = new WeakMap<QueryClient, Promise<void>>();

/**
 * Resolves once no edit is pending, and rejects on a retryable failure, leaving the remaining edits queued.
 * Concurrent callers share one run.
 */
export function syncPlanEdits(api: AxiosInstance, queryClient: QueryClient): Promise<void> {
  let sync = runningSyncs.get(queryClient);
  if (!sync) {
    sync = sendPendingEdits(api, queryClient).finally(() => runningSyncs.delete(queryClient));
    runningSyncs.set(queryClient, sync);
  }
  return sync;
}

function getNextEdit(): PendingEdit | undefined {
  return usePlanEditStore.getState().pendingEdits[0];
}

// One request per slot, so that each edit leaves the queue with its own outcome.
async function sendPendingEdits(api: AxiosInstance, queryClient: QueryClient): Promise<void> {
  for (let edit = getNextEdit(); edit; edit = getNextEdit()) {
    await sendEdit(api, queryClient, edit);
    dequeueEdit(edit);
  }
}

async function sendEdit(api: AxiosInstance, queryClient: QueryClient, edit: PendingEdit): Promise<void> {
  const { date, slot } = edit;
  try {
    const response = await api.put("/plan", [edit], { params: { from: date, to: date } });
    const dayMeals = plannedMealSchema.array().parse(response.data);
    updateCachedPlan(queryClient, meals => [...meals.filter(meal => meal.date !== date), ...dayMeals]);
  } catch (error) {
    if (!(error instanceof ApiError) || isRetryableError(error)) throw error;
    recordRejectedEdit({ date, slot, problemCode: error.code });
    void invalidateProgressQueries(queryClient);
  }
}
