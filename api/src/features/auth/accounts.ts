import assert from "node:assert";
import { and, eq, getTableColumns, isNull, sql } from "drizzle-orm";
import { acquireAdvisoryLock, type Database, type Queryable } from "../../shared/database";
import { users, type UserRow } from "../users";
import type { VerifiedIdentity } from "./idTokens";
import { identities } from "./models";

/** Returns the active user whose address is `values.email`, or else a new user. */
async function upsertUser(database: Queryable, values: typeof users.$inferInsert): Promise<UserRow> {
  const [user] = await database
    .insert(users)
    .values(values)
    .onConflictDoUpdate({
      target: users.email,
      targetWhere: isNull(users.deletionRequestedAt),
      set: { displayName: sql`coalesce(${users.displayName}, excluded.display_name)` },
    })
    .returning();
  assert(user, "the upsert returned no user");
  return user;
}

export function resolveEmailUser(database: Database, email: string, currentTime: Date): Promise<UserRow> {
  return upsertUser(database, { authId: `email:${email}`, email, createdAt: currentTime });
}

/** An unknown identity is linked to the account with its verified address, or else to a new account. */
export function resolveIdentityUser(
  database: Database,
  { provider, subject, email, displayName }: VerifiedIdentity,
  currentTime: Date,
): Promise<UserRow> {
  const authId = `${provider}:${subject}`;
  return database.transaction(async transaction => {
    await acquireAdvisoryLock(transaction, authId);
    const [linkedUser] = await transaction
      .select(getTableColumns(users))
      .from(identities)
      .innerJoin(users, eq(users.id, identities.userId))
      .where(
        and(eq(identities.provider, provider), eq(identities.subject, subject), isNull(users.deletionRequestedAt)),
      );
    if (linkedUser) return linkedUser;

    const user = await upsertUser(transaction, {
      authId,
      email,
      displayName: displayName || null,
      createdAt: currentTime,
    });
    // A conflicting row belongs to an account that awaits its purge.
    await transaction
      .insert(identities)
      .values({ provider, subject, userId: user.id })
      .onConflictDoUpdate({ target: [identities.provider, identities.subject], set: { userId: user.id } });
    return user;
  });
}
