// The dev entry point of the worker process, which main.ts starts.
import { createCommonDependencies } from "../../api/src/process/commonDependencies";
import { registerShutdownHandler, runEntryPoint } from "../../api/src/process/lifecycle";
import { createMealChecker } from "../../api/src/process/workerProcess";
import { startWorker } from "../../api/src/worker";
import { adjustableClock } from "./adjustableClock";
import { loadDevConfig } from "./environment";
import { addVerdictSimulation } from "./simulatedVerdict";

await runEntryPoint(async () => {
  const dependencies = await createCommonDependencies(loadDevConfig(), adjustableClock);
  const mealChecker = addVerdictSimulation(await createMealChecker(dependencies.config));
  const worker = await startWorker({ ...dependencies, mealChecker });
  registerShutdownHandler(dependencies, worker.stopWorker);
});
