import { DEFAULT_MEAL_TIMES, MEAL_SLOTS, type Settings } from "@triplate/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  MealTimeRow,
  TimeZoneRow,
  useDeviceTimeZone,
  useSettingsQuery,
  useUpdateSettings,
  useUserQuery,
} from "@/entities/user";
import { getErrorMessage } from "@/shared/api";
import { Banner, Button, ListSection, Text } from "@/shared/ui";
import { StepLayout, type StepProps } from "./StepLayout";

const DEFAULT_REMINDERS = { breakfast: true, lunch: true, dinner: true };

/** The saved settings when the user returns to this step, otherwise the defaults in the device's time zone. */
function useInitialSettings(): Settings {
  const timeZone = useDeviceTimeZone();
  const { data: user } = useUserQuery();
  const { data: savedSettings } = useSettingsQuery();
  if (user?.onboarded && savedSettings) return savedSettings;
  return { ...DEFAULT_MEAL_TIMES, timeZone, remindersOn: DEFAULT_REMINDERS };
}

export function MealTimesStep({ progress, onComplete }: StepProps): ReactElement {
  const { t } = useTranslation(["onboarding", "common"]);
  const [settings, setSettings] = useState(useInitialSettings());
  const { mutate: saveSettings, isPending, error } = useUpdateSettings();

  const footer = (
    <>
      {error && <Banner tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} />}
      <Button
        label={t("common:actions.continue")}
        isLoading={isPending}
        onPress={() => saveSettings(settings, { onSuccess: onComplete })}
      />
    </>
  );

  return (
    <StepLayout progress={progress} title={t("mealTimes.title")} message={t("mealTimes.message")} footer={footer}>
      <ListSection>
        {MEAL_SLOTS.map(slot => (
          <MealTimeRow
            key={slot}
            slot={slot}
            value={settings[slot]}
            onChange={time => setSettings({ ...settings, [slot]: time })}
          />
        ))}
        <TimeZoneRow value={settings.timeZone} onChange={timeZone => setSettings({ ...settings, timeZone })} />
      </ListSection>
      <Text variant="caption" color="muted">
        {t("mealTimes.deadline")}
      </Text>
    </StepLayout>
  );
}
