import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useTheme } from "@/shared/theme";
import { ListRow } from "@/shared/ui";
import { useDataExport } from "../model/useDataExport";

export function ExportRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { colors } = useTheme();
  const { mutate: exportData, isPending } = useDataExport();

  function handlePress(): void {
    if (!isPending) exportData();
  }

  return (
    <ListRow
      icon="download-outline"
      title={isPending ? t("export.pending") : t("export.action")}
      trailing={isPending ? <ActivityIndicator color={colors.textMuted} /> : undefined}
      onPress={handlePress}
    />
  );
}
