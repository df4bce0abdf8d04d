import { useState, type PropsWithChildren, type ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { cameraColors, radius, spacing } from "@/shared/theme";
import { BottomSheet, Text } from "@/shared/ui";
import { TestStoreControls, type TestStore } from "../billing";
import type { DevServer } from "./devServer";
import { PanelSection } from "./PanelSection";
import { ServerControls } from "./ServerControls";

interface DevPanelProps extends PropsWithChildren {
  devServer: DevServer;
  testStore: TestStore;
}

export function DevPanel({ devServer, testStore, children }: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openPanel(): void {
    setIsOpen(true);
    void devServer.sendRequest("GET", "/dev/state");
  }

  return (
    <>
      <Pressable role="button" aria-label="Dev panel" hitSlop={spacing.sm} style={styles.handle} onPress={openPanel}>
        <Text variant="caption" style={styles.handleLabel}>
          {"D\nE\nV"}
        </Text>
      </Pressable>
      <BottomSheet isVisible={isOpen} title="Dev panel" onClose={() => setIsOpen(false)}>
        {children}
        <ServerControls devServer={devServer} />
        <PanelSection title="Test store">
          <TestStoreControls testStore={testStore} />
        </PanelSection>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: "40%",
    right: 0,
    width: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: cameraColors.control,
  },
  handleLabel: { color: cameraColors.foreground, textAlign: "center" },
});
