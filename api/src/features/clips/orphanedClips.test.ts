import { readdir } from "node:fs/promises";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createFailedMeal, createTestApiWithWorker } from "../../../../test/clips";
import { createTestUser, TEST_DATE } from "../../../../test/support";
import { mealClips } from "./models";
import { deleteOrphanedClips } from "./orphanedClips";

const api = await createTestApiWithWorker();
afterAll(api.closeApi);

describe("deleteOrphanedClips after one of two failed slots is cleared", () => {
  let user, remainingClipId;
  beforeAll(async () => {
    user = await createTestUser(api);
    remainingClipId = (await createFailedMeal(api, user, { slot: "lunch" })).latestClip.id;
    await createFailedMeal(api, user, { slot: "dinner" });
    await user.sendRequest("PUT", `/plan?from=${TEST_DATE}&to=${TEST_DATE}`, [
      { date: TEST_DATE, slot: "dinner", dishId: null },
    ]);

    await deleteOrphanedClips(api.database, api.mediaStorage);
  });

  it("leaves only the files of the remaining meal", async () => {
    expect(await readdir(path.join(api.config.mediaDirectory, user.id))).toEqual([remainingClipId]);
  });

  it("leaves only the row of the remaining meal", async () => {
    expect(await api.database.select().from(mealClips)).toMatchObject([{ id: remainingClipId }]);
  });
});
