import type { AppDependencies } from "../dependencies";
import { createIdentityKeySets } from "../features/auth";
import { createCoach } from "../features/coach";
import type { Clock } from "../shared/clock";
import { verifyVariable, type Config } from "../shared/config";
import type { App } from "../shared/http";
import { createCommonDependencies } from "./commonDependencies";

export async function createAppDependencies(config: Config, clock: Clock): Promise<AppDependencies> {
  return {
    ...(await createCommonDependencies(config, clock)),
    identityKeySets: createIdentityKeySets(),
    coach: createCoach(config),
  };
}

export function startListening(app: App, { host, port }: Config): Promise<void> {
  return verifyVariable("HOST or PORT", app.listen({ host, port }));
}
