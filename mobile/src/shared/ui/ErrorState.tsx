import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t("errorTitle")}
      message={message}
      action={{ label: t("actions.retry"), onPress: onRetry }}
    />
  );
}
