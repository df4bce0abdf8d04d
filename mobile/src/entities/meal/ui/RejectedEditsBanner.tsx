import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getProblemMessage } from "@/shared/api";
import { formatLocalDate } from "@/shared/i18n";
import { Banner } from "@/shared/ui";
import { dismissRejectedEdits, usePlanEditStore } from "../model/planEditStore";

export function RejectedEditsBanner(): ReactElement | null {
  const { t } = useTranslation(["plan", "common"]);
  const rejectedEdits = usePlanEditStore(state => state.rejectedEdits);
  if (rejectedEdits.length === 0) return null;

  const lines = rejectedEdits.map(({ date, slot, problemCode }) =>
    t("rejected.line", {
      slot: t(`common:slots.${slot}`),
      date: formatLocalDate(date, "medium"),
      reason: getProblemMessage(problemCode),
    }),
  );
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={t("rejected.title", { count: rejectedEdits.length })}
      message={lines.join("\n")}
      action={{ label: t("rejected.dismiss"), onPress: dismissRejectedEdits }}
    />
  );
}
