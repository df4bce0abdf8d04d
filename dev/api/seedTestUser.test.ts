import { afterAll, expect, it } from "vitest";
import { plannedMeals } from "../../api/src/features/meals";
import { createTestApi, createTestUser } from "../../test/support";
import { TEST_LOGINS } from "./environment";
import { seedTestUser } from "./seedTestUser";

const api = await createTestApi();
afterAll(api.closeApi);
await seedTestUser(api);

it("creates a history whose longest streak exceeds the current one", async () => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const user = await createTestUser(api, { email: TEST_LOGINS.user, timeZone });

  expect((await user.sendRequest("GET", "/streak")).json()).toMatchObject({ current: 5, longest: 12 });
});

it("inserts no meals on a second call", async () => {
  const mealCount = await api.database.$count(plannedMeals);

  await seedTestUser(api);

  expect(await api.database.$count(plannedMeals)).toBe(mealCount);
});
