import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Disclaimers, usePremiumStatus, useSettingsQuery } from "@/entities/user";
import { spacing } from "@/shared/theme";
import { LegalLinks, ListRow, ListSection, OfflineBanner, QueryFallback, Screen, Text } from "@/shared/ui";
import { AccountSection } from "./AccountSection";
import { ScheduleSections } from "./ScheduleSections";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const settingsQuery = useSettingsQuery();
  const { isPremium } = usePremiumStatus();
  return (
    <Screen title={t("title")} navigation="back" onRefresh={settingsQuery.refetch}>
      <OfflineBanner message={t("offline")} />
      <ListSection>
        <ListRow
          icon="sparkles-outline"
          title={t("subscription.title")}
          value={isPremium ? t("subscription.premium") : t("subscription.free")}
          onPress={() => router.navigate("/paywall?source=settings")}
        />
      </ListSection>
      {settingsQuery.data ? (
        <ScheduleSections savedSettings={settingsQuery.data} />
      ) : (
        <QueryFallback query={settingsQuery} />
      )}
      <AccountSection />
      <View style={styles.disclaimers}>
        <Text role="heading" variant="label" color="muted" style={styles.disclaimersTitle}>
          {t("disclaimers")}
        </Text>
        <Disclaimers />
      </View>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimers: { gap: spacing.sm },
  disclaimersTitle: { paddingHorizontal: spacing.xs },
});
