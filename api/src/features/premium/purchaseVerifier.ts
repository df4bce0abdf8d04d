export interface VerifiedPurchase {
  /** Unique across stores, and the same in every receipt of one subscription. */
  purchaseId: string;
  /** The userId that the app passed to Billing.purchase, or null for a purchase made outside the app. */
  purchaserId: string | null;
  /** The end of the paid period, including any grace period that the store grants. */
  expiresAt: Date;
  isRefunded: boolean;
  /** When the store issued this state. It strictly increases with every change to the subscription. */
  issuedAt: Date;
}

export interface PurchaseVerifier {
  /** Resolves to null when `receipt` is invalid. Rejects only when the store is unreachable. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
