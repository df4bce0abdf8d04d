import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

export function MediaFallback({ query, mediaName }: { query: UseQueryResult; mediaName: string }): ReactElement {
  if (!query.isError) return <p>Loading the {mediaName}…</p>;
  return (
    <p role="alert">
      Couldn’t load the {mediaName}.
      <button type="button" className="button ghost" onClick={() => query.refetch()}>
        Try again
      </button>
    </p>
  );
}
