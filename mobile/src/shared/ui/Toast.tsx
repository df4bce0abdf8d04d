import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { createThemedStyles, radius, spacing, type Tone } from "../theme";
import { Banner } from "./Banner";

const TOAST_DURATION_MS = 5000;

const useToastStore = create<{ toast?: { message: string; tone: Tone } }>(() => ({}));

export function showToast(message: string, tone: Tone = "info"): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: undefined }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      {toast && (
        <Animated.View role="alert" entering={FadeInUp} exiting={FadeOutUp} style={styles.toast}>
          <Banner {...toast} icon={toast.tone === "success" ? "checkmark-circle-outline" : undefined} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: "absolute", start: spacing.lg, end: spacing.lg, pointerEvents: "none" },
  toast: { borderRadius: radius.md, boxShadow: `0 6px 20px -6px ${colors.scrim}` },
}));
