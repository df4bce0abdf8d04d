export { purchases } from "./models";
export type { PurchaseVerifier, VerifiedPurchase } from "./purchaseVerifier";
export { registerPremiumRoutes } from "./router";
