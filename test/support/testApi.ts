import { createLocalJWKSet } from "jose";
import { createApp } from "../../api/src/app";
import type { AppDependencies } from "../../api/src/dependencies";
import { createCoach } from "../../api/src/features/coach";
import { loadConfig } from "../../api/src/shared/config";
import { connectDatabase, migrateDatabase } from "../../api/src/shared/database";
import type { App } from "../../api/src/shared/http";
import { createLogger } from "../../api/src/shared/logger";
import { createSmtpMailer } from "../../api/src/shared/mailer";
import { createMediaStorage } from "../../api/src/shared/media";
import { createFakeClock, type FakeClock } from "./fakeClock";
import type { SmtpInbox } from "./smtpInbox";
import { createTestEnvironment } from "./testEnvironment";

export const TEST_DATE = "2027-01-15";
export const TEST_TIME = `${TEST_DATE}T12:00:00.000Z`;

export interface TestApiOptions {
  /** Environment variables that are added to the defaults or replace them. */
  environment?: Record<string, string>;
  dependencies?: Partial<Omit<AppDependencies, "config" | "database" | "clock">>;
  registerRoutes?(app: App, dependencies: AppDependencies): unknown;
}

export interface TestApi extends AppDependencies {
  app: App;
  clock: FakeClock;
  inbox: SmtpInbox;
  /** Listens at `config.publicUrl` and returns it. */
  startListening(): Promise<string>;
  closeApi(): Promise<void>;
}

/** Creates the API on a new database, with real SMTP delivery and a fake clock set to TEST_TIME. */
export async function createTestApi(options: TestApiOptions = {}): Promise<TestApi> {
  const { variables, inbox, destroyEnvironment } = await createTestEnvironment();
  const config = loadConfig({ ...variables, ...options.environment });
  const logger = createLogger(config.logLevel);
  const database = connectDatabase(config.databaseUrl, logger);
  await migrateDatabase(database);

  const emptyKeySet = createLocalJWKSet({ keys: [] });
  const dependencies = {
    config,
    database,
    logger,
    clock: createFakeClock(TEST_TIME),
    mailer: createSmtpMailer(config),
    mediaStorage: createMediaStorage(config),
    identityKeySets: { apple: emptyKeySet, google: emptyKeySet },
    coach: createCoach(config),
    ...options.dependencies,
  };
  const app = await createApp(dependencies);
  await options.registerRoutes?.(app, dependencies);
  await app.ready();

  return {
    ...dependencies,
    app,
    inbox,
    startListening: () => app.listen({ host: config.host, port: config.port }),
    async closeApi() {
      await app.close();
      await database.$client.end();
      await destroyEnvironment();
    },
  };
}
