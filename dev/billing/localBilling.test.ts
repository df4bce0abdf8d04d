import { describeBillingContract } from "../../test/billing/billingContract";
import { createMemoryStorage } from "../../test/billing/memoryStorage";
import { createLocalBilling } from "./localBilling";
import { localPurchaseVerifier } from "./localPurchaseVerifier";
import { TestStore } from "./testStore";

describeBillingContract("local", () => {
  const storage = createMemoryStorage();
  let testStore: TestStore;
  return {
    createBilling() {
      testStore = new TestStore(storage);
      return createLocalBilling(testStore);
    },
    verifier: localPurchaseVerifier,
    closeCheckout: outcome => testStore.closeCheckout(outcome),
    approvePendingPurchase: () => testStore.approvePendingPurchase(),
    declinePendingPurchase: () => testStore.declinePendingPurchase(),
    renewSubscription: () => testStore.renewSubscription(),
    stopRenewal: () => testStore.stopRenewal(),
    expireSubscription: () => testStore.expireSubscription(),
    refundSubscription: () => testStore.refundSubscription(),
    simulateReinstall: () => testStore.simulateReinstall(),
  };
});
