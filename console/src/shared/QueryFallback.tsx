import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StatusPanel } from "./StatusPanel";

/** Renders the loading or error state of a query that has no data. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactElement {
  if (query.isError) {
    return (
      <StatusPanel
        title="Couldn't load the queue"
        message="Check your connection and try again."
        action={{ label: "Try again", onClick: () => query.refetch() }}
      />
    );
  }
  return (
    <p className="status-panel muted" role="status">
      Loading…
    </p>
  );
}
