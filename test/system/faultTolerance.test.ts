import assert from "node:assert/strict";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import getPort from "get-port";
import pg from "pg";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { createClipForm, createUniqueClip } from "../clips";
import { createTestEnvironment } from "../support";
import {
  createHttpUser,
  FAILING_DISH_ID,
  isProcessRunning,
  killProcess,
  PASSING_DISH_ID,
  planToday,
  postClip,
  startApiProcess,
  startFakeWorkerProcess,
} from "./support";

const CLIP_COUNT = 200;
const RETRY_OPTIONS = { timeout: 150_000, interval: 200 };

const { variables, inbox, destroyEnvironment } = await createTestEnvironment();
const pool = new pg.Pool({ connectionString: variables.DATABASE_URL });
const apiPorts = [variables.PORT, String(await getPort({ host: variables.HOST }))];
const apiUrls = apiPorts.map(port => `http://${variables.HOST}:${port}`);
const servers = [
  { name: "api-1", startProcess: startApiProcess, environment: { PORT: apiPorts[0] } },
  { name: "worker-1", startProcess: startFakeWorkerProcess, environment: { CHECK_DELAY_MS: "100" } },
  { name: "api-2", startProcess: startApiProcess, environment: { PORT: apiPorts[1] } },
  { name: "worker-2", startProcess: startFakeWorkerProcess, environment: { CHECK_DELAY_MS: "100" } },
];
const processes = new Map();

async function startServer({ name, startProcess, environment }) {
  processes.set(name, await startProcess({ ...variables, ...environment, PGAPPNAME: name, LOG_LEVEL: "silent" }));
}

async function killAndRestartServer(server) {
  const child = processes.get(server.name);
  assert(isProcessRunning(child), `${server.name} exited after losing its database connections`);
  await killProcess(child);
  await startServer(server);
}

// Repeated for half a second, so that connections are also terminated inside transactions.
async function terminateConnections({ name }) {
  for (let count = 0; count < 10; count++) {
    await pool.query(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1",
      [name],
    );
    await setTimeout(50);
  }
}

async function createAccount(index) {
  const user = await createHttpUser(apiUrls[0], inbox);
  const dinnerDishId = index % 3 === 0 ? FAILING_DISH_ID : PASSING_DISH_ID;
  return { user, meals: await planToday(user, [PASSING_DISH_ID, PASSING_DISH_ID, dinnerDishId]) };
}

/** Repeats one request, alternating between the API processes, until it is accepted. */
function uploadWithRetries({ user, meal }, index) {
  const form = createClipForm(createUniqueClip(), { plannedMealId: meal.id, capturedAt: new Date().toISOString() });
  let requestIndex = index;
  return vi.waitFor(() => postClip(apiUrls[requestIndex++ % apiUrls.length], user, form), RETRY_OPTIONS);
}

async function selectRows(query) {
  return (await pool.query(query)).rows;
}

afterAll(async () => {
  await Promise.all([...processes.values()].map(killProcess));
  await pool.end();
  await destroyEnvironment();
});

describe("two API processes and two workers, each disconnected and killed during uploads", () => {
  const accounts = [];
  const acceptedClipIds = [];

  beforeAll(async () => {
    await Promise.all(servers.map(startServer));
    for (let index = 0; index < CLIP_COUNT / 3; index++) accounts.push(await createAccount(index));
    const plannedUploads = accounts.flatMap(({ user, meals }) => meals.map(meal => ({ user, meal })));
    const faults = [terminateConnections, killAndRestartServer].flatMap(injectFault =>
      servers.map(server => ({ server, injectFault })),
    );

    for (const { server, injectFault } of faults) {
      const uploads = plannedUploads.splice(0, CLIP_COUNT / faults.length).map(uploadWithRetries);
      // A worker's fault starts during one of its checks, and an API's during the uploads.
      await (server.name.startsWith("worker") ? once(processes.get(server.name), "message") : Promise.race(uploads));
      await injectFault(server);
      acceptedClipIds.push(...(await Promise.all(uploads)));
    }
    await vi.waitUntil(async () => (await selectRows("select from pending_checks")).length === 0, RETRY_OPTIONS);
  }, 600_000);

  it("stores exactly one verdict for each accepted clip", async () => {
    const checks = await selectRows("select clip_id from meal_checks");

    expect(acceptedClipIds).toHaveLength(CLIP_COUNT);
    expect(checks.map(check => check.clip_id).sort()).toEqual(acceptedClipIds.toSorted());
  });

  it("records no verdict from the timeout or the attempt limit", async () => {
    expect(await selectRows("select clip_id from meal_checks where reason_code = 'check_unavailable'")).toEqual([]);
  });

  it("applies every verdict to its meal", async () => {
    const outcomes = await selectRows(`
      select distinct verdict, status from planned_meals
      join meal_clips on planned_meal_id = planned_meals.id
      left join meal_checks on clip_id = meal_clips.id
      order by verdict
    `);

    expect(outcomes).toEqual([
      { verdict: "match", status: "done" },
      { verdict: "no_match", status: "failed" },
    ]);
  });

  it("reports streaks that equal a recalculation from the meals", async () => {
    for (const { user, meals } of accounts) {
      const finalMeals = await user.fetchJson("GET", `/plan?from=${meals[0].date}&to=${meals[0].date}`);
      const expectedLength = finalMeals.every(meal => meal.status === "done") ? 1 : 0;

      expect(await user.fetchJson("GET", "/streak")).toMatchObject({
        current: expectedLength,
        longest: expectedLength,
      });
    }
  });
});
