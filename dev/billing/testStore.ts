import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { PurchaseResult } from "../../mobile/src/shared/billing";
import type { LocalSubscription } from "./localReceipt";

const BILLING_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

export type CheckoutOutcome = PurchaseResult["outcome"];

export interface TestStoreState {
  subscription: LocalSubscription | null;
  pendingPurchaserId: string | null;
  /** False after a simulated reinstall: the store account has the subscription, but the device must restore it. */
  isSyncedToDevice: boolean;
  /** Set while the checkout sheet is open. */
  resolveCheckout: ((outcome: CheckoutOutcome) => void) | null;
}

const INITIAL_STATE: TestStoreState = {
  subscription: null,
  pendingPurchaserId: null,
  isSyncedToDevice: true,
  resolveCheckout: null,
};

/** Simulates one app store account, persisted in `storage`. Renewal happens only on request. */
export class TestStore {
  readonly stateStore: StoreApi<TestStoreState>;

  constructor(
    storage: StateStorage,
    private readonly getCurrentTimeMs: () => number = () => Date.now(),
  ) {
    this.stateStore = createStore(
      persist(() => INITIAL_STATE, {
        name: "test-store",
        storage: createJSONStorage(() => storage),
        partialize: state => ({ ...state, resolveCheckout: null }),
      }),
    );
  }

  getSubscription(): LocalSubscription | null {
    const { subscription } = this.stateStore.getState();
    if (!subscription || subscription.state === "refunded") return subscription;
    return subscription.expiresAtMs <= this.getCurrentTimeMs() ? { ...subscription, state: "expired" } : subscription;
  }

  openCheckout(): Promise<CheckoutOutcome> {
    return new Promise(resolve => this.stateStore.setState({ resolveCheckout: resolve }));
  }

  closeCheckout(outcome: CheckoutOutcome): void {
    this.stateStore.getState().resolveCheckout?.(outcome);
    this.stateStore.setState({ resolveCheckout: null });
  }

  startSubscription(purchaserId: string): LocalSubscription {
    this.stateStore.setState({ pendingPurchaserId: null, isSyncedToDevice: true });
    return this.saveSubscription({
      // A resubscription keeps its purchaseId, which exercises the server's transfer between accounts.
      purchaseId: this.getSubscription()?.purchaseId ?? Math.random().toString(36).slice(2),
      purchaserId,
      state: "renewing",
      expiresAtMs: this.getCurrentTimeMs() + BILLING_PERIOD_MS,
    });
  }

  startPendingPurchase(purchaserId: string): void {
    this.stateStore.setState({ pendingPurchaserId: purchaserId });
  }

  approvePendingPurchase(): void {
    const { pendingPurchaserId } = this.stateStore.getState();
    if (!pendingPurchaserId) throw new Error("pendingPurchaserId is null: there is no pending purchase to approve");
    this.startSubscription(pendingPurchaserId);
  }

  declinePendingPurchase(): void {
    this.stateStore.setState({ pendingPurchaserId: null });
  }

  renewSubscription(): void {
    const subscription = this.requireSubscription();
    const periodStartMs = Math.max(subscription.expiresAtMs, this.getCurrentTimeMs());
    this.saveSubscription({ ...subscription, state: "renewing", expiresAtMs: periodStartMs + BILLING_PERIOD_MS });
  }

  stopRenewal(): void {
    this.saveSubscription({ ...this.requireSubscription(), state: "not_renewing" });
  }

  expireSubscription(): void {
    this.saveSubscription({ ...this.requireSubscription(), state: "expired", expiresAtMs: this.getCurrentTimeMs() });
  }

  refundSubscription(): void {
    this.saveSubscription({ ...this.requireSubscription(), state: "refunded" });
  }

  simulateReinstall(): void {
    this.stateStore.setState({ isSyncedToDevice: false });
  }

  syncToDevice(): void {
    this.stateStore.setState({ isSyncedToDevice: true });
  }

  private requireSubscription(): LocalSubscription {
    const subscription = this.getSubscription();
    if (!subscription) throw new Error("subscription is null: complete a purchase first");
    return subscription;
  }

  private saveSubscription(fields: Omit<LocalSubscription, "issuedAtMs">): LocalSubscription {
    // The server orders receipts by issuedAtMs, so it must increase even within one millisecond.
    const issuedAtMs = Math.max(this.getCurrentTimeMs(), (this.getSubscription()?.issuedAtMs ?? 0) + 1);
    const subscription = { ...fields, issuedAtMs };
    this.stateStore.setState({ subscription });
    return subscription;
  }
}
