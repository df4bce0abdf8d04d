import { boolean, index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "../users";

export const purchases = pgTable(
  "purchases",
  {
    id: text().primaryKey(),
    // The row outlives its user, so a receipt issued before a refund cannot be replayed on a new account.
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    isRefunded: boolean().notNull(),
    issuedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index().on(table.userId)],
);
