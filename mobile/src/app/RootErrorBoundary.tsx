import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { getErrorMessage } from "@/shared/api";
import { ErrorState, Screen } from "@/shared/ui";

export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ErrorState message={getErrorMessage(error)} onRetry={retry} />
    </Screen>
  );
}
