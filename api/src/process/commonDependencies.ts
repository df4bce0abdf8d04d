import { access, constants, mkdir } from "node:fs/promises";
import type { CommonDependencies } from "../dependencies";
import type { Clock } from "../shared/clock";
import { verifyVariable, type Config } from "../shared/config";
import { connectDatabase, migrateDatabase } from "../shared/database";
import { createLogger } from "../shared/logger";
import { createSmtpMailer } from "../shared/mailer";
import { createMediaStorage } from "../shared/media";

async function createWritableDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await access(directory, constants.W_OK);
}

/** Verifies the configured resources, and migrates the database. */
export async function createCommonDependencies(config: Config, clock: Clock): Promise<CommonDependencies> {
  if (config.mediaDirectory) await verifyVariable("MEDIA_DIR", createWritableDirectory(config.mediaDirectory));
  if (config.dishPhotoDirectory) await verifyVariable("DISH_PHOTO_DIR", access(config.dishPhotoDirectory));

  const logger = createLogger(config.logLevel);
  const database = connectDatabase(config.databaseUrl, logger);
  await verifyVariable("DATABASE_URL", database.$client.query("select 1"));
  await migrateDatabase(database);

  return {
    config,
    database,
    logger,
    clock,
    mailer: createSmtpMailer(config),
    mediaStorage: createMediaStorage(config),
  };
}
