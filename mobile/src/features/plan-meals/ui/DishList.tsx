import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { memo, useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/shared/theme";
import { Text } from "@/shared/ui";
import type { CatalogRow } from "../model/catalogRows";
import { DishRow } from "./DishRow";

interface DishListProps {
  rows: CatalogRow[];
  selectedDishId: string | undefined;
  onSelect: (dishId: string) => void;
}

function getRowKey(row: CatalogRow): string {
  return typeof row === "string" ? `section:${row}` : row.id;
}

/** Memoized so that a keystroke renders the search field first, and this list only with the deferred result. */
export const DishList = memo(function DishList({ rows, selectedDishId, onSelect }: DishListProps): ReactElement {
  const { t } = useTranslation(["catalog", "common"]);
  const listRef = useRef<FlashListRef<CatalogRow>>(null);
  const rowKeys = rows.map(getRowKey).join();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rowKeys]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={row => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <Text role="heading" variant="label" color="muted" style={styles.sectionTitle}>
            {t(`sections.${item}`)}
          </Text>
        ) : (
          <DishRow dish={item} isSelected={item.id === selectedDishId} onSelect={onSelect} />
        )
      }
      ListFooterComponent={
        <Text variant="caption" color="muted" align="center" style={styles.footnote}>
          {t("common:dishFootnote")}
        </Text>
      }
    />
  );
});

const styles = StyleSheet.create({
  sectionTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  footnote: { padding: spacing.lg },
});
