import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { navigateBack, useHardwareBack } from "../navigation";
import { spacing } from "../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

// The header does not scroll, so unbounded text scaling would leave no room for the content.
const MAX_FONT_SCALE = 1.5;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  navigation?: "back" | "close";
  /** Replaces navigation to the previous route, also for Android's back button. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, navigation, onBack, actions }: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  useHardwareBack(onBack);
  if (!title && !navigation) return null;
  return (
    <View style={[styles.header, navigation && styles.compactHeader]}>
      {navigation && (
        <IconButton
          icon={navigation === "back" ? "chevron-back" : "close"}
          label={t(`actions.${navigation}`)}
          onPress={onBack ?? navigateBack}
        />
      )}
      <View style={styles.titles}>
        {title !== undefined && (
          <Text role="heading" variant={navigation ? "heading" : "display"} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  compactHeader: { gap: spacing.xs, paddingStart: spacing.xs, paddingTop: spacing.sm },
});
