import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useQueuedClips } from "@/entities/clip";
import { useSessionActions } from "@/entities/session";
import { ConfirmDialog } from "@/shared/ui";

export function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation("settings");
  const { signOut } = useSessionActions();
  const queuedClipCount = useQueuedClips().length;
  const hasQueuedClips = queuedClipCount > 0;
  return (
    <ConfirmDialog
      isVisible
      title={t("signOut.title")}
      message={hasQueuedClips ? t("signOut.queuedClips", { count: queuedClipCount }) : t("signOut.message")}
      confirmLabel={hasQueuedClips ? t("signOut.confirmAnyway") : t("signOut.action")}
      isDestructive={hasQueuedClips}
      onConfirm={signOut}
      onCancel={onCancel}
    />
  );
}
