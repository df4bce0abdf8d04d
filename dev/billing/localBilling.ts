import {
  isSubscriptionActive,
  type Billing,
  type BillingStatus,
  type Product,
  type PurchaseResult,
} from "../../mobile/src/shared/billing";
import { encodeReceipt } from "./localReceipt";
import type { TestStore } from "./testStore";

export const TEST_PRODUCT: Product = { title: "Triplate Premium", localizedPrice: "$4.99", period: "month" };

export function createLocalBilling(testStore: TestStore): Billing {
  async function getStatus(): Promise<BillingStatus> {
    const { isSyncedToDevice, pendingPurchaserId } = testStore.stateStore.getState();
    const subscription = isSyncedToDevice ? testStore.getSubscription() : null;
    return {
      product: TEST_PRODUCT,
      subscription: subscription && { state: subscription.state, receipt: encodeReceipt(subscription) },
      hasPendingPurchase: pendingPurchaserId !== null,
    };
  }

  async function purchase(userId: string): Promise<PurchaseResult> {
    if (isSubscriptionActive(testStore.getSubscription())) return { outcome: "failed", reason: "already_subscribed" };
    if (testStore.stateStore.getState().pendingPurchaserId) return { outcome: "pending" };

    const outcome = await testStore.openCheckout();
    switch (outcome) {
      case "completed":
        return { outcome, receipt: encodeReceipt(testStore.startSubscription(userId)) };
      case "pending":
        testStore.startPendingPurchase(userId);
        return { outcome };
      case "cancelled":
        return { outcome };
      case "failed":
        return { outcome, reason: "payment_declined" };
    }
  }

  function restore(): Promise<BillingStatus> {
    testStore.syncToDevice();
    return getStatus();
  }

  return { getStatus, purchase, restore };
}
