import { addDaysToDate, listDates, MEAL_SLOTS, nutrientsSchema, countDaysBetween } from "@triplate/contract";
import { subDays } from "date-fns/subDays";
import { eq } from "drizzle-orm";
import type { CommonDependencies } from "../../api/src/dependencies";
import { dishes } from "../../api/src/features/dishes";
import { getLocalDate, plannedMeals, recalculateStreak } from "../../api/src/features/meals";
import { users, type UserRow } from "../../api/src/features/users";
import type { Transaction } from "../../api/src/shared/database";
import { TEST_LOGINS } from "./environment";

const HISTORY_DAY_COUNT = 30;
/** The dates with fewer than three done meals, by their distance from today. */
const LOGGED_COUNTS_BY_DAYS_AGO: Record<number, number> = { 0: 0, 6: 2, 19: 0, 20: 1, 27: 2 };

async function insertMealHistory(transaction: Transaction, user: UserRow, currentTime: Date): Promise<void> {
  // Ordering by a digest gives a varied but deterministic menu.
  const catalog = await transaction.select().from(dishes).where(eq(dishes.active, true)).orderBy(dishes.photoVersion);
  const today = getLocalDate(user, currentTime);
  const dates = listDates({ from: addDaysToDate(today, -HISTORY_DAY_COUNT), to: today });

  const meals = MEAL_SLOTS.flatMap((slot, slotIndex) => {
    const slotDishes = catalog.filter(dish => dish.mealTypes.includes(slot));
    return dates.map((date, dateIndex): typeof plannedMeals.$inferInsert => {
      const dish = slotDishes[(slotIndex * dates.length + dateIndex) % slotDishes.length]!;
      const meal = { userId: user.id, date, slot, dishId: dish.id, updatedAt: currentTime };
      const loggedCount = LOGGED_COUNTS_BY_DAYS_AGO[countDaysBetween(date, today)] ?? MEAL_SLOTS.length;
      return slotIndex < loggedCount ? { ...meal, status: "done", nutrients: nutrientsSchema.parse(dish) } : meal;
    });
  });
  await transaction.insert(plannedMeals).values(meals);
  await recalculateStreak(transaction, user.id);
}

/** Creates the test user, with a month of meals and a plan for today, unless the account exists. */
export async function seedTestUser({ database, clock }: Pick<CommonDependencies, "database" | "clock">): Promise<void> {
  const currentTime = clock.getCurrentTime();
  await database.transaction(async transaction => {
    const [user] = await transaction
      .insert(users)
      .values({
        authId: `email:${TEST_LOGINS.user}`,
        email: TEST_LOGINS.user,
        timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        onboarded: true,
        createdAt: subDays(currentTime, HISTORY_DAY_COUNT),
      })
      .onConflictDoNothing()
      .returning();
    if (user) await insertMealHistory(transaction, user, currentTime);
  });
}
