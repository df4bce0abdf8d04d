import type { IdentityKeySets } from "./features/auth";
import type { Coach } from "./features/coach";
import type { PurchaseVerifier } from "./features/premium";
import type { Clock } from "./shared/clock";
import type { Config } from "./shared/config";
import type { Database } from "./shared/database";
import type { Logger } from "./shared/logger";
import type { Mailer } from "./shared/mailer";
import type { MediaStorage } from "./shared/media";

/** What both the API and the worker need. */
export interface CommonDependencies {
  config: Config;
  database: Database;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  mediaStorage: MediaStorage;
}

export interface AppDependencies extends CommonDependencies {
  identityKeySets: IdentityKeySets;
  coach: Coach;
  purchaseVerifier?: PurchaseVerifier;
}
