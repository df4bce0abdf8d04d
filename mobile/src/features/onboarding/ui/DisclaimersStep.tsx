import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Disclaimers } from "@/entities/user";
import { Button } from "@/shared/ui";
import { StepLayout, type StepProps } from "./StepLayout";

export function DisclaimersStep({ progress, onComplete }: StepProps): ReactElement {
  const { t } = useTranslation(["onboarding", "common"]);
  return (
    <StepLayout
      progress={progress}
      title={t("disclaimers.title")}
      message={t("disclaimers.message")}
      footer={<Button label={t("common:actions.continue")} onPress={onComplete} />}
    >
      <Disclaimers />
    </StepLayout>
  );
}
