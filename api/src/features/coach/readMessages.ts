import type { CoachMessage, CoachPageQuery } from "@triplate/contract";
import { and, desc, eq, lt } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Queryable } from "../../shared/database";
import { ProblemError } from "../../shared/problem";
import type { Exchange } from "./coach";
import { coachMessages } from "./models";
import { serializeCoachMessage } from "./serializers";

const RECENT_EXCHANGE_COUNT = 10;

/** An alias for joining a reply to the message that it answers. */
export const userMessages = alias(coachMessages, "user_messages");

async function readSequenceNumber(database: Queryable, userId: string, messageId: string): Promise<number> {
  const [message] = await database
    .select()
    .from(coachMessages)
    .where(and(eq(coachMessages.id, messageId), eq(coachMessages.userId, userId)));
  if (!message) throw new ProblemError("not_found", `Coach message ${messageId} does not exist`);
  return message.sequenceNumber;
}

export async function readMessagePage(
  database: Queryable,
  userId: string,
  { before, limit }: CoachPageQuery,
): Promise<CoachMessage[]> {
  const cursorCondition = before
    ? lt(coachMessages.sequenceNumber, await readSequenceNumber(database, userId, before))
    : undefined;
  const messages = await database
    .select()
    .from(coachMessages)
    .where(and(eq(coachMessages.userId, userId), cursorCondition))
    .orderBy(desc(coachMessages.sequenceNumber))
    .limit(limit);
  return messages.toReversed().map(serializeCoachMessage);
}

export async function readRecentExchanges(database: Queryable, userId: string): Promise<Exchange[]> {
  const exchanges = await database
    .select({ userText: userMessages.text, coachText: coachMessages.text })
    .from(coachMessages)
    .innerJoin(userMessages, eq(userMessages.id, coachMessages.replyToId))
    .where(eq(coachMessages.userId, userId))
    .orderBy(desc(coachMessages.sequenceNumber))
    .limit(RECENT_EXCHANGE_COUNT);
  return exchanges.toReversed();
}
