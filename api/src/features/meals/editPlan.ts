import {
  addDaysToDate,
  canApplyEvent,
  PLAN_DAY_COUNT,
  type LocalDate,
  type PlanEdit,
  type RejectedPlanEdit,
} from "@triplate/contract";
import { and, eq } from "drizzle-orm";
import { acquireAdvisoryLock, type Database, type Transaction } from "../../shared/database";
import { ProblemError } from "../../shared/problem";
import { dishes } from "../dishes";
import type { UserRow } from "../users";
import { getLastClosedDate, getLocalDate } from "./dayWindow";
import { plannedMeals } from "./models";
import { applyMealEvent } from "./transitions";

function assertDateInPlan(user: UserRow, date: LocalDate, currentTime: Date): void {
  const firstDate = addDaysToDate(getLastClosedDate(user, currentTime), 1);
  const lastDate = addDaysToDate(getLocalDate(user, currentTime), PLAN_DAY_COUNT - 1);
  if (date < firstDate || date > lastDate) {
    throw new ProblemError("date_outside_plan", `date must be between ${firstDate} and ${lastDate}, got ${date}`);
  }
}

async function assertDishActive(transaction: Transaction, dishId: string): Promise<void> {
  const dishCount = await transaction.$count(dishes, and(eq(dishes.id, dishId), eq(dishes.active, true)));
  if (dishCount === 0) throw new ProblemError("unknown_dish", `dishId must identify an active dish, got ${dishId}`);
}

/** Throws a ProblemError only before it has written anything, so the transaction remains usable. */
async function applyPlanEdit(
  transaction: Transaction,
  user: UserRow,
  { id, date, slot, dishId }: PlanEdit,
  currentTime: Date,
): Promise<void> {
  const isInSlot = and(eq(plannedMeals.userId, user.id), eq(plannedMeals.date, date), eq(plannedMeals.slot, slot));
  assertDateInPlan(user, date, currentTime);

  const [meal] = await transaction.select().from(plannedMeals).where(isInSlot).for("update");
  // A repeated request must neither fail on a locked slot nor reset a failed meal.
  if (dishId === (meal?.dishId ?? null)) return;
  if (meal && !canApplyEvent(meal.status, "dish_changed")) {
    throw new ProblemError("slot_locked", `${slot} of ${date} cannot be changed in status ${meal.status}`);
  }
  if (dishId === null) {
    await transaction.delete(plannedMeals).where(isInSlot);
    return;
  }

  await assertDishActive(transaction, dishId);
  if (meal) {
    await transaction.update(plannedMeals).set({ dishId }).where(isInSlot);
    await applyMealEvent(transaction, meal, "dish_changed", { currentTime, latestClip: null });
    return;
  }
  const insertion = await transaction
    .insert(plannedMeals)
    .values({ id, userId: user.id, date, slot, dishId, updatedAt: currentTime })
    .onConflictDoNothing({ target: plannedMeals.id });
  if (insertion.rowCount === 0) throw new ProblemError("id_conflict", `id ${id} is already in use`);
}

/** Commits every valid edit. Then it throws the problem of the first rejected edit, with a list of all of them. */
export async function editPlan(database: Database, user: UserRow, edits: PlanEdit[], currentTime: Date): Promise<void> {
  const rejectedEdits: RejectedPlanEdit[] = [];
  await database.transaction(async transaction => {
    // An empty slot has no row to lock.
    await acquireAdvisoryLock(transaction, `plan:${user.id}`);
    for (const edit of edits) {
      try {
        await applyPlanEdit(transaction, user, edit, currentTime);
      } catch (error) {
        if (!(error instanceof ProblemError)) throw error;
        rejectedEdits.push({ date: edit.date, slot: edit.slot, code: error.code, detail: error.message });
      }
    }
  });

  const [firstRejection] = rejectedEdits;
  if (firstRejection) throw new ProblemError(firstRejection.code, firstRejection.detail, { rejectedEdits });
}
