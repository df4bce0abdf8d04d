import { skipToken, useQuery, type QueryClient, type UseQueryResult } from "@tanstack/react-query";
import { userSchema } from "@triplate/contract";
import type { AxiosInstance } from "axios";
import { hasProblemCode, USER_QUERY_KEY, useApiClient } from "@/shared/api";
import type { BillingStatus } from "@/shared/billing";
import { useServices } from "@/shared/services";

export const BILLING_QUERY_KEY = ["billing"];
export const BILLING_STATUS_QUERY_KEY = [...BILLING_QUERY_KEY, "status"];
export const RECEIPT_VERIFICATION_QUERY_KEY = [...BILLING_QUERY_KEY, "verification"];

const PENDING_POLL_INTERVAL_MS = 5_000;
const VERIFICATION_RETRY_INTERVAL_MS = 30_000;
const RECONCILIATION_TRIGGERS = {
  refetchOnMount: "always",
  refetchOnWindowFocus: "always",
  refetchOnReconnect: "always",
} as const;

export type ReceiptVerification = "accepted" | "linked_to_other_account" | "invalid";

export function useBillingStatusQuery(): UseQueryResult<BillingStatus> {
  const { billing } = useServices();
  return useQuery({
    queryKey: BILLING_STATUS_QUERY_KEY,
    queryFn: billing ? () => billing.getStatus() : skipToken,
    ...RECONCILIATION_TRIGGERS,
    refetchInterval: query => (query.state.data?.hasPendingPurchase ? PENDING_POLL_INTERVAL_MS : false),
  });
}

/** POST /purchases is idempotent, so it runs as a query, which deduplicates and retries it. */
export function useReceiptVerificationQuery(receipt: string | undefined): UseQueryResult<ReceiptVerification> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...RECEIPT_VERIFICATION_QUERY_KEY, receipt],
    queryFn: receipt ? ({ client, signal }) => submitReceipt(api, client, receipt, signal) : skipToken,
    ...RECONCILIATION_TRIGGERS,
    gcTime: 0,
    refetchInterval: query => (query.state.error ? VERIFICATION_RETRY_INTERVAL_MS : false),
  });
}

async function submitReceipt(
  api: AxiosInstance,
  queryClient: QueryClient,
  receipt: string,
  signal: AbortSignal,
): Promise<ReceiptVerification> {
  try {
    const response = await api.post("/purchases", { receipt }, { signal });
    // A GET /me that started before the purchase was recorded would overwrite this newer user.
    await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
    queryClient.setQueryData(USER_QUERY_KEY, userSchema.parse(response.data));
    return "accepted";
  } catch (error) {
    if (hasProblemCode(error, "purchase_linked_to_other_account")) return "linked_to_other_account";
    if (hasProblemCode(error, "invalid_receipt")) return "invalid";
    throw error;
  }
}
