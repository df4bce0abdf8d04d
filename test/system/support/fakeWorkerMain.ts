// A worker process with the fake meal checker. It sends its parent "ready", and "checking" as each check starts.
import { createCommonDependencies } from "../../../api/src/process/commonDependencies";
import { registerShutdownHandler } from "../../../api/src/process/lifecycle";
import { systemClock } from "../../../api/src/shared/clock";
import { loadConfig } from "../../../api/src/shared/config";
import { startWorker } from "../../../api/src/worker";
import { createFakeMealChecker } from "../../fakes/fakeMealChecker";
import { CRASHING_DISH_ID, FAILING_DISH_ID } from "./fakeCheckerDishes";

const fakeChecker = createFakeMealChecker();
fakeChecker.setDelay(Number(process.env.CHECK_DELAY_MS ?? 0));

const dependencies = await createCommonDependencies(loadConfig(process.env), systemClock);
const worker = await startWorker({
  ...dependencies,
  mealChecker: {
    checkMeal(input) {
      // Like a segmentation fault in the decoder, SIGKILL runs no cleanup code.
      if (input.dish.id === CRASHING_DISH_ID) process.kill(process.pid, "SIGKILL");
      process.send?.("checking");
      fakeChecker.setVerdict(input.dish.id === FAILING_DISH_ID ? "no_match" : "match");
      return fakeChecker.checkMeal(input);
    },
  },
});
registerShutdownHandler(dependencies, worker.stopWorker);
process.send?.("ready");
