import { useEffect } from "react";
import { usePremiumStatus } from "@/entities/user";
import { isSubscriptionActive } from "@/shared/billing";
import { useBillingStatusQuery, useReceiptVerificationQuery } from "./billingQueries";

/** Sends the store's current receipt to the server. Mount it once while a user is signed in. */
export function usePurchaseReconciliation(): void {
  const { data: status, refetch: refetchStatus } = useBillingStatusQuery();
  useReceiptVerificationQuery(status?.subscription?.receipt);

  const { isPremium } = usePremiumStatus();
  const hasStatusMismatch = !isPremium && isSubscriptionActive(status?.subscription);
  // When the paid period ends while the app is open, the store may already hold the next receipt.
  useEffect(() => {
    if (hasStatusMismatch) void refetchStatus();
  }, [hasStatusMismatch, refetchStatus]);
}
