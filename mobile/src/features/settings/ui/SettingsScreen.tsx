import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Disclaimers, usePremiumStatus, useSettingsQuery } from "@/entities/user";
import { ListRow, ListSection, OfflineBanner, QueryFallback, Screen } from "@/shared/ui";
import { AccountSection } from "./AccountSection";
import { DataSection } from "./DataSection";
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
      <DataSection />
      <AccountSection />
      <Disclaimers />
    </Screen>
  );
}
