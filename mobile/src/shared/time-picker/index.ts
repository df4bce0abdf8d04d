/** The picker is open while it is mounted. Times are HH:mm. */
export interface TimePickerProps {
  title: string;
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
