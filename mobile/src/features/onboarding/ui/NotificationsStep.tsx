import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePermission } from "@/shared/device";
import { useServices } from "@/shared/services";
import { Button } from "@/shared/ui";
import { ReminderIllustration } from "./ReminderIllustration";
import { StepLayout, type StepProps } from "./StepLayout";

export function NotificationsStep({ progress, onComplete }: StepProps): ReactElement {
  const { t } = useTranslation("onboarding");
  const { requestPermission } = usePermission(useServices().reminders);
  return (
    <StepLayout
      progress={progress}
      illustration={<ReminderIllustration />}
      title={t("notifications.title")}
      message={t("notifications.message")}
      footer={
        <>
          <Button label={t("notifications.allow")} onPress={() => requestPermission().finally(onComplete)} />
          <Button label={t("notifications.skip")} variant="ghost" onPress={onComplete} />
        </>
      }
    />
  );
}
