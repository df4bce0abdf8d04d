import { randomBytes } from "node:crypto";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { ConfigError, loadConfig, type Config } from "../../api/src/shared/config";
import { createStoredValue, DATA_DIRECTORY } from "./dataDirectory";
import { DATABASE_URL } from "./postgres";

export const SMTP_PORT = Number(process.env.SMTP_PORT || 1025);
export const INBOX_PORT = Number(process.env.INBOX_PORT || 1080);
export const INBOX_URL = `http://127.0.0.1:${INBOX_PORT}`;
export const TEST_LOGINS = { user: "user@example.com", reviewer: "reviewer@example.com" };

function loadSessionSecret(): string {
  const sessionSecret = createStoredValue("session-secret", "");
  if (!sessionSecret.readValue()) sessionSecret.writeValue(randomBytes(32).toString("hex"));
  return sessionSecret.readValue();
}

/** The production configuration with a default for every variable. Mail always goes to the local inbox. */
export function loadDevConfig(): Config {
  const port = process.env.PORT || "3000";
  return loadConfig({
    PUBLIC_URL: `http://localhost:${port}`,
    SESSION_SECRET: loadSessionSecret(),
    MAIL_FROM: "Triplate <no-reply@example.com>",
    MEDIA_DIR: path.join(DATA_DIRECTORY, "media"),
    REVIEWER_EMAILS: TEST_LOGINS.reviewer,
    SIGN_IN_REQUESTS_PER_HOUR: "1000",
    CLIP_UPLOADS_PER_HOUR: "1000",
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL,
    PORT: port,
    SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
  });
}

export function getLanAddress(): string {
  const address =
    process.env.LAN_ADDRESS ||
    Object.values(networkInterfaces())
      .flat()
      .find(entry => entry?.family === "IPv4" && !entry.internal)?.address;
  if (!address)
    throw new ConfigError("No network interface has an IPv4 address. Connect to a network, or set LAN_ADDRESS.");
  return address;
}

/** Serves plaintext HTTP on every interface, for a development build on a phone. */
export function loadLanConfig(): Config {
  const config = loadDevConfig();
  return { ...config, host: "0.0.0.0", publicUrl: `http://${getLanAddress()}:${config.port}`, isHttpsRequired: false };
}
