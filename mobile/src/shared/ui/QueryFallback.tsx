import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../api";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

interface QueryFallbackProps {
  query: Pick<UseQueryResult, "error" | "isPaused" | "isFetching"> & { refetch: () => unknown };
}

/** The offline, error or loading state of a query that has no data yet. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t("offline.title")}
        message={t("offline.message")}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return <LoadingState />;
}
