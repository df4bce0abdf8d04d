import type { PurchaseVerifier, VerifiedPurchase } from "../../api/src/features/premium";
import { decodeReceipt } from "./localReceipt";

async function verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
  const subscription = decodeReceipt(receipt);
  if (!subscription) return null;
  return {
    purchaseId: `local:${subscription.purchaseId}`,
    purchaserId: subscription.purchaserId,
    expiresAt: new Date(subscription.expiresAtMs),
    isRefunded: subscription.state === "refunded",
    issuedAt: new Date(subscription.issuedAtMs),
  };
}

export const localPurchaseVerifier: PurchaseVerifier = { verifyReceipt };
