import { MEAL_SLOTS, type Settings } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MealTimeRow, TimeZoneRow } from "@/entities/user";
import { ListSection } from "@/shared/ui";
import { useSettingsEditor } from "../model/useSettingsEditor";
import { ReminderSection } from "./ReminderSection";

export function ScheduleSections({ savedSettings }: { savedSettings: Settings }): ReactElement {
  const { t } = useTranslation("settings");
  const { settings, saveChanges } = useSettingsEditor(savedSettings);
  return (
    <>
      <ListSection title={t("mealTimes")}>
        {MEAL_SLOTS.map(slot => (
          <MealTimeRow key={slot} slot={slot} value={settings[slot]} onChange={time => saveChanges({ [slot]: time })} />
        ))}
        <TimeZoneRow value={settings.timeZone} onChange={timeZone => saveChanges({ timeZone })} />
      </ListSection>
      <ReminderSection remindersOn={settings.remindersOn} onChange={remindersOn => saveChanges({ remindersOn })} />
    </>
  );
}
