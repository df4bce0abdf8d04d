import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { navigateBack } from "@/shared/navigation";
import { spacing, useTheme } from "@/shared/theme";
import { Button, Text } from "@/shared/ui";
import type { Paywall } from "../model/usePaywall";
import type { PaywallSource } from "../model/usePaywallSource";
import { OfferActions } from "./OfferActions";
import { StatusBanner } from "./StatusBanner";

const STATE_BANNERS = {
  unavailable: { tone: "neutral", icon: "storefront-outline" },
  offline: { tone: "neutral", icon: "cloud-offline-outline" },
  pending: { tone: "info", icon: "hourglass-outline" },
  store_error: { tone: "warning", icon: "alert-circle-outline" },
  confirmation_delayed: { tone: "info", icon: "shield-checkmark-outline" },
  receipt_rejected: { tone: "warning", icon: "alert-circle-outline" },
} as const;

interface PaywallFooterProps {
  paywall: Paywall;
  source: PaywallSource;
}

export function PaywallFooter({ paywall, source }: PaywallFooterProps): ReactElement {
  const { t } = useTranslation(["premium", "common"]);
  const { colors } = useTheme();
  const { state } = paywall;

  switch (state.name) {
    case "offer":
      return (
        <OfferActions
          product={state.product}
          notice={state.notice}
          runningAction={paywall.runningAction}
          onAction={paywall.runStoreAction}
        />
      );
    case "success":
    case "active":
      return <Button label={t(`subscriber.return.${source}`)} onPress={navigateBack} />;
    case "loading":
    case "confirming":
      return (
        <View style={styles.progress}>
          <ActivityIndicator color={colors.primary} aria-hidden />
          <Text color="muted">{t(`states.${state.name}`)}</Text>
        </View>
      );
    case "unavailable":
    case "offline":
    case "pending":
      return <PaywallStateBanner stateName={state.name} />;
    case "store_error":
    case "confirmation_delayed":
    case "receipt_rejected":
      return (
        <>
          <PaywallStateBanner stateName={state.name} />
          <Button label={t("common:actions.retry")} isLoading={paywall.isRefetching} onPress={paywall.refetchBilling} />
        </>
      );
  }
}

function PaywallStateBanner({ stateName }: { stateName: keyof typeof STATE_BANNERS }): ReactElement {
  const { t } = useTranslation("premium");
  const { tone, icon } = STATE_BANNERS[stateName];
  return (
    <StatusBanner
      tone={tone}
      icon={icon}
      title={t(`states.${stateName}.title`)}
      message={t(`states.${stateName}.message`)}
    />
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xxl },
});
