import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { usePremiumStatus, useUserQuery } from "@/entities/user";
import { useIsOnline } from "@/shared/device";
import { useServices } from "@/shared/services";
import { BILLING_QUERY_KEY, useBillingStatusQuery, useReceiptVerificationQuery } from "./billingQueries";
import { getPaywallState, type PaywallState, type StoreAction } from "./paywallState";
import { purchaseSubscription, restoreSubscription } from "./storeActions";

export interface Paywall {
  state: PaywallState;
  runningAction: StoreAction | undefined;
  isRefetching: boolean;
  runStoreAction: (action: StoreAction) => void;
  refetchBilling: () => void;
}

export function usePaywall(): Paywall {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data: user } = useUserQuery();
  const { isPremium, premiumUntil } = usePremiumStatus();
  const status = useBillingStatusQuery();
  const verification = useReceiptVerificationQuery(status.data?.subscription?.receipt);

  function refetchBilling(): void {
    void queryClient.invalidateQueries({ queryKey: BILLING_QUERY_KEY });
  }

  const storeMutation = useMutation({
    mutationFn: (action: StoreAction) => {
      if (!billing || !user) throw new Error(`billing and user are required for the ${action} action`);
      return action === "purchase"
        ? purchaseSubscription(billing, queryClient, user.id)
        : restoreSubscription(billing, queryClient);
    },
    // The store may have charged the user before the call failed.
    onError: refetchBilling,
  });

  // The outcome that started premium must not be reported as a failure after premium ends.
  const { reset: resetMutation } = storeMutation;
  useEffect(() => {
    if (!isPremium) resetMutation();
  }, [isPremium, resetMutation]);

  const hasBilling = billing !== undefined;
  const lastOutcome = storeMutation.isError ? "store_error" : storeMutation.data;
  return {
    state: getPaywallState({ hasBilling, isOnline, premiumUntil, status, verification, lastOutcome }),
    runningAction: storeMutation.isPending ? storeMutation.variables : undefined,
    isRefetching: status.isFetching || verification.isFetching,
    runStoreAction: storeMutation.mutate,
    refetchBilling,
  };
}
