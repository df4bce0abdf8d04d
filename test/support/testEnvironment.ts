import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import getPort from "get-port";
import { startSmtpInbox, type SmtpInbox } from "./smtpInbox";
import { createTestDatabase } from "./testDatabase";

export const REVIEWER_EMAIL = "reviewer@example.com";
export const SECOND_REVIEWER_EMAIL = "second-reviewer@example.com";

export interface TestEnvironment {
  /** The environment variables of a production server. */
  variables: Record<string, string> & Record<"DATABASE_URL" | "PUBLIC_URL" | "SESSION_SECRET" | "MEDIA_DIR", string>;
  inbox: SmtpInbox;
  destroyEnvironment(): Promise<void>;
}

/** Creates what a server needs: an empty database, an SMTP inbox, a media directory and a free port. */
export async function createTestEnvironment(): Promise<TestEnvironment> {
  const testDatabase = await createTestDatabase();
  const inbox = await startSmtpInbox();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "triplate-media-"));
  const port = await getPort({ host: "127.0.0.1" });
  return {
    variables: {
      DATABASE_URL: testDatabase.url,
      HOST: "127.0.0.1",
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      SESSION_SECRET: randomBytes(32).toString("hex"),
      SMTP_URL: inbox.url,
      MAIL_FROM: "Triplate <no-reply@example.com>",
      MEDIA_DIR: mediaDirectory,
      REVIEWER_EMAILS: `${REVIEWER_EMAIL},${SECOND_REVIEWER_EMAIL}`,
      SIGN_IN_REQUESTS_PER_HOUR: "100000",
      LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
    },
    inbox,
    async destroyEnvironment() {
      await inbox.stopInbox();
      await testDatabase.dropDatabase();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
