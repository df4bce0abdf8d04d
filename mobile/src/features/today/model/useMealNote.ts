import { useTranslation } from "react-i18next";
import { useUploadStatus } from "@/entities/clip";
import { useDeadlineText } from "@/entities/day";
import type { Meal } from "@/entities/meal";

/** The explanation shown under a meal whose status needs one. */
export function useMealNote({ date, slot, status, latestClip }: Meal): string | undefined {
  const { t } = useTranslation("today");
  const uploadStatus = useUploadStatus(date, slot);
  const deadline = useDeadlineText(date);

  if (uploadStatus === "uploading") return undefined;
  if (uploadStatus === "waiting") return t("meal.waiting", { time: deadline });
  if (uploadStatus === "rejected") return t("meal.rejected");
  if (status === "under_review") return t("meal.underReview");
  if (status !== "failed") return undefined;
  const review = latestClip?.review;
  return review?.state === "rejected" ? t("meal.reviewRejected", { reason: review.reason }) : t("meal.failed");
}
