import { randomUUID } from "expo-crypto";
import { createAccountStore } from "@/shared/storage";
import { isSameSlot, type MealKey, type PendingEdit } from "./meal";

interface RejectedEdit extends MealKey {
  problemCode: string | undefined;
}

interface PlanEditState {
  /** At most one edit per slot, oldest first. */
  pendingEdits: PendingEdit[];
  rejectedEdits: RejectedEdit[];
}

export const usePlanEditStore = createAccountStore<PlanEditState>("plan-edits", () => ({
  pendingEdits: [],
  rejectedEdits: [],
}));

function replaceSlotItem<Item extends MealKey>(items: Item[], newItem: Item): Item[] {
  return [...items.filter(item => !isSameSlot(item, newItem)), newItem];
}

/** Stores the edit on the device, from where usePlanSync sends it. A null `dishId` clears the slot. */
export function editPlan({ date, slot, dishId }: Omit<PendingEdit, "id">): void {
  const edit = { id: randomUUID(), date, slot, dishId };
  usePlanEditStore.setState(state => ({ pendingEdits: replaceSlotItem(state.pendingEdits, edit) }));
}

/** Compares by identity, so an edit that replaced `edit` during its request stays queued. */
export function dequeueEdit(edit: PendingEdit): void {
  usePlanEditStore.setState(state => ({ pendingEdits: state.pendingEdits.filter(item => item !== edit) }));
}

export function recordRejectedEdit(rejectedEdit: RejectedEdit): void {
  usePlanEditStore.setState(state => ({ rejectedEdits: replaceSlotItem(state.rejectedEdits, rejectedEdit) }));
}

export function dismissRejectedEdits(): void {
  usePlanEditStore.setState({ rejectedEdits: [] });
}
