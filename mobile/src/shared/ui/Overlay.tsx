import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, spacing } from "../theme";

interface OverlayProps extends PropsWithChildren {
  isVisible: boolean;
  alignment: "center" | "flex-end";
  onClose: () => void;
}

/** A modal scrim that closes on a tap outside, Android's back button and VoiceOver's escape gesture. */
export function Overlay({ isVisible, alignment, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { justifyContent: alignment, paddingTop: insets.top + spacing.lg }]}
      >
        <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
