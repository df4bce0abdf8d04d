export interface Product {
  title: string;
  /** Formatted by the store in the user's currency and locale, such as "4,99 €". */
  localizedPrice: string;
  period: "week" | "month" | "year";
}

export type SubscriptionState = "renewing" | "not_renewing" | "expired" | "refunded";

export interface Subscription {
  state: SubscriptionState;
  /** The store's signed record of this state. It is opaque to the app; only the server's verifier reads it. */
  receipt: string;
}

export interface BillingStatus {
  product: Product;
  /** The most recent subscription known on this device, in any state. It may belong to another Triplate account. */
  subscription: Subscription | null;
  hasPendingPurchase: boolean;
}

export type PurchaseFailureReason = "payment_declined" | "already_subscribed";

export type PurchaseResult =
  | { outcome: "completed"; receipt: string }
  | { outcome: "pending" }
  | { outcome: "cancelled" }
  | { outcome: "failed"; reason: PurchaseFailureReason };

/** An app store's billing service. Every method rejects when the store is unreachable. */
export interface Billing {
  /** Never prompts the user, because it runs at every launch. */
  getStatus(): Promise<BillingStatus>;
  /** The store embeds `userId` in the receipt, so another account on this device cannot claim the purchase. */
  purchase(userId: string): Promise<PurchaseResult>;
  /** Fetches the store account's subscription onto this device. It may prompt for the store's sign-in. */
  restore(): Promise<BillingStatus>;
}

export function isSubscriptionActive(subscription: Pick<Subscription, "state"> | null | undefined): boolean {
  return subscription?.state === "renewing" || subscription?.state === "not_renewing";
}
