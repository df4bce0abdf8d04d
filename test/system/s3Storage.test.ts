import { afterAll, describe, expect, it } from "vitest";
import { checkMeal, createTestApiWithWorker } from "../clips";
import { defineMediaStorageTests } from "../clips/mediaStorageContract";
import { createTestUser, planMeal } from "../support";
import { startSeaweedFs } from "./support/seaweedFs";

const seaweedFs = await startSeaweedFs();
afterAll(seaweedFs.stopServer);
const api = await createTestApiWithWorker({ environment: { ...seaweedFs.variables, MEDIA_DIR: "" } });
afterAll(api.closeApi);

describe("S3 storage on SeaweedFS", () => {
  defineMediaStorageTests(() => api.mediaStorage);

  it.each([
    ["video", "video/mp4"],
    ["thumbnail", "image/jpeg"],
  ])("serves the %s of a checked clip", async (mediaPath, contentType) => {
    const user = await createTestUser(api);
    const meal = await checkMeal(api, user, await planMeal(user));

    const response = await user.sendRequest("GET", `/clips/${meal.latestClip.id}/${mediaPath}`);

    expect(response).toMatchObject({ statusCode: 200, headers: { "content-type": contentType } });
  });
});
