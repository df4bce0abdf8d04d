import {
  FREE_DAILY_COACH_MESSAGES,
  FREE_NUTRITION_HISTORY_DAYS,
  PREMIUM_NUTRITION_HISTORY_DAYS,
} from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles, spacing } from "@/shared/theme";
import { Card, Text } from "@/shared/ui";

export function BenefitTable(): ReactElement {
  const { t } = useTranslation("premium");
  const styles = useStyles();
  return (
    <Card style={styles.table}>
      <View style={styles.row} aria-hidden>
        <View style={styles.titleCell} />
        <View style={styles.valueCell}>
          <Text variant="label" color="muted">
            {t("benefits.free")}
          </Text>
        </View>
        <View style={[styles.valueCell, styles.premiumCell]}>
          <Text variant="label" color="accent">
            {t("benefits.premium")}
          </Text>
        </View>
      </View>
      <BenefitRow
        title={t("benefits.coach")}
        freeValue={t("benefits.messagesPerDay", { messageCount: FREE_DAILY_COACH_MESSAGES })}
        premiumValue={t("benefits.unlimited")}
      />
      <BenefitRow
        title={t("benefits.nutrition")}
        freeValue={t("benefits.days", { dayCount: FREE_NUTRITION_HISTORY_DAYS })}
        premiumValue={t("benefits.days", { dayCount: PREMIUM_NUTRITION_HISTORY_DAYS })}
      />
    </Card>
  );
}

interface BenefitRowProps {
  title: string;
  freeValue: string;
  premiumValue: string;
}

function BenefitRow({ title, freeValue, premiumValue }: BenefitRowProps): ReactElement {
  const { t } = useTranslation("premium");
  const styles = useStyles();
  return (
    <View
      style={[styles.row, styles.benefitRow]}
      accessible
      aria-label={t("benefits.rowLabel", { title, freeValue, premiumValue })}
    >
      <View style={styles.titleCell}>
        <Text variant="bodyStrong">{title}</Text>
      </View>
      <View style={styles.valueCell}>
        <Text color="muted" align="center">
          {freeValue}
        </Text>
      </View>
      <View style={[styles.valueCell, styles.premiumCell]}>
        <Text variant="bodyStrong" color="accent" numberOfLines={1} adjustsFontSizeToFit>
          {premiumValue}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: { padding: 0, gap: 0, overflow: "hidden" },
  row: { flexDirection: "row" },
  benefitRow: { borderTopWidth: 1, borderTopColor: colors.border },
  titleCell: { flex: 1, justifyContent: "center", paddingLeft: spacing.lg, paddingVertical: spacing.sm },
  valueCell: { width: "26%", alignItems: "center", justifyContent: "center", paddingVertical: spacing.md },
  premiumCell: { width: "32%", backgroundColor: colors.tones.accent.background },
}));
