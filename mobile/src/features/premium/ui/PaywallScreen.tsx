import {
  FREE_DAILY_COACH_MESSAGES,
  FREE_NUTRITION_HISTORY_DAYS,
  PREMIUM_NUTRITION_HISTORY_DAYS,
} from "@triplate/contract";
import { format } from "date-fns/format";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from "react-native";
import { createThemedStyles, spacing } from "@/shared/theme";
import { Screen } from "@/shared/ui";
import { usePaywall } from "../model/usePaywall";
import { usePaywallSource } from "../model/usePaywallSource";
import { BenefitTable } from "./BenefitTable";
import { PaywallFooter } from "./PaywallFooter";
import { PaywallHeader } from "./PaywallHeader";
import { SubscriptionTerms } from "./SubscriptionTerms";

// With larger text, a pinned footer would leave no room for the scrolling content.
const MAX_PINNED_FOOTER_FONT_SCALE = 1.3;

const TIER_LIMITS = {
  freeMessageCount: FREE_DAILY_COACH_MESSAGES,
  freeDayCount: FREE_NUTRITION_HISTORY_DAYS,
  premiumDayCount: PREMIUM_NUTRITION_HISTORY_DAYS,
};

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation("premium");
  const styles = useStyles();
  const source = usePaywallSource();
  const paywall = usePaywall();
  const { state } = paywall;
  const isFooterPinned = useWindowDimensions().fontScale <= MAX_PINNED_FOOTER_FONT_SCALE;
  const footer = <PaywallFooter paywall={paywall} source={source} />;

  useEffect(() => {
    if (state.name !== "success") return;
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(t("subscriber.success"));
  }, [state.name, t]);

  return (
    <Screen
      title={t("title")}
      navigation="close"
      footer={isFooterPinned && <View style={styles.pinnedFooter}>{footer}</View>}
    >
      {state.name === "success" || state.name === "active" ? (
        <PaywallHeader
          isPremium
          title={t(`subscriber.${state.name}`)}
          message={t(`subscriber.renewal.${state.renewal}`, { date: format(state.premiumUntil, "MMMM d, yyyy") })}
        />
      ) : (
        <PaywallHeader
          isPremium={false}
          title={t(`intro.${source}.title`)}
          message={t(`intro.${source}.message`, TIER_LIMITS)}
        />
      )}
      <BenefitTable />
      {!isFooterPinned && footer}
      <SubscriptionTerms state={state} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margins cancel Screen's footer padding, so the divider lies on the edge of the scrolling content.
  pinnedFooter: {
    gap: spacing.sm,
    marginTop: -spacing.md,
    marginHorizontal: -spacing.lg,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
