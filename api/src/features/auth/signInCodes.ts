import { createHmac, randomInt } from "node:crypto";
import { SIGN_IN_CODE_LENGTH } from "@triplate/contract";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq, gt, lt, lte, sql } from "drizzle-orm";
import type { Clock } from "../../shared/clock";
import type { Config } from "../../shared/config";
import type { Database } from "../../shared/database";
import type { Logger } from "../../shared/logger";
import type { Mail, Mailer } from "../../shared/mailer";
import { ProblemError } from "../../shared/problem";
import { signInCodes } from "./models";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export interface SignInCodeDependencies {
  config: Config;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
}

// Keyed, because an unkeyed hash of six digits is reversed by enumeration.
function hashCredentials(
  { sessionSecret }: Config,
  email: string,
  code: string,
): { emailHash: string; codeHash: string } {
  const hashText = (text: string): string => createHmac("sha256", sessionSecret).update(text).digest("base64url");
  return { emailHash: hashText(`email:${email}`), codeHash: hashText(`code:${email}:${code}`) };
}

function composeCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: "Your Triplate sign-in code",
    text: [
      `Your Triplate sign-in code is ${code}`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join("\n\n"),
  };
}

export async function sendSignInCode(
  { config, database, clock, mailer, logger }: SignInCodeDependencies,
  email: string,
): Promise<void> {
  const currentTime = clock.getCurrentTime();
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, currentTime));

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const row = {
    ...hashCredentials(config, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(currentTime, CODE_LIFETIME_MINUTES),
  };
  await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.emailHash, set: row });

  try {
    await mailer.sendMail(composeCodeMail(email, code));
  } catch (error) {
    logger.error({ err: error }, "sign-in code delivery failed");
    throw new ProblemError("service_unavailable", "the SMTP server did not accept the message");
  }
}

export async function consumeSignInCode(
  { config, database, clock }: SignInCodeDependencies,
  email: string,
  code: string,
): Promise<void> {
  const { emailHash, codeHash } = hashCredentials(config, email, code);
  const hasEmailHash = eq(signInCodes.emailHash, emailHash);

  // The attempt is counted before the comparison, so concurrent requests cannot exceed MAX_ATTEMPT_COUNT.
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        hasEmailHash,
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, clock.getCurrentTime()),
      ),
    );
  if (attempt.rowCount === 1) {
    const deletion = await database.delete(signInCodes).where(and(hasEmailHash, eq(signInCodes.codeHash, codeHash)));
    if (deletion.rowCount === 1) return;
  }
  throw new ProblemError(
    "invalid_code",
    `code is incorrect, expired, already used or over ${MAX_ATTEMPT_COUNT} attempts`,
  );
}
