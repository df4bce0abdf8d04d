import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  formatTimeZone,
  isSameTimeZone,
  useDeviceTimeZone,
  useSettingsQuery,
  useUpdateSettings,
} from "@/entities/user";
import { getErrorMessage } from "@/shared/api";
import { Banner, showToast } from "@/shared/ui";
import { declineTimeZone, useTimeZoneOfferStore } from "../model/timeZoneOfferStore";

function showError(error: Error): void {
  showToast(getErrorMessage(error), "danger");
}

export function TimeZoneOffer(): ReactElement | null {
  const { t } = useTranslation("today");
  const { data: settings } = useSettingsQuery();
  const { mutate: saveSettings } = useUpdateSettings();
  const deviceTimeZone = useDeviceTimeZone();
  const isDeclined = useTimeZoneOfferStore(state => state.declinedTimeZone === deviceTimeZone);
  if (!settings || isDeclined || isSameTimeZone(settings.timeZone, deviceTimeZone)) return null;

  const zoneNames = { deviceZone: formatTimeZone(deviceTimeZone), accountZone: formatTimeZone(settings.timeZone) };
  return (
    <Banner
      icon="globe-outline"
      title={t("timeZoneOffer.title", zoneNames)}
      message={t("timeZoneOffer.message", zoneNames)}
      action={{
        label: t("timeZoneOffer.accept", zoneNames),
        onPress: () => saveSettings({ ...settings, timeZone: deviceTimeZone }, { onError: showError }),
      }}
      secondaryAction={{ label: t("timeZoneOffer.decline", zoneNames), onPress: () => declineTimeZone(deviceTimeZone) }}
    />
  );
}
