import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, ListRow } from "@/shared/ui";
import { formatTimeZone } from "../model/timeZones";
import { TimeZoneList } from "./TimeZoneList";

interface TimeZoneRowProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneRow({ value, onChange }: TimeZoneRowProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(timeZone: string): void {
    setIsPickerOpen(false);
    onChange(timeZone);
  }

  return (
    <>
      <ListRow
        icon="globe-outline"
        title={t("timeZone.title")}
        value={formatTimeZone(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      <BottomSheet
        isVisible={isPickerOpen}
        isScrollable={false}
        title={t("timeZone.title")}
        onClose={() => setIsPickerOpen(false)}
      >
        <TimeZoneList selectedTimeZone={value} onSelect={handleSelect} />
      </BottomSheet>
    </>
  );
}
