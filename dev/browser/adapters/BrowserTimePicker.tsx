import { useState, type ReactNode } from "react";
import type { TimePickerProps } from "@/shared/time-picker";
import { BottomSheet, Button } from "@/shared/ui";

const INPUT_STYLE = { font: "24px system-ui", padding: 12, borderRadius: 12, border: "1px solid gray" };

export function BrowserTimePicker({ title, value, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const [time, setTime] = useState(value);
  return (
    <BottomSheet isVisible title={title} onClose={onCancel}>
      <input
        type="time"
        aria-label={title}
        value={time}
        style={INPUT_STYLE}
        onChange={event => setTime(event.target.value)}
      />
      <Button label="Done" disabled={time === ""} onPress={() => onConfirm(time)} />
    </BottomSheet>
  );
}
