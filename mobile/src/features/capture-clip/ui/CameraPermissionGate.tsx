import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePermission } from "@/shared/device";
import { useServices } from "@/shared/services";
import { Button, EmptyState, Screen } from "@/shared/ui";

export function CameraPermissionGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation(["capture", "common"]);
  const { camera, openSettings } = useServices();
  const { state, requestPermission } = usePermission(camera);

  if (state === "granted") return children;
  if (state === undefined) return <Screen />;

  const settingsAction = { label: t("common:actions.openSettings"), onPress: openSettings };
  const actions = {
    undetermined: <Button label={t("common:actions.continue")} onPress={requestPermission} />,
    denied: (
      <>
        <Button label={t("permission.allow")} onPress={requestPermission} />
        <Button variant="ghost" {...settingsAction} />
      </>
    ),
    blocked: <Button {...settingsAction} />,
  };

  return (
    <Screen navigation="close" footer={actions[state]}>
      <EmptyState
        icon="videocam-outline"
        title={t(`permission.${state}.title`)}
        message={t(`permission.${state}.message`)}
      />
    </Screen>
  );
}
