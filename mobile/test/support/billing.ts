import { createLocalBilling } from "../../../dev/billing/localBilling";
import { TestStore } from "../../../dev/billing/testStore";
import { createMemoryStorage } from "../../../test/billing/memoryStorage";
import { flushUpdates, pressButton } from "./interactions";

export function createTestBilling() {
  const testStore = new TestStore(createMemoryStorage());
  return { testStore, billing: createLocalBilling(testStore) };
}

/** Presses Buy on the paywall and ends the store's checkout with `outcome`. */
export async function runCheckout(testStore, outcome) {
  await pressButton("Buy Premium");
  testStore.closeCheckout(outcome);
  await flushUpdates();
}
