import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePermission } from "@/shared/device";
import { useServices } from "@/shared/services";
import { Button } from "@/shared/ui";
import { StepLayout, type StepProps } from "./StepLayout";
import { ViewfinderIllustration } from "./ViewfinderIllustration";

/** Has no skip button: Apple's guidelines require a permission explanation to lead to the system prompt. */
export function CameraStep({ progress, onComplete }: StepProps): ReactElement {
  const { t } = useTranslation(["onboarding", "common"]);
  const { requestPermission } = usePermission(useServices().camera);
  return (
    <StepLayout
      progress={progress}
      illustration={<ViewfinderIllustration />}
      title={t("camera.title")}
      message={t("camera.message")}
      footer={<Button label={t("common:actions.continue")} onPress={() => requestPermission().finally(onComplete)} />}
    />
  );
}
