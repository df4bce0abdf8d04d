import { once } from "node:events";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { CHECK_LEASE_MS } from "../../api/src/features/clips";
import { createClipForm, createUniqueClip } from "../clips";
import { createTestEnvironment } from "../support";
import {
  CRASHING_DISH_ID,
  createHttpUser,
  killProcess,
  PASSING_DISH_ID,
  planToday,
  pollVerdict,
  postClip,
  startApiProcess,
  startFakeWorkerProcess,
} from "./support";

const { variables, inbox, destroyEnvironment } = await createTestEnvironment();
const baseUrl = variables.PUBLIC_URL;
const apiProcess = await startApiProcess(variables);
afterAll(async () => {
  await killProcess(apiProcess);
  await destroyEnvironment();
});

async function startTestWorker(checkDelayMs = 0) {
  const worker = await startFakeWorkerProcess({
    ...variables,
    CHECK_DELAY_MS: String(checkDelayMs),
    LOG_LEVEL: "silent",
  });
  onTestFinished(() => killProcess(worker));
  return worker;
}

async function uploadClipOfDish(dishId) {
  const user = await createHttpUser(baseUrl, inbox);
  const [meal] = await planToday(user, [dishId]);
  const form = createClipForm(createUniqueClip(), { plannedMealId: meal.id, capturedAt: new Date().toISOString() });
  const clipId = await postClip(baseUrl, user, form);
  return { waitForVerdict: () => pollVerdict(baseUrl, user, clipId) };
}

describe("worker process", () => {
  it("finishes its running check on SIGTERM", async () => {
    const worker = await startTestWorker(1000);
    const [clip] = await Promise.all([uploadClipOfDish(PASSING_DISH_ID), once(worker, "message")]);

    worker.kill("SIGTERM");

    expect((await clip.waitForVerdict()).verdict).toBe("match");
  });

  it("renews the lease of a slow check, so that no second worker repeats it", async () => {
    const workers = await Promise.all([1, 2].map(() => startTestWorker(CHECK_LEASE_MS * 1.5)));
    let startedCheckCount = 0;
    for (const worker of workers) worker.on("message", () => startedCheckCount++);

    await (await uploadClipOfDish(PASSING_DISH_ID)).waitForVerdict();

    expect(startedCheckCount).toBe(1);
  });

  it("fails only the clip that crashes it three times", async () => {
    const clips = [await uploadClipOfDish(CRASHING_DISH_ID), await uploadClipOfDish(PASSING_DISH_ID)];

    for (let crashCount = 0; crashCount < 3; crashCount++) await once(await startTestWorker(), "exit");
    await startTestWorker();

    const results = await Promise.all(clips.map(clip => clip.waitForVerdict()));
    expect(results.map(result => result.reasonCode)).toEqual(["check_unavailable", "matched"]);
  });
});
