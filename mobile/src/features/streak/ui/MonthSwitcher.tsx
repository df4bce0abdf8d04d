import type { LocalDate } from "@triplate/contract";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "@/shared/ui";

interface MonthSwitcherProps {
  monthStart: LocalDate;
  hasPrevious: boolean;
  hasNext: boolean;
  onPrevious: () => void;
  onNext: () => void;
}

export function MonthSwitcher({
  monthStart,
  hasPrevious,
  hasNext,
  onPrevious,
  onNext,
}: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation("streak");
  return (
    <View style={styles.row}>
      <Text variant="heading" role="heading" style={styles.title}>
        {format(parseISO(monthStart), "MMMM yyyy")}
      </Text>
      <IconButton
        icon="chevron-back"
        label={t("calendar.previousMonth")}
        disabled={!hasPrevious}
        onPress={onPrevious}
      />
      <IconButton icon="chevron-forward" label={t("calendar.nextMonth")} disabled={!hasNext} onPress={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
