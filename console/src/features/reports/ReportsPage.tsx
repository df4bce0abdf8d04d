import "./reports.css";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReportQueueItem } from "@triplate/contract";
import type { ReactElement } from "react";
import { QueryFallback } from "../../shared/QueryFallback";
import { StatusPanel } from "../../shared/StatusPanel";
import { ReportCard } from "./ReportCard";

export function ReportsPage({ query }: { query: UseQueryResult<ReportQueueItem[]> }): ReactElement {
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    return <StatusPanel title="No open reports" message="Coach messages that users report appear here." />;
  }

  return (
    <div className="reports stack">
      <div>
        <h1>Reported coach messages</h1>
        <p className="muted">Harmful first, then oldest first.</p>
      </div>
      <ol className="stack">
        {query.data.map(report => (
          <ReportCard key={report.id} report={report} currentTimeMs={query.dataUpdatedAt} />
        ))}
      </ol>
    </div>
  );
}
