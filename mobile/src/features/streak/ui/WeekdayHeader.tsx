import { addDaysToDate } from "@triplate/contract";
import { daysInWeek } from "date-fns/constants";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatLocalDate } from "@/shared/i18n";
import { spacing } from "@/shared/theme";
import { Text } from "@/shared/ui";

const REFERENCE_SUNDAY = "2023-01-01";

export function WeekdayHeader({ firstDay }: { firstDay: number }): ReactElement {
  const dates = Array.from({ length: daysInWeek }, (_, index) => addDaysToDate(REFERENCE_SUNDAY, firstDay + index));
  return (
    <View style={styles.row} aria-hidden>
      {dates.map(date => (
        <Text key={date} variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.3} style={styles.cell}>
          {formatLocalDate(date, "weekdayShort")}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingBottom: spacing.xs },
  cell: { flex: 1 },
});
