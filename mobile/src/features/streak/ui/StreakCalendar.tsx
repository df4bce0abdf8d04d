import { addDaysToDate, type LocalDate } from "@triplate/contract";
import { daysInWeek } from "date-fns/constants";
import { useCalendars } from "expo-localization";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";
import { useCalendar, useDaysQuery } from "@/entities/day";
import { MIN_TOUCH_SIZE, spacing } from "@/shared/theme";
import { QueryFallback } from "@/shared/ui";
import { getMonthRange } from "../model/months";
import { CalendarDay, CalendarDayContext } from "./CalendarDay";
import { CalendarLegend } from "./CalendarLegend";
import { DaySheet } from "./DaySheet";
import { MonthSwitcher } from "./MonthSwitcher";
import { WeekdayHeader } from "./WeekdayHeader";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 2 };

export function StreakCalendar(): ReactElement {
  const { today } = useCalendar();
  const [{ firstWeekday }] = useCalendars();
  const [dateInMonth, setDateInMonth] = useState<LocalDate>();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const month = getMonthRange(dateInMonth ?? today);
  const previousMonthEnd = addDaysToDate(month.from, -1);
  // GET /days omits dates before sign-up, so a record for previousMonthEnd means that there is an earlier month.
  const daysQuery = useDaysQuery({ from: previousMonthEnd, to: month.to });
  const records = daysQuery.data?.filter(record => record.date <= today) ?? [];
  const selectedRecord = records.find(record => record.date === selectedDate);

  function selectDate(date: LocalDate): void {
    setSelectedDate(date);
    setIsSheetVisible(true);
  }

  return (
    <View style={styles.container}>
      <MonthSwitcher
        monthStart={month.from}
        hasPrevious={records[0]?.date === previousMonthEnd}
        hasNext={month.to < today}
        onPrevious={() => setDateInMonth(previousMonthEnd)}
        onNext={() => setDateInMonth(addDaysToDate(month.to, 1))}
      />
      {daysQuery.data ? (
        <CalendarDayContext value={{ records, today, onSelect: selectDate }}>
          <Calendar
            initialDate={month.from}
            // expo-localization numbers Sunday as 1, the calendar as 0.
            firstDay={(firstWeekday ?? 1) - 1}
            hideExtraDays
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
          <CalendarLegend />
        </CalendarDayContext>
      ) : (
        <QueryFallback query={daysQuery} />
      )}
      {selectedRecord && (
        <DaySheet record={selectedRecord} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  // On a narrow phone the grid extends into the screen's padding, so every day keeps a full touch target.
  calendar: {
    alignSelf: "center",
    width: "100%",
    minWidth: daysInWeek * MIN_TOUCH_SIZE,
    paddingLeft: 0,
    paddingRight: 0,
  },
});
