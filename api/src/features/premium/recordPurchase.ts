import { and, eq, inArray, isNull, lt, max, sql } from "drizzle-orm";
import type { Database, Transaction } from "../../shared/database";
import { users, type UserRow } from "../users";
import { purchases } from "./models";
import type { VerifiedPurchase } from "./purchaseVerifier";

type PurchaseRow = typeof purchases.$inferSelect;

/**
 * Stores `purchase` and returns the user that it serves, who may differ from the submitter.
 * Returns undefined when every candidate account has been deleted.
 */
export function recordPurchase(
  database: Database,
  purchase: VerifiedPurchase,
  submitterId: string,
): Promise<UserRow | undefined> {
  return database.transaction(async transaction => {
    const stored = await upsertPurchase(transaction, purchase);

    // In order of priority. An outdated receipt cannot move the purchase back to an earlier purchaser.
    const isOutdated = purchase.issuedAt < stored.issuedAt;
    const candidateIds = [isOutdated ? null : purchase.purchaserId, stored.userId, submitterId].filter(
      id => id !== null,
    );
    const activeIds = await lockActiveUsers(transaction, candidateIds);
    const ownerId = candidateIds.find(id => activeIds.includes(id));
    if (!ownerId) return undefined;

    await transaction.update(purchases).set({ userId: ownerId }).where(eq(purchases.id, stored.id));
    const updatedUsers = await recalculatePremiumUntil(transaction, activeIds);
    return updatedUsers.find(user => user.id === ownerId);
  });
}

/** Keeps the state with the latest issuedAt. The row stays locked even when it is not updated. */
async function upsertPurchase(transaction: Transaction, purchase: VerifiedPurchase): Promise<PurchaseRow> {
  const { purchaseId, expiresAt, isRefunded, issuedAt } = purchase;
  const state = { expiresAt, isRefunded, issuedAt };
  await transaction
    .insert(purchases)
    .values({ id: purchaseId, ...state })
    .onConflictDoUpdate({ target: purchases.id, set: state, setWhere: lt(purchases.issuedAt, issuedAt) });

  const [stored] = await transaction.select().from(purchases).where(eq(purchases.id, purchaseId));
  if (!stored) throw new Error(`purchase ${purchaseId} is missing after its upsert`);
  return stored;
}

/** Locks in id order, which prevents a deadlock between requests that involve the same users. */
async function lockActiveUsers(transaction: Transaction, userIds: string[]): Promise<string[]> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), isNull(users.deletionRequestedAt)))
    .orderBy(users.id)
    .for("no key update");
  return rows.map(row => row.id);
}

function recalculatePremiumUntil(transaction: Transaction, userIds: string[]): Promise<UserRow[]> {
  const latestExpiry = transaction
    .select({ expiresAt: max(purchases.expiresAt) })
    .from(purchases)
    .where(and(eq(purchases.userId, users.id), eq(purchases.isRefunded, false)));
  return transaction
    .update(users)
    .set({ premiumUntil: sql`${latestExpiry}` })
    .where(inArray(users.id, userIds))
    .returning();
}
