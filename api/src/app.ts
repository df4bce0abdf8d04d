import fastifyStatic from "@fastify/static";
import type { AppDependencies } from "./dependencies";
import { registerAuthRoutes } from "./features/auth";
import { registerDishRoutes, seedDishes } from "./features/dishes";
import { registerMealRoutes } from "./features/meals";
import { registerProgressRoutes } from "./features/progress";
import { registerUserRoutes } from "./features/users";
import { registerHealthRoute } from "./shared/health";
import { createHttpServer, type App } from "./shared/http";
import { registerOpenApi } from "./shared/openApi";
import { CONSOLE_BUILD_DIRECTORY } from "./shared/paths";

/** Seeds the catalog and registers every route. `dependencies.database` must be migrated. */
export async function createApp(dependencies: AppDependencies): Promise<App> {
  const { config, database, logger } = dependencies;
  await seedDishes(database, config.dishPhotoDirectory);

  const app = await createHttpServer(config, logger);
  await registerOpenApi(app);
  await app.register(fastifyStatic, { root: CONSOLE_BUILD_DIRECTORY, prefix: "/console", redirect: true });
  registerHealthRoute(app, dependencies);

  await registerAuthRoutes(app, dependencies);
  await registerDishRoutes(app, dependencies);
  registerUserRoutes(app, dependencies);
  registerMealRoutes(app, dependencies);
  registerProgressRoutes(app, dependencies);
  return app;
}
