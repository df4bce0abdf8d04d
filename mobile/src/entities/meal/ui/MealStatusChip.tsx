import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Tone } from "@/shared/theme";
import { Chip, type IconName } from "@/shared/ui";
import type { DisplayedMealStatus } from "../model/displayedStatus";

export const MEAL_STATUS_STYLES: Record<DisplayedMealStatus, { icon: IconName; tone: Tone }> = {
  planned: { icon: "calendar-clear-outline", tone: "neutral" },
  waiting: { icon: "cloud-offline-outline", tone: "warning" },
  uploading: { icon: "cloud-upload-outline", tone: "info" },
  checking: { icon: "scan-outline", tone: "info" },
  done: { icon: "checkmark-circle", tone: "success" },
  failed: { icon: "alert-circle-outline", tone: "danger" },
  under_review: { icon: "eye-outline", tone: "info" },
};

export function MealStatusChip({ status }: { status: DisplayedMealStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`mealStatus.${status}`)} {...MEAL_STATUS_STYLES[status]} />;
}
