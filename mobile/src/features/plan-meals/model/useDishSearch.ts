import type { Dish, MealSlot } from "@triplate/contract";
import { useDeferredValue, useMemo, useState } from "react";
import { usePlan } from "@/entities/meal";
import { hasMealType, listBrowseRows, listSuggestionRows, type CatalogRow, type MealTypeFilter } from "./catalogRows";
import { createDishIndex, searchDishes } from "./searchDishes";

interface SearchResult {
  rows: CatalogRow[];
  /** `filtered_out` means that dishes match, but none has the selected meal type. */
  outcome: "found" | "not_found" | "filtered_out";
}

interface DishSearch extends SearchResult {
  searchText: string;
  setSearchText: (searchText: string) => void;
  filter: MealTypeFilter;
  setFilter: (filter: MealTypeFilter) => void;
}

export function useDishSearch(dishes: Dish[], slot: MealSlot): DishSearch {
  const { meals } = usePlan();
  const [searchText, setSearchText] = useState("");
  const [selectedFilter, setFilter] = useState<MealTypeFilter>();
  const pattern = useDeferredValue(searchText.trim());
  // Any dish may go in any slot, so a search covers all meal types until the user selects one.
  const filter = selectedFilter ?? (pattern ? "all" : slot);

  const activeDishes = useMemo(() => dishes.filter(dish => dish.active), [dishes]);
  const index = useMemo(() => createDishIndex(activeDishes), [activeDishes]);

  const result = useMemo((): SearchResult => {
    if (!pattern) return { outcome: "found", rows: listBrowseRows(activeDishes, meals, filter) };
    const matches = searchDishes(index, pattern);
    const rows = matches.filter(dish => hasMealType(dish, filter));
    if (rows.length > 0) return { outcome: "found", rows };
    return { outcome: matches.length > 0 ? "filtered_out" : "not_found", rows: listSuggestionRows(activeDishes) };
  }, [activeDishes, filter, index, meals, pattern]);

  return { ...result, searchText, setSearchText, filter, setFilter };
}
