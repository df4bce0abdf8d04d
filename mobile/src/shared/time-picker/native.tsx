import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import type { TimePickerProps } from ".";
import { is24HourClock, parseMealTime } from "../i18n";
import { BottomSheet, Button } from "../ui";

const VALUE_PATTERN = "HH:mm";

function AndroidTimePicker({ value, onConfirm, onCancel }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "time",
      value: parseMealTime(value),
      is24Hour: is24HourClock(),
      onValueChange: (_event, time) => onConfirm(format(time, VALUE_PATTERN)),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("time");
  }, []);

  return null;
}

function IosTimePicker({ title, value, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [selectedTime, setSelectedTime] = useState(() => parseMealTime(value));
  return (
    <BottomSheet isVisible title={title} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={selectedTime}
        onValueChange={(_event, time) => setSelectedTime(time)}
        style={styles.spinner}
      />
      <Button label={t("actions.done")} onPress={() => onConfirm(format(selectedTime, VALUE_PATTERN))} />
    </BottomSheet>
  );
}

/** Android has a system dialog. iOS has only an inline control, which is presented in a sheet. */
export const NativeTimePicker = Platform.OS === "android" ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: "center" },
});
