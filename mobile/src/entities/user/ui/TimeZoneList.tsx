import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/shared/theme";
import { EmptyState, Icon, ListRow, SearchField } from "@/shared/ui";
import { formatTimeZone, isSameTimeZone, searchTimeZones, useDeviceTimeZone } from "../model/timeZones";

interface TimeZoneListProps {
  selectedTimeZone: string;
  onSelect: (timeZone: string) => void;
}

export function TimeZoneList({ selectedTimeZone, onSelect }: TimeZoneListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const deviceTimeZone = useDeviceTimeZone();
  const timeZones = searchTimeZones(searchText, [selectedTimeZone, deviceTimeZone]);

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t("timeZone.search")} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlashList
        key={searchText}
        data={timeZones}
        keyExtractor={timeZone => timeZone.name}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <ListRow
            title={formatTimeZone(item.name)}
            subtitle={[item.countryName, item.alternativeName].filter(Boolean).join(" · ")}
            trailing={isSameTimeZone(item.name, selectedTimeZone) && <Icon name="checkmark" color="accent" />}
            onPress={() => onSelect(item.name)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="globe-outline" title={t("timeZone.emptyTitle")} message={t("timeZone.emptyMessage")} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
