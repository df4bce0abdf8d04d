import type { QueryClient } from "@tanstack/react-query";
import type { Billing, BillingStatus } from "@/shared/billing";
import { BILLING_STATUS_QUERY_KEY, RECEIPT_VERIFICATION_QUERY_KEY } from "./billingQueries";
import type { StoreActionOutcome } from "./paywallState";

export async function purchaseSubscription(
  billing: Billing,
  queryClient: QueryClient,
  userId: string,
): Promise<StoreActionOutcome> {
  const result = await billing.purchase(userId);
  switch (result.outcome) {
    case "completed":
      await updateCachedStatus(queryClient, { subscription: { state: "renewing", receipt: result.receipt } });
      return "completed";
    case "pending":
      await updateCachedStatus(queryClient, { hasPendingPurchase: true });
      return "pending";
    case "cancelled":
      return "cancelled";
    case "failed":
      return result.reason === "already_subscribed" ? restoreSubscription(billing, queryClient) : "declined";
  }
}

export async function restoreSubscription(billing: Billing, queryClient: QueryClient): Promise<StoreActionOutcome> {
  const status = await billing.restore();
  await updateCachedStatus(queryClient, status);
  // An unchanged receipt is sent again, because the account that it was linked to may have been deleted.
  await queryClient.invalidateQueries({ queryKey: [...RECEIPT_VERIFICATION_QUERY_KEY, status.subscription?.receipt] });
  return "restored";
}

async function updateCachedStatus(queryClient: QueryClient, changes: Partial<BillingStatus>): Promise<void> {
  // A getStatus call that started before this change would overwrite it.
  await queryClient.cancelQueries({ queryKey: BILLING_STATUS_QUERY_KEY });
  queryClient.setQueryData<BillingStatus>(BILLING_STATUS_QUERY_KEY, status => status && { ...status, ...changes });
}
