import type { IdentityKeySets } from "./features/auth";
import type { Clock } from "./shared/clock";
import type { Config } from "./shared/config";
import type { Database } from "./shared/database";
import type { Logger } from "./shared/logger";
import type { Mailer } from "./shared/mailer";
import type { MediaStorage } from "./shared/media";

export interface AppDependencies {
  config: Config;
  database: Database;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  identityKeySets: IdentityKeySets;
}
