import { canApplyEvent } from "@triplate/contract";
import { Redirect, router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUnsentClip } from "@/entities/clip";
import { useCalendar } from "@/entities/day";
import { findMeal, usePlan, type MealKey } from "@/entities/meal";
import { useMealSlotParams } from "@/shared/navigation";
import { DarkThemeScope } from "@/shared/theme";
import { EmptyState, QueryFallback, Screen } from "@/shared/ui";
import { CameraPermissionGate } from "./CameraPermissionGate";
import { CaptureFlow } from "./CaptureFlow";

export function CaptureScreen(): ReactElement {
  const params = useMealSlotParams();
  return params ? <CaptureGuard {...params} /> : <Redirect href="/" />;
}

/** Opens the camera only for a meal that can take a clip now. */
function CaptureGuard({ date, slot }: MealKey): ReactElement {
  const { t } = useTranslation("capture");
  const params = { date, slot };
  const { today, openDates } = useCalendar();
  const { meals, query } = usePlan();
  const meal = findMeal(meals, params);
  const hasQueuedClip = useUnsentClip(params)?.uploadState === "queued";

  // Submit queues a clip, so this is also what opens Check result afterwards.
  if (hasQueuedClip || (meal && !canApplyEvent(meal.status, "clip_submitted"))) {
    return <Redirect href={{ pathname: "/check-result", params }} />;
  }

  if (!openDates.includes(date)) {
    const reason = date > today ? "future" : "closed";
    return (
      <Screen navigation="close">
        <EmptyState
          icon="time-outline"
          title={t(`unavailable.${reason}.title`)}
          message={t(`unavailable.${reason}.message`)}
        />
      </Screen>
    );
  }

  if (!meal) {
    return (
      <Screen navigation="close">
        {query.data ? (
          <EmptyState
            icon="restaurant-outline"
            title={t("unavailable.unplanned.title")}
            message={t("unavailable.unplanned.message")}
            action={{
              label: t("unavailable.unplanned.action"),
              onPress: () => router.push({ pathname: "/catalog", params }),
            }}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  return (
    <DarkThemeScope>
      <StatusBar style="light" />
      <CameraPermissionGate>
        <CaptureFlow meal={meal} />
      </CameraPermissionGate>
    </DarkThemeScope>
  );
}
