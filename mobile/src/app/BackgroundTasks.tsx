import type { ReactElement } from "react";
import { useDayRollover } from "@/entities/day";
import { useDishImagePrefetch } from "@/entities/dish";
import { usePlanPolling, usePlanSync } from "@/entities/meal";
import { usePurchaseReconciliation } from "@/features/premium";
import { useReminders } from "@/features/reminders";
import { ClipUploadProcessor } from "@/features/upload-clips";

/** The work that runs on every screen while a user is signed in. */
export function BackgroundTasks(): ReactElement {
  useDayRollover();
  useDishImagePrefetch();
  usePlanSync();
  usePlanPolling();
  usePurchaseReconciliation();
  useReminders();
  return <ClipUploadProcessor />;
}
