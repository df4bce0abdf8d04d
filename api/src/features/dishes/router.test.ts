import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Dish } from "@triplate/contract";
import { eq } from "drizzle-orm";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createTestApi, createTestUser, type TestApi } from "../../../../test/support";
import catalog from "../../../catalog/dishes.json";
import { dishes } from "./models";
import { seedDishes } from "./seedDishes";

const api = await createTestApi();
afterAll(api.closeApi);
const user = await createTestUser(api);

async function getPhotoPath(testApi: TestApi, dishId: string) {
  const response = await (await createTestUser(testApi)).sendRequest("GET", "/dishes");
  return response
    .json<Dish[]>()
    .find(dish => dish.id === dishId)!
    .photoUrl.replace(testApi.config.publicUrl, "");
}

describe("GET /dishes", () => {
  it("lists every dish of the catalog file", async () => {
    const response = await user.sendRequest("GET", "/dishes");

    expect(new Set(response.json<Dish[]>().map(dish => dish.id))).toEqual(new Set(catalog.map(dish => dish.id)));
  });

  it("returns 304 for a matching If-None-Match", async () => {
    const { etag } = (await user.sendRequest("GET", "/dishes")).headers;

    const response = await api.app.inject({
      url: "/dishes",
      headers: { ...(await user.getAuthHeaders()), "if-none-match": etag },
    });

    expect(response.statusCode).toBe(304);
  });
});

describe("GET /dishes/:id/photo", () => {
  it("serves an immutable, cross-origin WebP image without a token", async () => {
    expect((await api.app.inject(await getPhotoPath(api, "ramen"))).headers).toMatchObject({
      "content-type": "image/webp",
      "cache-control": "public, max-age=31536000, immutable",
      "cross-origin-resource-policy": "cross-origin",
    });
  });

  it.each([
    ["unknown-dish", 404],
    ["..%2Fpictures%2Framen", 400],
  ])("rejects the id %s with %i", async (dishId, status) => {
    expect((await api.app.inject(`/dishes/${dishId}/photo`)).statusCode).toBe(status);
  });
});

describe("with a photo in DISH_PHOTO_DIR", () => {
  let apiWithPhoto: TestApi;
  beforeAll(async () => {
    const photoDirectory = await mkdtemp(path.join(tmpdir(), "triplate-photos-"));
    await sharp({ create: { width: 3000, height: 2000, channels: 3, background: "red" } }).toFile(
      path.join(photoDirectory, "ramen.jpg"),
    );
    apiWithPhoto = await createTestApi({ environment: { DISH_PHOTO_DIR: photoDirectory } });
    return () => Promise.all([apiWithPhoto.closeApi(), rm(photoDirectory, { recursive: true })]);
  });

  it("changes the dish's photoUrl", async () => {
    expect(await getPhotoPath(apiWithPhoto, "ramen")).not.toBe(await getPhotoPath(api, "ramen"));
  });

  it("serves the photo downscaled", async () => {
    const response = await apiWithPhoto.app.inject("/dishes/ramen/photo");

    expect(await sharp(response.rawPayload).metadata()).toMatchObject({ format: "webp", width: 768, height: 512 });
  });
});

describe("seedDishes", () => {
  it("deactivates a dish that the catalog file does not list", async () => {
    const [dish] = await api.database.select().from(dishes).limit(1);
    await api.database.insert(dishes).values({ ...dish!, id: "removed-dish" });

    await seedDishes(api.database);

    expect(await api.database.select().from(dishes).where(eq(dishes.active, false))).toMatchObject([
      { id: "removed-dish" },
    ]);
  });
});
