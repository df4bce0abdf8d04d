import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { TODAY } from "../fake-api/fixtures";
import { flushUpdates, pressButton } from "./interactions";

/** Confirms `time` (HH:mm) in the open native time picker. */
export async function selectTime(time) {
  const selectedTime = new Date(`${TODAY}T${time}`);
  if (Platform.OS === "android") {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, selectedTime));
    await flushUpdates();
  } else {
    fireEvent(screen.getByTestId("date-time-picker"), "valueChange", {}, selectedTime);
    await pressButton("Done");
  }
}
