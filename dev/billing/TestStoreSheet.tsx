import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { spacing } from "@/shared/theme";
import { Banner, BottomSheet, Button } from "@/shared/ui";
import { TEST_PRODUCT } from "./localBilling";
import type { TestStore } from "./testStore";

const CHECKOUT_BUTTONS = [
  { label: "Pay", outcome: "completed", variant: "primary" },
  { label: "Leave pending", outcome: "pending", variant: "secondary" },
  { label: "Decline", outcome: "failed", variant: "secondary" },
  { label: "Cancel", outcome: "cancelled", variant: "ghost" },
] as const;

export function TestStoreSheet({ testStore }: { testStore: TestStore }): ReactElement {
  const isOpen = useStore(testStore.stateStore, state => state.resolveCheckout !== null);

  return (
    <BottomSheet isVisible={isOpen} title="Test store" onClose={() => testStore.closeCheckout("cancelled")}>
      <Banner
        tone="warning"
        icon="flask-outline"
        title={`${TEST_PRODUCT.title}, ${TEST_PRODUCT.localizedPrice} a ${TEST_PRODUCT.period}`}
        message="This is a simulated purchase. No money moves."
      />
      <View style={styles.buttons}>
        {CHECKOUT_BUTTONS.map(({ label, outcome, variant }) => (
          <Button key={outcome} label={label} variant={variant} onPress={() => testStore.closeCheckout(outcome)} />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
