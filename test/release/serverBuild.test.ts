import { execa } from "execa";
import { afterAll, expect, it } from "vitest";
import { createClipForm } from "../clips";
import { encodeClip } from "../fakes/clipEncoder";
import { createTestEnvironment } from "../support";
import { createHttpUser, planToday, pollVerdict, postClip, waitUntilHealthy } from "../system/support";
import { listBundleSources, TOOLING_SOURCE_PATTERN } from "./bundleSources";

await execa({ env: { NODE_ENV: "production" } })`npm run build`;
const { variables, inbox, destroyEnvironment } = await createTestEnvironment();
const baseUrl = variables.PUBLIC_URL;
const server = execa({ env: variables, extendEnv: false, reject: false })`${process.execPath} api/dist/main.js`;
await waitUntilHealthy(server, baseUrl);

afterAll(async () => {
  server.kill();
  await server;
  await destroyEnvironment();
});

it("bundles the server's source", async () => {
  expect(await listBundleSources("api/dist")).toContain("../src/main.ts");
});

it("bundles no dev or test source", async () => {
  expect(await listBundleSources("api/dist")).not.toContainEqual(expect.stringMatching(TOOLING_SOURCE_PATTERN));
});

it("has no dev route", async () => {
  expect((await fetch(`${baseUrl}/dev/state`)).status).toBe(404);
});

it("serves the console", async () => {
  expect((await fetch(`${baseUrl}/console`)).headers.get("content-type")).toContain("text/html");
});

it("fails a clip without food using the bundled classifier", async () => {
  const user = await createHttpUser(baseUrl, inbox);
  const [meal] = await planToday(user, ["oatmeal"]);
  const form = createClipForm(await encodeClip(), { plannedMealId: meal.id, capturedAt: new Date().toISOString() });

  const result = await pollVerdict(baseUrl, user, await postClip(baseUrl, user, form));

  expect(result.reasonCode).toBeOneOf(["no_food", "too_blurred", "empty_plate"]);
});
