import { index, integer, pgEnum, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "../users";

/** At most one code per address: a new code replaces the previous one. */
export const signInCodes = pgTable("sign_in_codes", {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** The generation of the newest refresh token. */
    generation: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index("sessions_user_id_index").on(table.userId), index("sessions_expires_at_index").on(table.expiresAt)],
);

export const identityProvider = pgEnum("identity_provider", ["apple", "google"]);
export type IdentityProvider = (typeof identityProvider.enumValues)[number];

export const identities = pgTable(
  "identities",
  {
    provider: identityProvider().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  table => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index("identities_user_id_index").on(table.userId),
  ],
);
