import type { MealSlot } from "@triplate/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatMealTime } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { ListRow, SLOT_ICONS } from "@/shared/ui";

interface MealTimeRowProps {
  slot: MealSlot;
  value: string;
  onChange: (value: string) => void;
}

export function MealTimeRow({ slot, value, onChange }: MealTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const slotName = t(`slots.${slot}`);

  function handleConfirm(selectedValue: string): void {
    setIsPickerOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        icon={SLOT_ICONS[slot]}
        title={slotName}
        value={formatMealTime(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          title={t("mealTimeTitle", { slot: slotName })}
          value={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
