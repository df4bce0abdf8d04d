import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import type { PurchaseVerifier } from "../../api/src/features/premium";
import type { Billing, PurchaseResult } from "../../mobile/src/shared/billing";

/** Connects the suite to one store account that has never purchased anything. */
export interface BillingHarness {
  /** Each call simulates an app launch on the same device. */
  createBilling(): Billing;
  verifier: PurchaseVerifier;
  /** Ends the checkout that Billing.purchase opened. */
  closeCheckout(outcome: PurchaseResult["outcome"]): Promise<void> | void;
  approvePendingPurchase(): Promise<void> | void;
  declinePendingPurchase(): Promise<void> | void;
  renewSubscription(): Promise<void> | void;
  stopRenewal(): Promise<void> | void;
  expireSubscription(): Promise<void> | void;
  refundSubscription(): Promise<void> | void;
  simulateReinstall(): Promise<void> | void;
}

export function describeBillingContract(storeName: string, createHarness: () => BillingHarness): void {
  describe(`${storeName} billing contract`, () => {
    const userId = randomUUID();
    let harness: BillingHarness;
    let billing: Billing;

    async function runCheckout(outcome: PurchaseResult["outcome"], purchaserId = userId) {
      const result = billing.purchase(purchaserId);
      await harness.closeCheckout(outcome);
      return result;
    }

    async function getSubscription() {
      const { subscription } = await billing.getStatus();
      expect.assert(subscription);
      return subscription;
    }

    async function verifyCurrentReceipt() {
      const purchase = await harness.verifier.verifyReceipt((await getSubscription()).receipt);
      expect.assert(purchase);
      return purchase;
    }

    beforeEach(() => {
      harness = createHarness();
      billing = harness.createBilling();
    });

    describe("without a purchase", () => {
      it("reports the product's title, price and period", async () => {
        expect((await billing.getStatus()).product).toEqual({
          title: expect.stringMatching(/\S/),
          localizedPrice: expect.stringMatching(/\p{Nd}/u),
          period: expect.toBeOneOf(["week", "month", "year"]),
        });
      });

      it("restores no subscription", async () => {
        expect((await billing.restore()).subscription).toBeNull();
      });

      it("resolves a dismissed checkout as cancelled", async () => {
        expect(await runCheckout("cancelled")).toEqual({ outcome: "cancelled" });
      });

      it("resolves a declined payment as failed", async () => {
        expect(await runCheckout("failed")).toEqual({ outcome: "failed", reason: "payment_declined" });
      });

      it.each(["cancelled", "failed"] as const)("keeps an empty status after a %s checkout", async outcome => {
        await runCheckout(outcome);

        expect(await billing.getStatus()).toMatchObject({ subscription: null, hasPendingPurchase: false });
      });

      it.each(["", "premium", '{"premium":true}'])("verifies the malformed receipt %j as null", async receipt => {
        expect(await harness.verifier.verifyReceipt(receipt)).toBeNull();
      });

      it("returns a verifiable receipt that holds the purchaser's id", async () => {
        const result = await runCheckout("completed");

        expect.assert(result.outcome === "completed");
        expect(await harness.verifier.verifyReceipt(result.receipt)).toMatchObject({ purchaserId: userId });
      });
    });

    describe("with a pending purchase", () => {
      beforeEach(async () => {
        await runCheckout("pending");
      });

      it("reports it after a relaunch, with no subscription", async () => {
        const status = await harness.createBilling().getStatus();

        expect(status).toMatchObject({ subscription: null, hasPendingPurchase: true });
      });

      it("resolves a second purchase as pending", async () => {
        expect(await billing.purchase(userId)).toEqual({ outcome: "pending" });
      });

      it("starts the subscription on approval", async () => {
        await harness.approvePendingPurchase();

        const status = await billing.getStatus();
        expect(status).toMatchObject({ subscription: { state: "renewing" }, hasPendingPurchase: false });
      });

      it("accepts a new purchase after a decline", async () => {
        await harness.declinePendingPurchase();

        expect(await runCheckout("completed")).toMatchObject({ outcome: "completed" });
      });
    });

    describe("with a subscription", () => {
      const SUBSCRIPTION_CHANGES = ["renewSubscription", "expireSubscription", "refundSubscription"] as const;

      beforeEach(async () => {
        await runCheckout("completed");
      });

      it("verifies it as unexpired and not refunded", async () => {
        const purchase = await verifyCurrentReceipt();

        expect(purchase.expiresAt.getTime()).toBeGreaterThan(Date.now());
        expect(purchase.isRefunded).toBe(false);
      });

      it("reports it after a relaunch", async () => {
        billing = harness.createBilling();

        expect((await getSubscription()).state).toBe("renewing");
      });

      it("fails a second purchase as already_subscribed", async () => {
        expect(await billing.purchase(randomUUID())).toEqual({ outcome: "failed", reason: "already_subscribed" });
      });

      it("restores the same purchase after a reinstall", async () => {
        const { purchaseId } = await verifyCurrentReceipt();
        await harness.simulateReinstall();
        billing = harness.createBilling();

        await billing.restore();

        expect(await verifyCurrentReceipt()).toMatchObject({ purchaseId });
      });

      it("verifies a receipt with one altered character as null", async () => {
        const { receipt } = await getSubscription();
        const index = Math.floor(receipt.length / 2);
        const replacement = receipt[index] === "0" ? "1" : "0";

        const alteredReceipt = receipt.slice(0, index) + replacement + receipt.slice(index + 1);

        expect(await harness.verifier.verifyReceipt(alteredReceipt)).toBeNull();
      });

      it.each(SUBSCRIPTION_CHANGES)("keeps purchaseId after %s", async change => {
        const { purchaseId } = await verifyCurrentReceipt();

        await harness[change]();

        expect(await verifyCurrentReceipt()).toMatchObject({ purchaseId });
      });

      it.each(SUBSCRIPTION_CHANGES)("increases issuedAt after %s", async change => {
        const { issuedAt } = await verifyCurrentReceipt();

        await harness[change]();

        expect((await verifyCurrentReceipt()).issuedAt.getTime()).toBeGreaterThan(issuedAt.getTime());
      });

      it("extends expiresAt on renewal", async () => {
        const { expiresAt } = await verifyCurrentReceipt();

        await harness.renewSubscription();

        expect((await verifyCurrentReceipt()).expiresAt.getTime()).toBeGreaterThan(expiresAt.getTime());
      });

      it("keeps expiresAt when renewal stops", async () => {
        const { expiresAt } = await verifyCurrentReceipt();

        await harness.stopRenewal();

        expect(await verifyCurrentReceipt()).toMatchObject({ expiresAt });
      });

      it("verifies an expired subscription with a past expiresAt", async () => {
        await harness.expireSubscription();

        expect((await verifyCurrentReceipt()).expiresAt.getTime()).toBeLessThanOrEqual(Date.now());
      });

      it("verifies a refunded subscription with isRefunded", async () => {
        await harness.refundSubscription();

        expect(await verifyCurrentReceipt()).toMatchObject({ isRefunded: true });
      });

      it.each([
        ["not_renewing", "stopRenewal"],
        ["expired", "expireSubscription"],
        ["refunded", "refundSubscription"],
      ] as const)("reports the state %s after %s", async (expectedState, change) => {
        await harness[change]();

        expect((await getSubscription()).state).toBe(expectedState);
      });

      it("records the new purchaser on resubscription", async () => {
        const otherUserId = randomUUID();
        await harness.expireSubscription();

        await runCheckout("completed", otherUserId);

        expect(await verifyCurrentReceipt()).toMatchObject({ purchaserId: otherUserId });
      });
    });
  });
}
