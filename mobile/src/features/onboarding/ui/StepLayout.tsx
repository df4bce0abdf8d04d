import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAnnouncement } from "@/shared/accessibility";
import { useHardwareBack } from "@/shared/navigation";
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from "@/shared/theme";
import { IconButton, Screen, Text } from "@/shared/ui";

export interface StepProps {
  progress: { stepIndex: number; stepCount: number; onBack: () => void };
  onComplete: () => void;
}

interface StepLayoutProps extends PropsWithChildren, Pick<StepProps, "progress"> {
  title: string;
  message: string;
  illustration?: ReactElement;
  footer: ReactNode;
}

export function StepLayout({
  progress,
  title,
  message,
  illustration,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation(["onboarding", "common"]);
  const styles = useStyles();
  const { stepIndex, stepCount, onBack } = progress;
  const canGoBack = stepIndex > 0;
  useAnnouncement(title);
  useHardwareBack(canGoBack ? onBack : undefined);

  return (
    <Screen footer={footer}>
      <View style={styles.header}>
        <View style={styles.backButton}>
          {canGoBack && <IconButton icon="chevron-back" label={t("common:actions.back")} onPress={onBack} />}
        </View>
        <View
          accessible
          role="progressbar"
          aria-label={t("progress", { step: stepIndex + 1, stepCount })}
          style={styles.segments}
        >
          {Array.from({ length: stepCount }, (_, index) => (
            <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
          ))}
        </View>
      </View>
      {illustration && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { minHeight: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  backButton: { position: "absolute", start: -spacing.md },
  segments: { flexDirection: "row", gap: spacing.xs },
  segment: { width: spacing.xxl, height: spacing.xs, borderRadius: radius.full, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.brand },
  illustration: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  texts: { gap: spacing.sm },
}));
