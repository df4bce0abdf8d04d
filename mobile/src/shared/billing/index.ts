export { isSubscriptionActive } from "./billing";
export type { Billing, BillingStatus, Product, PurchaseResult, SubscriptionState } from "./billing";
