import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDish } from "@/entities/dish";
import type { Meal } from "@/entities/meal";
import { useAnnouncement } from "@/shared/accessibility";
import { navigateBack } from "@/shared/navigation";
import { cameraColors, MIN_TOUCH_SIZE, radius, spacing } from "@/shared/theme";
import { IconButton, Text } from "@/shared/ui";

// The overlay does not scroll, so unbounded text scaling would cover the plate.
const MAX_FONT_SCALE = 1.5;

interface CaptureLayoutProps extends PropsWithChildren {
  meal: Meal;
  hint: string;
  headerAction?: ReactNode;
  controls: ReactNode;
}

/** Draws the header, the hint and the controls over `children`, which fill the screen. */
export function CaptureLayout({ meal, hint, headerAction, controls, children }: CaptureLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dish = useDish(meal.dishId);
  useAnnouncement(hint);

  return (
    <View style={styles.screen}>
      {children}
      <View style={[styles.header, { marginTop: insets.top }]}>
        <IconButton icon="close" variant="overlay" label={t("actions.close")} onPress={navigateBack} />
        <View style={[styles.label, styles.title]}>
          <Text
            role="heading"
            variant="bodyStrong"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {dish?.name ?? t(`slots.${meal.slot}`)}
          </Text>
        </View>
        <View style={styles.headerAction}>{headerAction}</View>
      </View>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <View style={styles.label}>
          <Text variant="label" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {hint}
          </Text>
        </View>
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "space-between", backgroundColor: cameraColors.background },
  header: { flexDirection: "row", justifyContent: "space-between", gap: spacing.sm, padding: spacing.lg },
  headerAction: { width: MIN_TOUCH_SIZE },
  label: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: cameraColors.control,
  },
  title: { flexShrink: 1, justifyContent: "center", borderRadius: MIN_TOUCH_SIZE / 2 },
  footer: { alignItems: "center", gap: spacing.md, padding: spacing.lg },
});
