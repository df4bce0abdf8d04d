// The production entry point of a worker process.
import { createCommonDependencies } from "./process/commonDependencies";
import { registerShutdownHandler, runEntryPoint } from "./process/lifecycle";
import { createMealChecker } from "./process/workerProcess";
import { systemClock } from "./shared/clock";
import { loadConfig } from "./shared/config";
import { startWorker } from "./worker";

await runEntryPoint(async () => {
  const dependencies = await createCommonDependencies(loadConfig(process.env), systemClock);
  const worker = await startWorker({ ...dependencies, mealChecker: await createMealChecker(dependencies.config) });
  registerShutdownHandler(dependencies, worker.stopWorker);
});
