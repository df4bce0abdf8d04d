// The production entry point of an API process without a worker.
import { createApp } from "./app";
import { createAppDependencies, startListening } from "./process/apiProcess";
import { registerShutdownHandler, runEntryPoint } from "./process/lifecycle";
import { systemClock } from "./shared/clock";
import { loadConfig } from "./shared/config";

await runEntryPoint(async () => {
  const dependencies = await createAppDependencies(loadConfig(process.env), systemClock);
  const app = await createApp(dependencies);
  await startListening(app, dependencies.config);
  registerShutdownHandler(dependencies, () => app.close());
});
