import { startWorker } from "../../api/src/worker";
import { createFakeMealChecker, type FakeMealChecker } from "../fakes/fakeMealChecker";
import { createTestApi, type TestApi, type TestApiOptions } from "../support";

/** Creates the test API with a real worker, in the same process, that uses the fake meal checker. */
export async function createTestApiWithWorker(
  options?: TestApiOptions,
): Promise<TestApi & { mealChecker: FakeMealChecker }> {
  const api = await createTestApi(options);
  const mealChecker = createFakeMealChecker();
  const worker = await startWorker({ ...api, mealChecker });
  return {
    ...api,
    mealChecker,
    async closeApi() {
      await worker.stopWorker();
      await api.closeApi();
    },
  };
}
