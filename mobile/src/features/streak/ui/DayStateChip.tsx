import type { DayState } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/shared/ui";
import { DAY_STATE_STYLES } from "./dayStateStyles";

export function DayStateChip({ state }: { state: DayState }): ReactElement {
  const { t } = useTranslation("streak");
  return <Chip label={t(`dayState.${state}`)} {...DAY_STATE_STYLES[state]} />;
}
