import type { Settings } from "@triplate/contract";
import { useTranslation } from "react-i18next";
import { useUpdateSettings } from "@/entities/user";
import { getErrorMessage } from "@/shared/api";
import { showToast } from "@/shared/ui";

interface SettingsEditor {
  /** Includes the changes that are still being saved. A failed save reverts them. */
  settings: Settings;
  saveChanges: (changes: Partial<Settings>) => void;
}

export function useSettingsEditor(savedSettings: Settings): SettingsEditor {
  const { t } = useTranslation("settings");
  const update = useUpdateSettings();
  const settings = update.isPending ? update.variables : savedSettings;

  // Unlike a callback of mutate(), this reports a failure even after the user has left the screen.
  function saveChanges(changes: Partial<Settings>): void {
    update
      .mutateAsync({ ...settings, ...changes })
      .catch((error: unknown) => showToast(t("saveFailed", { reason: getErrorMessage(error) }), "danger"));
  }

  return { settings, saveChanges };
}
