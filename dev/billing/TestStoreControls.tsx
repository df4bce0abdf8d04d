import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { isSubscriptionActive } from "@/shared/billing";
import { spacing } from "@/shared/theme";
import { Button, Text } from "@/shared/ui";
import { simulateReturnToForeground } from "../panel/simulateForeground";
import type { LocalSubscription } from "./localReceipt";
import type { TestStore } from "./testStore";

function formatSubscription(subscription: LocalSubscription | null): string {
  if (!subscription) return "No subscription";
  return `State: ${subscription.state}. Period ends: ${new Date(subscription.expiresAtMs).toDateString()}.`;
}

export function TestStoreControls({ testStore }: { testStore: TestStore }): ReactElement {
  const { pendingPurchaserId, isSyncedToDevice } = useStore(testStore.stateStore);
  const subscription = testStore.getSubscription();
  const isPending = pendingPurchaserId !== null;
  const isActive = isSubscriptionActive(subscription);
  const controls = [
    { label: "Approve pending", method: "approvePendingPurchase", isEnabled: isPending },
    { label: "Decline pending", method: "declinePendingPurchase", isEnabled: isPending },
    { label: "Renew", method: "renewSubscription", isEnabled: subscription !== null },
    { label: "Stop renewal", method: "stopRenewal", isEnabled: subscription?.state === "renewing" },
    { label: "Expire", method: "expireSubscription", isEnabled: isActive },
    { label: "Refund", method: "refundSubscription", isEnabled: isActive },
    { label: "Simulate reinstall", method: "simulateReinstall", isEnabled: isActive && isSyncedToDevice },
  ] as const;

  return (
    <View style={styles.container}>
      <Text color="muted">{isPending ? "A payment is pending" : formatSubscription(subscription)}</Text>
      <View style={styles.buttons}>
        {controls.map(({ label, method, isEnabled }) => (
          <Button
            key={method}
            label={label}
            variant="secondary"
            disabled={!isEnabled}
            onPress={() => {
              testStore[method]();
              simulateReturnToForeground();
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
