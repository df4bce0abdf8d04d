import { Redirect, useNavigation } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useUploadStatus } from "@/entities/clip";
import { useDishesQuery } from "@/entities/dish";
import { canChangeDish, editPlan, getDisplayedStatus, useMeal, type MealKey } from "@/entities/meal";
import { getProblemMessage } from "@/shared/api";
import { formatLocalDate } from "@/shared/i18n";
import { navigateBack, useMealSlotParams } from "@/shared/navigation";
import { ConfirmDialog, EmptyState, IconButton, QueryFallback, Screen } from "@/shared/ui";
import { usePlanDates } from "../model/usePlanDates";
import { DishBrowser } from "./DishBrowser";

export function CatalogScreen(): ReactElement {
  const params = useMealSlotParams();
  return params ? <SlotCatalog {...params} /> : <Redirect href="/plan" />;
}

function SlotCatalog({ date, slot }: MealKey): ReactElement {
  const { t } = useTranslation("catalog");
  const navigation = useNavigation();
  const dishesQuery = useDishesQuery();
  const meal = useMeal(date, slot);
  const status = getDisplayedStatus(meal?.status ?? "planned", useUploadStatus(date, slot));
  const isDateEditable = usePlanDates().includes(date);
  const [unconfirmedEdit, setUnconfirmedEdit] = useState<{ dishId: string | null }>();
  const editKind = unconfirmedEdit?.dishId === null ? "clear" : "change";

  function saveDish(dishId: string | null): void {
    setUnconfirmedEdit(undefined);
    // A second tap during the closing transition must not navigate back again.
    if (!navigation.isFocused()) return;
    if (dishId !== meal?.dishId) editPlan({ date, slot, dishId });
    navigateBack();
  }

  function selectDish(dishId: string | null): void {
    Keyboard.dismiss();
    if (meal?.status === "failed" && dishId !== meal.dishId) setUnconfirmedEdit({ dishId });
    else saveDish(dishId);
  }

  const header = { title: t(`title.${slot}`), subtitle: formatLocalDate(date, "long"), navigation: "back" } as const;

  if (!isDateEditable || !canChangeDish(status)) {
    const message = getProblemMessage(isDateEditable ? "slot_locked" : "date_outside_plan");
    return (
      <Screen {...header}>
        <EmptyState icon="lock-closed-outline" title={t("locked.title")} message={message} />
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      isScrollable={false}
      actions={
        meal && (
          <IconButton icon="trash-outline" variant="filled" label={t("clearSlot")} onPress={() => selectDish(null)} />
        )
      }
    >
      {dishesQuery.data ? (
        <DishBrowser dishes={dishesQuery.data} slot={slot} selectedDishId={meal?.dishId} onSelect={selectDish} />
      ) : (
        <QueryFallback query={dishesQuery} />
      )}
      {unconfirmedEdit && (
        <ConfirmDialog
          isVisible
          title={t(`failedMeal.${editKind}.title`)}
          message={t("failedMeal.message")}
          confirmLabel={t(`failedMeal.${editKind}.confirm`)}
          onConfirm={() => saveDish(unconfirmedEdit.dishId)}
          onCancel={() => setUnconfirmedEdit(undefined)}
        />
      )}
    </Screen>
  );
}
