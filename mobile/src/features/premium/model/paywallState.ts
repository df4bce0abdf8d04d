import { isSubscriptionActive, type BillingStatus, type Product } from "@/shared/billing";
import type { ReceiptVerification } from "./billingQueries";

export type StoreAction = "purchase" | "restore";
export type StoreActionOutcome = "completed" | "restored" | "pending" | "cancelled" | "declined" | "store_error";

export type OfferNotice =
  "declined" | "store_error" | "nothing_to_restore" | "linked_to_other_account" | "expired" | "refunded";

export type PaywallState =
  | { name: "offer"; product: Product; notice?: OfferNotice }
  | { name: "success" | "active"; premiumUntil: string; renewal: "renewing" | "not_renewing" | "unknown" }
  | { name: "unavailable" | "offline" | "loading" | "store_error" }
  | { name: "pending" | "confirming" | "confirmation_delayed" | "receipt_rejected" };

export interface PaywallInputs {
  hasBilling: boolean;
  isOnline: boolean;
  /** Null unless the account is premium at the current time. */
  premiumUntil: string | null;
  status: { data: BillingStatus | undefined; isError: boolean };
  verification: { data: ReceiptVerification | undefined; errorUpdateCount: number };
  /** The outcome of the last Buy or Restore on this screen. */
  lastOutcome: StoreActionOutcome | undefined;
}

export function getPaywallState(inputs: PaywallInputs): PaywallState {
  const { hasBilling, isOnline, premiumUntil, status, verification } = inputs;
  if (premiumUntil) return getPremiumState(inputs, premiumUntil);
  if (!hasBilling) return { name: "unavailable" };

  // A paid subscription that the server has not accepted must not lead back to Buy.
  if (isSubscriptionActive(status.data?.subscription)) {
    if (verification.data === "invalid") return { name: "receipt_rejected" };
    const isDelayed = !isOnline || verification.errorUpdateCount > 0;
    if (!verification.data) return { name: isDelayed ? "confirmation_delayed" : "confirming" };
  }

  if (status.data?.hasPendingPurchase) return { name: "pending" };
  if (!isOnline) return { name: "offline" };
  if (!status.data) return { name: status.isError ? "store_error" : "loading" };
  return { name: "offer", product: status.data.product, notice: getOfferNotice(inputs) };
}

function getPremiumState({ status, verification, lastOutcome }: PaywallInputs, premiumUntil: string): PaywallState {
  const name = lastOutcome ? "success" : "active";
  // The store account on this device may differ from the one that pays for this Triplate account.
  const storeState = verification.data === "accepted" ? status.data?.subscription?.state : undefined;
  const renewal = storeState === "renewing" || storeState === "not_renewing" ? storeState : "unknown";
  return { name, premiumUntil, renewal };
}

function getOfferNotice({ status, verification, lastOutcome }: PaywallInputs): OfferNotice | undefined {
  const subscription = status.data?.subscription;
  switch (lastOutcome) {
    case "store_error":
      return "store_error";
    // The store no longer reports the purchase as pending and granted nothing, so it was declined.
    case "pending":
    case "declined":
      return "declined";
    case "restored":
      return isSubscriptionActive(subscription) && verification.data === "linked_to_other_account"
        ? "linked_to_other_account"
        : "nothing_to_restore";
  }
  if (verification.data !== "accepted") return undefined;
  return subscription?.state === "expired" || subscription?.state === "refunded" ? subscription.state : undefined;
}
