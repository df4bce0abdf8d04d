import fastifyStatic from "@fastify/static";
import type { AppDependencies } from "./dependencies";
import { registerAuthRoutes } from "./features/auth";
import { registerCheckRoutes } from "./features/checks";
import { registerClipRoutes } from "./features/clips";
import { registerCoachRoutes } from "./features/coach";
import { registerDishRoutes, seedDishes } from "./features/dishes";
import { registerLegalRoutes } from "./features/legal";
import { registerMealRoutes } from "./features/meals";
import { registerPremiumRoutes } from "./features/premium";
import { registerPrivacyRoutes } from "./features/privacy";
import { registerProgressRoutes } from "./features/progress";
import { registerReviewRoutes } from "./features/reviews";
import { registerUserRoutes } from "./features/users";
import { registerHealthRoute } from "./shared/health";
import { createHttpServer, type App } from "./shared/http";
import { registerOpenApi } from "./shared/openApi";
import { CONSOLE_BUILD_DIRECTORY } from "./shared/paths";

/** Seeds the catalog and registers every route. `dependencies.database` must be migrated. */
export async function createApp(dependencies: AppDependencies): Promise<App> {
  const { config, database, logger } = dependencies;
  await seedDishes(database, config.dishPhotoDirectory);

  const app = createHttpServer(config, logger);
  await registerOpenApi(app);
  await app.register(fastifyStatic, { root: CONSOLE_BUILD_DIRECTORY, prefix: "/console", redirect: true });
  registerHealthRoute(app, dependencies);

  await registerAuthRoutes(app, dependencies);
  await registerDishRoutes(app, dependencies);
  registerUserRoutes(app, dependencies);
  registerMealRoutes(app, dependencies);
  await registerClipRoutes(app, dependencies);
  await registerCheckRoutes(app, dependencies);
  registerReviewRoutes(app, dependencies);
  registerProgressRoutes(app, dependencies);
  registerPremiumRoutes(app, dependencies);
  registerCoachRoutes(app, dependencies);
  registerPrivacyRoutes(app, dependencies);
  registerLegalRoutes(app);
  return app;
}
