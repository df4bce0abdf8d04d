import { MEAL_SLOTS, type DayRecord, type LocalDate } from "@triplate/contract";
import { createContext, use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { DateData } from "react-native-calendars";
import { formatLocalDate } from "@/shared/i18n";
import { createThemedStyles, radius, useTheme } from "@/shared/theme";
import { Icon, Text, Touchable } from "@/shared/ui";
import { DAY_STATE_STYLES } from "./dayStateStyles";

const MAX_FONT_SCALE = 1.3;

interface CalendarDayData {
  records: DayRecord[];
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** react-native-calendars passes no custom props to its dayComponent. */
export const CalendarDayContext = createContext<CalendarDayData | null>(null);

export function CalendarDay({ date }: { date?: DateData }): ReactElement {
  const { t } = useTranslation("streak");
  const { colors } = useTheme();
  const styles = useStyles();
  const context = use(CalendarDayContext);
  if (!context || !date) throw new Error("CalendarDay requires CalendarDayContext and the date prop");

  const record = context.records.find(candidate => candidate.date === date.dateString);
  if (!record) {
    return (
      <View style={styles.cell} aria-hidden>
        <View style={[styles.tile, styles.blankTile]}>
          <Text color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {date.day}
          </Text>
        </View>
      </View>
    );
  }

  const { tone, icon } = DAY_STATE_STYLES[record.state];
  const isToday = record.date === context.today;
  return (
    <Touchable
      aria-label={t("calendar.dayLabel", {
        date: formatLocalDate(record.date, "long"),
        state: t(`dayState.${record.state}`),
        progress: t("progress", { loggedCount: record.loggedCount, mealCount: MEAL_SLOTS.length }),
      })}
      onPress={() => context.onSelect(record.date)}
      style={styles.cell}
    >
      <View style={[styles.tile, { backgroundColor: colors.tones[tone].background }, isToday && styles.today]}>
        <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {date.day}
        </Text>
        {icon ? (
          <Icon name={icon} size={18} color={tone} />
        ) : (
          <Text variant="caption" color={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {record.loggedCount}/{MEAL_SLOTS.length}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { alignSelf: "stretch", paddingHorizontal: 2 },
  tile: {
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: "transparent",
  },
  blankTile: { backgroundColor: colors.surface },
  today: { borderColor: colors.text },
}));
