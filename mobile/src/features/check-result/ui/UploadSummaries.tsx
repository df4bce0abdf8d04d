import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bar as ProgressBar } from "react-native-progress";
import { useUploadActivity, type MealClip } from "@/entities/clip";
import { useDay, useDeadlineText } from "@/entities/day";
import { getProblemMessage } from "@/shared/api";
import { useIsOnline } from "@/shared/device";
import { useTheme } from "@/shared/theme";
import { Banner } from "@/shared/ui";
import { SummaryText } from "./SummaryText";

interface UploadSummaryProps {
  clip: MealClip;
}

export function UploadingSummary({ clip }: UploadSummaryProps): ReactElement {
  const { t } = useTranslation("checkResult");
  const { colors } = useTheme();
  const { progress } = useUploadActivity(clip.id);
  return (
    <>
      <SummaryText title={t("uploading.title")} message={t("uploading.message")} />
      <View
        accessible
        role="progressbar"
        aria-label={t("uploading.progress")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        style={styles.progress}
      >
        <ProgressBar
          progress={progress}
          width={200}
          borderWidth={0}
          color={colors.secondary}
          unfilledColor={colors.border}
        />
      </View>
    </>
  );
}

export function WaitingSummary({ clip }: UploadSummaryProps): ReactElement {
  const { t } = useTranslation("checkResult");
  const isOnline = useIsOnline();
  const { isOpen } = useDay(clip.date);
  const time = useDeadlineText(clip.date);

  function getDeadlineMessage(): string {
    if (!isOpen) return t("waiting.closed");
    return time ? t("waiting.deadline", { time }) : t("waiting.unknownDeadline");
  }

  return (
    <>
      <SummaryText title={t("waiting.title")} message={t(isOnline ? "waiting.unreachable" : "waiting.offline")} />
      <Banner tone="warning" icon="time-outline" message={getDeadlineMessage()} />
    </>
  );
}

export function RejectedSummary({ clip: { errorCode } }: UploadSummaryProps): ReactElement {
  const { t } = useTranslation("checkResult");
  const clipMessages: Record<string, string> = t("rejected.reasons", { returnObjects: true });
  const message = (errorCode && clipMessages[errorCode]) ?? getProblemMessage(errorCode);
  return <SummaryText title={t("rejected.title")} message={message} />;
}

const styles = StyleSheet.create({
  progress: { alignSelf: "center" },
});
