import { useDayRollover } from "@/entities/day";
import { useDishImagePrefetch } from "@/entities/dish";
import { usePlanPolling, usePlanSync } from "@/entities/meal";
import { usePurchaseReconciliation } from "@/features/premium";

/** The work that runs on every screen while a user is signed in. */
export function BackgroundTasks(): null {
  useDayRollover();
  useDishImagePrefetch();
  usePlanSync();
  usePlanPolling();
  usePurchaseReconciliation();
  return null;
}
