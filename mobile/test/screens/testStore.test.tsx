import { act, render, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { createDeviceTestStore, createLocalBilling, TestStoreControls, TestStoreSheet } from "../../../dev/billing";
import { pressButton } from "../support";

let testStore;

beforeEach(() => {
  testStore = createDeviceTestStore({ getCurrentTime: () => new Date() });
});

describe("TestStoreSheet", () => {
  it.each([
    ["Pay", "completed"],
    ["Leave pending", "pending"],
    ["Decline", "failed"],
    ["Cancel", "cancelled"],
    ["Close", "cancelled"],
  ])("maps %s to the outcome %s", async (label, expectedOutcome) => {
    const result = createLocalBilling(testStore).purchase(randomUUID());
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <TestStoreSheet testStore={testStore} />
      </SafeAreaInsetsContext>,
    );

    await pressButton(label);

    expect((await result).outcome).toBe(expectedOutcome);
  });
});

describe("TestStoreControls", () => {
  it.each([
    ["Stop renewal", "not_renewing"],
    ["Expire", "expired"],
    ["Refund", "refunded"],
  ])("maps %s to the state %s", async (label, expectedState) => {
    render(<TestStoreControls testStore={testStore} />);
    act(() => void testStore.startSubscription(randomUUID()));

    await pressButton(label);

    expect(screen.getByText(new RegExp(`^State: ${expectedState}`))).toBeOnTheScreen();
  });
});
