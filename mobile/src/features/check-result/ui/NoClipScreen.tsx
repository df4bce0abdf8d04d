import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDay } from "@/entities/day";
import { useDish } from "@/entities/dish";
import { findMeal, usePlan, type MealKey } from "@/entities/meal";
import { navigateBack } from "@/shared/navigation";
import { Button, EmptyState, QueryFallback, Screen } from "@/shared/ui";
import { OpenCaptureButton } from "./OpenCaptureButton";

/** Follows a change of dish or a discarded clip, from where the camera is one tap away. */
export function NoClipScreen(mealKey: MealKey): ReactElement {
  const { t } = useTranslation("checkResult");
  const { meals, query } = usePlan();
  const meal = findMeal(meals, mealKey);
  const dish = useDish(meal?.dishId);
  const { isOpen } = useDay(mealKey.date);

  if (!meal && !query.data) {
    return (
      <Screen navigation="close">
        <QueryFallback query={query} />
      </Screen>
    );
  }

  if (dish && isOpen) {
    return (
      <Screen navigation="close" footer={<OpenCaptureButton mealKey={mealKey} label={t("actions.record")} />}>
        <EmptyState icon="videocam-outline" title={dish.name} message={t("noClip.planned")} />
      </Screen>
    );
  }

  return (
    <Screen navigation="close" footer={<Button label={t("actions.leave")} onPress={navigateBack} />}>
      <EmptyState icon="videocam-outline" tone="neutral" title={t("noClip.title")} />
    </Screen>
  );
}
