import { EventEmitter, once } from "node:events";
import { readdir } from "node:fs/promises";
import { eq } from "drizzle-orm";
import { afterAll, afterEach, describe, expect, it, vi } from "vitest";
import { createTestApiWithWorker, uploadClip } from "../../../../test/clips";
import { createPopulatedUser } from "../../../../test/privacy/populatedUser";
import {
  createTestUser,
  planMeal,
  REVIEWER_EMAIL,
  signInByEmail,
  TEST_TIME,
  type TestUser,
} from "../../../../test/support";
import { purchases } from "../premium";
import { users } from "../users";
import { purgeDeletedAccounts } from "./deletion";

// The first two hold no user data. Purchases are kept, unlinked from the user.
const RETAINED_TABLES = ["rate_limits", "reviewer_notifications", "purchases"];
const WAIT_OPTIONS = { timeout: 20_000 };

const api = await createTestApiWithWorker();
const pool = api.database.$client;
afterAll(api.closeApi);
afterEach(async () => {
  vi.restoreAllMocks();
  await purgeAfterDelay();
  api.clock.setTime(TEST_TIME);
});

function deleteAccount(user: TestUser) {
  return user.sendRequest("DELETE", "/me");
}

async function purgeAfterDelay() {
  api.clock.advanceTime({ hours: 1 });
  await purgeDeletedAccounts(api);
}

async function findUserRow(user: TestUser) {
  const [row] = await api.database.select().from(users).where(eq(users.id, user.id));
  return row;
}

async function listMediaPaths(user: TestUser) {
  const paths = await readdir(api.config.mediaDirectory!, { recursive: true });
  return paths.filter(path => path.startsWith(user.id)).sort();
}

/** Reads the tables from the system catalog, so that a table added later is covered too. */
async function dumpTables() {
  const { rows: tables } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
    [RETAINED_TABLES],
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { tablename } of tables) {
    rowsByTable[tablename] = (await pool.query(`select item::text from ${tablename} item order by 1`)).rows;
  }
  return rowsByTable;
}

async function waitForBlockedQuery() {
  const query = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await vi.waitUntil(async () => (await pool.query(query)).rowCount, WAIT_OPTIONS);
}

async function waitForEmptyJobQueue() {
  await vi.waitUntil(async () => (await pool.query("select from graphile_worker.jobs")).rowCount === 0, WAIT_OPTIONS);
}

describe("DELETE /me", () => {
  it("sets deletionRequestedAt", async () => {
    const user = await createTestUser(api);

    const response = await deleteAccount(user);

    expect(response.statusCode).toBe(204);
    expect(await findUserRow(user)).toMatchObject({ deletionRequestedAt: new Date(TEST_TIME) });
  });

  it("invalidates both tokens of another device", async () => {
    const user = await createTestUser(api);
    const { sessionToken, refreshToken } = await signInByEmail(api, user.email);

    await deleteAccount(user);

    const userResponse = await api.app.inject({ url: "/me", headers: { authorization: `Bearer ${sessionToken}` } });
    const refreshResponse = await api.app.inject().post("/auth/refresh").body({ refreshToken });
    expect([userResponse.statusCode, refreshResponse.statusCode]).toEqual([401, 401]);
  });

  it("frees the e-mail address for a new, empty account", async () => {
    const { user } = await createPopulatedUser(api);
    await deleteAccount(user);

    const newUser = await createTestUser(api, { email: user.email });

    const response = await newUser.sendRequest("GET", "/export");
    expect(response.json()).toMatchObject({ plannedMeals: [], coachMessages: [], purchases: [], identities: [] });
  });

  it("revokes a reviewer's access to a shared clip", async () => {
    const { user, review } = await createPopulatedUser(api);
    const reviewer = await createTestUser(api, { email: REVIEWER_EMAIL });

    await deleteAccount(user);

    expect((await reviewer.sendRequest("GET", `/clips/${review.clipId}/video`)).statusCode).toBe(404);
  });
});

describe("purgeDeletedAccounts", () => {
  it("restores every table to its state before the user signed up", async () => {
    await createPopulatedUser(api);
    const expectedTables = await dumpTables();
    const { user } = await createPopulatedUser(api);

    await deleteAccount(user);
    await purgeAfterDelay();

    expect(await dumpTables()).toEqual(expectedTables);
  });

  it("deletes the user's media", async () => {
    const { user } = await createPopulatedUser(api);
    expect(await listMediaPaths(user)).toContainEqual(expect.stringMatching(/thumbnail\.jpg$/));

    await deleteAccount(user);
    await purgeAfterDelay();

    expect(await listMediaPaths(user)).toEqual([]);
  });

  it("keeps the media of other users", async () => {
    const { user: otherUser } = await createPopulatedUser(api);
    const expectedPaths = await listMediaPaths(otherUser);
    const { user } = await createPopulatedUser(api);

    await deleteAccount(user);
    await purgeAfterDelay();

    expect(await listMediaPaths(otherUser)).toEqual(expectedPaths);
  });

  it("unlinks the user's purchases", async () => {
    const { user, purchase } = await createPopulatedUser(api);

    await deleteAccount(user);
    await purgeAfterDelay();

    const rows = await api.database.select().from(purchases).where(eq(purchases.id, purchase.id));
    expect(rows).toEqual([{ ...purchase, userId: null }]);
  });

  it("keeps a new account with the same e-mail address", async () => {
    const user = await createTestUser(api);
    await deleteAccount(user);
    const newUser = await createTestUser(api, { email: user.email });

    await purgeAfterDelay();

    expect(await findUserRow(newUser)).toBeDefined();
  });

  it("skips an account that was deleted less than an hour ago", async () => {
    const user = await createTestUser(api);
    await deleteAccount(user);

    api.clock.advanceTime({ minutes: 59 });
    await purgeDeletedAccounts(api);

    expect(await findUserRow(user)).toBeDefined();
  });

  it("deletes the file of an upload that was in flight during the deletion", async () => {
    const user = await createTestUser(api);
    const meal = await planMeal(user);
    const saveEvents = new EventEmitter();
    const { saveFile } = api.mediaStorage;
    vi.spyOn(api.mediaStorage, "saveFile").mockImplementationOnce(async (key, data) => {
      saveEvents.emit("suspended");
      await once(saveEvents, "resume");
      await saveFile(key, data);
    });

    const upload = uploadClip(api, user, meal.id);
    await once(saveEvents, "suspended");
    const deletion = deleteAccount(user);
    await waitForBlockedQuery();
    saveEvents.emit("resume");
    await Promise.all([upload, deletion]);
    await waitForEmptyJobQueue();
    await purgeAfterDelay();

    expect(await listMediaPaths(user)).toEqual([]);
  });

  it("retries an account whose media could not be deleted", async () => {
    const { user } = await createPopulatedUser(api);
    await deleteAccount(user);
    vi.spyOn(api.mediaStorage, "deleteDirectory").mockRejectedValueOnce(new Error("storage is unavailable"));

    await purgeAfterDelay();
    await purgeDeletedAccounts(api);

    expect(await listMediaPaths(user)).toEqual([]);
  });

  it("runs as a task of the worker", async () => {
    const user = await createTestUser(api);
    await deleteAccount(user);
    api.clock.advanceTime({ hours: 1 });

    await pool.query("select graphile_worker.add_job('purge_deleted_accounts')");
    await waitForEmptyJobQueue();

    expect(await findUserRow(user)).toBeUndefined();
  });
});
