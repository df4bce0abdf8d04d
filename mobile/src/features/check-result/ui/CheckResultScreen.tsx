import { useQueryClient } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDish } from "@/entities/dish";
import type { MealKey } from "@/entities/meal";
import { invalidateProgressQueries } from "@/shared/api";
import { formatLocalDate } from "@/shared/i18n";
import { useMealSlotParams } from "@/shared/navigation";
import { Banner, Screen } from "@/shared/ui";
import { useMealResult } from "../model/useMealResult";
import { useVerdictHaptics } from "../model/useVerdictHaptics";
import { NoClipScreen } from "./NoClipScreen";
import { ResultActions } from "./ResultActions";
import { ResultPlate } from "./ResultPlate";
import { ResultSummary } from "./ResultSummary";

export function CheckResultScreen(): ReactElement {
  const params = useMealSlotParams();
  return params ? <SlotResultScreen {...params} /> : <Redirect href="/" />;
}

function SlotResultScreen({ date, slot }: MealKey): ReactElement {
  const { t } = useTranslation(["checkResult", "common"]);
  const queryClient = useQueryClient();
  const result = useMealResult({ date, slot });
  const dish = useDish(result?.dishId);
  useVerdictHaptics(result?.status);

  if (!result) return <NoClipScreen date={date} slot={slot} />;

  return (
    <Screen
      navigation="close"
      title={dish?.name}
      subtitle={t("subtitle", { slot: t(`common:slots.${slot}`), date: formatLocalDate(date, "medium") })}
      footer={<ResultActions result={result} />}
      onRefresh={() => invalidateProgressQueries(queryClient)}
    >
      <Banner icon="scan-outline" message={t("automatedLabel")} />
      <ResultPlate result={result} />
      <ResultSummary result={result} />
    </Screen>
  );
}
