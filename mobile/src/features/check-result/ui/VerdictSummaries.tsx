import { isReviewWindowOpen, type LatestClip, type LocalDate } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCalendar, useStreakQuery } from "@/entities/day";
import { formatLocalDate } from "@/shared/i18n";
import { createThemedStyles, radius, spacing } from "@/shared/theme";
import { Banner, Icon, Text } from "@/shared/ui";
import { useCheckPolling } from "../model/useCheckPolling";
import { isDayHeld, type ServerResult } from "../model/useMealResult";
import { SummaryText } from "./SummaryText";

interface VerdictSummaryProps {
  result: ServerResult;
}

export function CheckingSummary({ result }: VerdictSummaryProps): ReactElement {
  const { t } = useTranslation("checkResult");
  const { hasTimedOut } = useCheckPolling(result.clip.id);
  if (hasTimedOut) return <SummaryText title={t("checking.slowTitle")} message={t("checking.slowMessage")} />;
  return <SummaryText title={t("checking.title")} message={t("checking.message")} />;
}

export function DoneSummary({ result }: VerdictSummaryProps): ReactElement {
  const { t } = useTranslation(["checkResult", "common"]);
  const { check, review } = result.clip;
  return (
    <>
      {isDayHeld(result) ? (
        <>
          <SummaryText title={t("done.heldTitle")} message={t("done.heldMessage")} />
          <StreakBadge heldDate={result.date} />
        </>
      ) : (
        <SummaryText
          title={t("done.title", { slot: t(`common:slots.${result.slot}`) })}
          message={t("done.progress", { count: result.doneSlots.filter(Boolean).length })}
        />
      )}
      {review ? <ReviewDecision review={review} /> : <Footnote text={check?.reason} />}
    </>
  );
}

export function FailedSummary({ result }: VerdictSummaryProps): ReactElement {
  const { t } = useTranslation("checkResult");
  const { today } = useCalendar();
  const { check, review } = result.clip;
  const closedMessage = t(isReviewWindowOpen(result.date, today) ? "failed.closed" : "failed.reviewWindowClosed");
  return (
    <>
      <SummaryText title={t("failed.title")} message={review ? undefined : check?.reason} />
      {review && <ReviewDecision review={review} />}
      {!review && !result.canRecord && <Footnote text={closedMessage} />}
    </>
  );
}

export function UnderReviewSummary({ result }: VerdictSummaryProps): ReactElement {
  const { t } = useTranslation("checkResult");
  const date = formatLocalDate(result.date, "weekday");
  return <SummaryText title={t("underReview.title")} message={t("underReview.message", { date })} />;
}

function ReviewDecision({ review }: { review: NonNullable<LatestClip["review"]> }): ReactElement {
  const { t } = useTranslation("checkResult");
  const isApproved = review.state === "approved";
  return (
    <Banner
      icon="person-outline"
      tone={isApproved ? "success" : "neutral"}
      title={t(isApproved ? "decision.approved" : "decision.rejected")}
      message={review.reason ?? t("decision.noReason")}
    />
  );
}

function StreakBadge({ heldDate }: { heldDate: LocalDate }): ReactElement | null {
  const { t } = useTranslation("checkResult");
  const styles = useStyles();
  const { data: streak } = useStreakQuery();
  // The cached streak does not include `heldDate` until it has been refetched.
  if (!streak?.lastHeldDate || streak.lastHeldDate < heldDate || streak.current === 0) return null;
  return (
    <View style={styles.streak}>
      <Icon name="flame" size={24} color="accent" />
      <Text variant="heading" color="accent">
        {t("done.streak", { count: streak.current })}
      </Text>
    </View>
  );
}

function Footnote({ text }: { text: string | undefined }): ReactElement {
  return (
    <Text variant="caption" color="muted" align="center">
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  streak: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.tones.accent.background,
  },
}));
