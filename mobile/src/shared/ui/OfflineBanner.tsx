import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../device";
import { Banner } from "./Banner";

export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner tone="neutral" icon="cloud-offline-outline" message={message ?? t("offline.banner")} />;
}
