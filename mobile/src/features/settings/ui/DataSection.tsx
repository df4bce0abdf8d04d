import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useServices } from "@/shared/services";
import { useTheme } from "@/shared/theme";
import { Icon, ListRow, ListSection } from "@/shared/ui";
import { useDataExport } from "../model/useDataExport";

const LEGAL_PAGES = [
  { path: "privacy", icon: "shield-checkmark-outline" },
  { path: "terms", icon: "document-text-outline" },
] as const;

export function DataSection(): ReactElement {
  const { t } = useTranslation("settings");
  const { colors } = useTheme();
  const { apiBaseUrl } = useServices();
  const { mutate: exportData, isPending: isExporting } = useDataExport();

  function handleExportPress(): void {
    if (!isExporting) exportData();
  }

  return (
    <ListSection title={t("data.title")}>
      <ListRow
        icon="download-outline"
        title={isExporting ? t("data.exporting") : t("data.export")}
        trailing={isExporting ? <ActivityIndicator color={colors.textMuted} /> : undefined}
        onPress={handleExportPress}
      />
      {LEGAL_PAGES.map(({ path, icon }) => (
        <ListRow
          key={path}
          icon={icon}
          title={t(`data.${path}`)}
          trailing={<Icon name="open-outline" size={16} color="muted" />}
          onPress={() => void openURL(`${apiBaseUrl}/${path}`)}
        />
      ))}
    </ListSection>
  );
}
