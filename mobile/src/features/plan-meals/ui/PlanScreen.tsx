import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RejectedEditsBanner, usePlan } from "@/entities/meal";
import { OfflineBanner, QueryFallback, Screen, Text } from "@/shared/ui";
import { usePlanDates } from "../model/usePlanDates";
import { PlanDay } from "./PlanDay";

export function PlanScreen(): ReactElement {
  const { t } = useTranslation(["plan", "common"]);
  const { meals, query } = usePlan();
  const dates = usePlanDates();

  return (
    <Screen isTab title={t("common:tabs.plan")} subtitle={t("subtitle")} onRefresh={query.refetch}>
      {query.data ? (
        <>
          <OfflineBanner message={t("offline")} />
          <RejectedEditsBanner />
          {dates.map(date => (
            <PlanDay key={date} date={date} meals={meals} />
          ))}
          <Text variant="caption" color="muted" align="center">
            {t("common:dishFootnote")}
          </Text>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
