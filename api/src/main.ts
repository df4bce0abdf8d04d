// The production entry point: the API, and one worker as its child process.
import { createApp } from "./app";
import { createAppDependencies, startListening } from "./process/apiProcess";
import { registerShutdownHandler, runEntryPoint } from "./process/lifecycle";
import { superviseWorkerProcess } from "./process/workerSupervisor";
import { systemClock } from "./shared/clock";
import { loadConfig } from "./shared/config";

await runEntryPoint(async () => {
  const dependencies = await createAppDependencies(loadConfig(process.env), systemClock);
  const app = await createApp(dependencies);
  await startListening(app, dependencies.config);
  const supervisor = superviseWorkerProcess(import.meta.url, dependencies.logger);
  registerShutdownHandler(dependencies, () => Promise.all([app.close(), supervisor.stopWorkerProcess()]));
});
