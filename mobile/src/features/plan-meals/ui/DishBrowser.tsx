import { MEAL_SLOTS, type Dish, type MealSlot } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "@/shared/theme";
import { Banner, ChoiceChip, OfflineBanner, SearchField } from "@/shared/ui";
import { useDishSearch } from "../model/useDishSearch";
import { DishList } from "./DishList";

const FILTERS = ["all", ...MEAL_SLOTS] as const;

interface DishBrowserProps {
  dishes: Dish[];
  slot: MealSlot;
  selectedDishId: string | undefined;
  onSelect: (dishId: string) => void;
}

export function DishBrowser({ dishes, slot, selectedDishId, onSelect }: DishBrowserProps): ReactElement {
  const { t } = useTranslation(["catalog", "common"]);
  const { rows, outcome, searchText, setSearchText, filter, setFilter } = useDishSearch(dishes, slot);

  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t("search")} value={searchText} onChangeText={setSearchText} />
        <ScrollView
          role="radiogroup"
          aria-label={t("filterLabel")}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.filterBar}
          contentContainerStyle={styles.filters}
        >
          {FILTERS.map(option => (
            <ChoiceChip
              key={option}
              label={option === "all" ? t("allMealTypes") : t(`common:slots.${option}`)}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
              style={styles.filter}
            />
          ))}
        </ScrollView>
        <OfflineBanner message={t("offline")} />
        {outcome !== "found" && (
          <Banner
            tone="neutral"
            icon="search"
            message={t("noResults", { searchText: searchText.trim() })}
            action={outcome === "filtered_out" ? { label: t("searchAll"), onPress: () => setFilter("all") } : undefined}
          />
        )}
      </View>
      <DishList rows={rows} selectedDishId={selectedDishId} onSelect={onSelect} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  filter: { flexGrow: 1, paddingHorizontal: spacing.md },
  filterBar: { marginHorizontal: -spacing.lg },
  filters: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
