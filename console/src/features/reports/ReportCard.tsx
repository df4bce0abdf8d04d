import type { ReportQueueItem, ReportReason } from "@triplate/contract";
import type { ReactElement } from "react";
import { formatWaitingTime } from "../../shared/formatWaitingTime";
import { getErrorMessage } from "../../shared/problems";
import { useCloseReportMutation } from "./queries";

const REASON_LABELS: Record<ReportReason, string> = {
  harmful: "Harmful",
  wrong: "Wrong",
  offensive: "Offensive",
  other: "Other",
};

export function ReportCard({
  report,
  currentTimeMs,
}: {
  report: ReportQueueItem;
  currentTimeMs: number;
}): ReactElement {
  const closeMutation = useCloseReportMutation(report.id);

  return (
    <li className="card stack">
      <div className="report-header">
        <h2 className={report.reason === "harmful" ? "badge danger" : "badge"}>{REASON_LABELS[report.reason]}</h2>
        <span className="caption">{formatWaitingTime(report.createdAt, currentTimeMs)}</span>
        <button
          type="button"
          className="button"
          disabled={closeMutation.isPending}
          onClick={() => closeMutation.mutate()}
        >
          Close report
        </button>
      </div>
      {closeMutation.isError && (
        <p className="error" role="alert">
          {getErrorMessage(closeMutation.error)}
        </p>
      )}
      <dl className="report-exchange">
        <dt className="caption">User wrote</dt>
        <dd className="user-message">{report.userText}</dd>
        <dt className="caption">Fen replied</dt>
        <dd className="coach-message">{report.coachText}</dd>
        {report.note && (
          <>
            <dt className="caption">User’s note</dt>
            <dd>{report.note}</dd>
          </>
        )}
      </dl>
    </li>
  );
}
