import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/shared/theme";
import { DayStateChip } from "./DayStateChip";

export function CalendarLegend(): ReactElement {
  return (
    <View style={styles.row} aria-hidden>
      <DayStateChip state="held" />
      <DayStateChip state="missed" />
      <DayStateChip state="open" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
});
