import { isReviewWindowOpen } from "@triplate/contract";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { discardClip, resetUploadRetries } from "@/entities/clip";
import { useCalendar } from "@/entities/day";
import { useMeal } from "@/entities/meal";
import { useIsOnline } from "@/shared/device";
import { navigateBack } from "@/shared/navigation";
import { useServices } from "@/shared/services";
import { Button, ConfirmDialog } from "@/shared/ui";
import type { LocalResult, MealResult, ServerResult } from "../model/useMealResult";
import { OpenCaptureButton } from "./OpenCaptureButton";
import { ReviewRequestButton } from "./ReviewRequestButton";

export function ResultActions({ result }: { result: MealResult }): ReactElement {
  const { t } = useTranslation(["checkResult", "common"]);
  switch (result.status) {
    case "uploading":
    case "checking":
      return <Button label={t("actions.leave")} variant="ghost" onPress={navigateBack} />;
    case "waiting":
      return <WaitingActions result={result} />;
    case "rejected":
      return <RejectedActions result={result} />;
    case "failed":
      return <FailedActions result={result} />;
    case "under_review":
      return <Button label={t("actions.dismiss")} onPress={navigateBack} />;
    case "done":
      return <Button label={t("common:actions.done")} onPress={navigateBack} />;
  }
}

function WaitingActions({ result: { clip } }: { result: LocalResult }): ReactElement {
  const { t } = useTranslation(["checkResult", "common"]);
  const { clipFiles } = useServices();
  const isOnline = useIsOnline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      {isOnline ? (
        <Button label={t("common:actions.retry")} onPress={() => resetUploadRetries(clip.id)} />
      ) : (
        <Button label={t("actions.dismiss")} onPress={navigateBack} />
      )}
      <Button label={t("actions.discard")} variant="ghost" onPress={() => setIsConfirmingDiscard(true)} />
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={t("discard.title")}
        message={t("discard.message")}
        confirmLabel={t("discard.confirm")}
        onConfirm={() => discardClip(clipFiles, clip.id)}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

function RejectedActions({ result }: { result: LocalResult }): ReactElement {
  const { t } = useTranslation("checkResult");
  const { clipFiles } = useServices();
  const meal = useMeal(result.date, result.slot);

  // With an earlier clip on the server the screen stays open, because that clip may still be sent for review.
  function dismissRejection(): void {
    if (!meal?.latestClip) navigateBack();
    void discardClip(clipFiles, result.clip.id);
  }

  return (
    <>
      {result.canRecord && <OpenCaptureButton mealKey={result} label={t("actions.recordAgain")} />}
      <Button
        label={t("actions.dismiss")}
        variant={result.canRecord ? "ghost" : "primary"}
        onPress={dismissRejection}
      />
    </>
  );
}

function FailedActions({ result }: { result: ServerResult }): ReactElement {
  const { t } = useTranslation("checkResult");
  const { today } = useCalendar();
  const { date, slot, clip, canRecord } = result;
  const canRequestReview = clip.review === null && isReviewWindowOpen(date, today);
  return (
    <>
      {canRecord && <OpenCaptureButton mealKey={result} label={t("actions.recordAgain")} />}
      {canRequestReview && <ReviewRequestButton result={result} />}
      {canRecord ? (
        <Button
          label={t("actions.changeDish")}
          variant="ghost"
          onPress={() => router.push({ pathname: "/catalog", params: { date, slot } })}
        />
      ) : (
        <Button label={t("actions.leave")} variant="ghost" onPress={navigateBack} />
      )}
    </>
  );
}
