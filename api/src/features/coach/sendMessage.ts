import { randomUUID } from "node:crypto";
import { FREE_DAILY_COACH_MESSAGES, isPremiumActive, type CoachMessageCreation } from "@triplate/contract";
import { and, eq } from "drizzle-orm";
import type { Clock } from "../../shared/clock";
import { acquireAdvisoryLock, type Database, type Queryable } from "../../shared/database";
import type { Logger } from "../../shared/logger";
import { ProblemError } from "../../shared/problem";
import { getLocalDate } from "../meals";
import type { UserRow } from "../users";
import type { Coach } from "./coach";
import { coachMessages, type CoachMessageRow } from "./models";
import { createDaySummaryReader } from "./readDaySummary";
import { readRecentExchanges } from "./readMessages";
import { classifyMessageRisk } from "./safety/filters";
import { generateSafeReply } from "./safety/generateSafeReply";

export interface CoachDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  coach: Coach;
}

type UserMessage = Pick<CoachMessageRow, "id" | "userId" | "text" | "localDate" | "createdAt">;

/** Resolves with the coach's reply. */
type MessageSender = (user: UserRow, creation: CoachMessageCreation) => Promise<CoachMessageRow>;

/** Returns the reply to an earlier request with the same id. Throws if the id belongs to a different message. */
async function findExistingReply(database: Queryable, message: UserMessage): Promise<CoachMessageRow | undefined> {
  const [stored] = await database.select().from(coachMessages).where(eq(coachMessages.id, message.id));
  if (!stored) return undefined;
  if (stored.userId !== message.userId || stored.role !== "user" || stored.text !== message.text) {
    throw new ProblemError("id_conflict", `id ${message.id} belongs to a different message`);
  }
  const [reply] = await database.select().from(coachMessages).where(eq(coachMessages.replyToId, message.id));
  return reply;
}

async function assertWithinLimit(database: Queryable, user: UserRow, message: UserMessage): Promise<void> {
  if (isPremiumActive(user.premiumUntil, message.createdAt) || classifyMessageRisk(message.text) === "crisis") return;
  const replyCount = await database.$count(
    coachMessages,
    and(
      eq(coachMessages.userId, user.id),
      eq(coachMessages.localDate, message.localDate),
      eq(coachMessages.role, "coach"),
    ),
  );
  if (replyCount >= FREE_DAILY_COACH_MESSAGES) {
    throw new ProblemError(
      "coach_limit_reached",
      `The limit of ${FREE_DAILY_COACH_MESSAGES} messages is reached for ${message.localDate}`,
    );
  }
}

/** Repeats both checks under a per-user lock, because a concurrent request may have finished during generation. */
function saveExchange(
  database: Database,
  user: UserRow,
  message: UserMessage,
  replyText: string,
): Promise<CoachMessageRow> {
  return database.transaction(async transaction => {
    await acquireAdvisoryLock(transaction, `coach:${user.id}`);
    const existingReply = await findExistingReply(transaction, message);
    if (existingReply) return existingReply;
    await assertWithinLimit(transaction, user, message);

    // A retried message is inserted anew, so that it directly precedes its reply in the history.
    await transaction.delete(coachMessages).where(eq(coachMessages.id, message.id));
    await transaction.insert(coachMessages).values({ ...message, role: "user" });
    const [reply] = await transaction
      .insert(coachMessages)
      .values({ ...message, id: randomUUID(), role: "coach", text: replyText, replyToId: message.id })
      .returning();
    return reply!;
  });
}

export function createMessageSender({ database, clock, logger, coach }: CoachDependencies): MessageSender {
  const readDaySummary = createDaySummaryReader(database);

  return async (user, { id = randomUUID(), text }) => {
    const createdAt = clock.getCurrentTime();
    const message = { id, userId: user.id, text, localDate: getLocalDate(user, createdAt), createdAt };

    const existingReply = await findExistingReply(database, message);
    if (existingReply) return existingReply;
    await assertWithinLimit(database, user, message);

    // Generation can take seconds, so it runs outside any transaction.
    const [history, day] = await Promise.all([readRecentExchanges(database, user.id), readDaySummary(user, createdAt)]);
    const replyText = await generateSafeReply(coach, { text, history, day }).catch(async (error: unknown) => {
      logger.error({ err: error }, "coach reply generation failed");
      await database
        .insert(coachMessages)
        .values({ ...message, role: "user" })
        .onConflictDoNothing();
      throw new ProblemError("coach_unavailable", `No reply was generated for message ${id}`);
    });
    return saveExchange(database, user, message, replyText);
  };
}
