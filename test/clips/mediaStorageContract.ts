import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import type { MediaStorage } from "../../api/src/shared/media";

/** Defines the tests that every MediaStorage implementation must pass. */
export function defineMediaStorageTests(getStorage: () => MediaStorage): void {
  async function saveTestFile(userId: string, content = "video") {
    const key = `${userId}/${randomUUID()}/video.mp4`;
    await getStorage().saveFile(key, Buffer.from(content));
    return key;
  }

  it("reads a saved file", async () => {
    const key = await saveTestFile(randomUUID(), "first");

    expect(String(await getStorage().readFile(key))).toBe("first");
  });

  it("replaces a file that has the same key", async () => {
    const key = await saveTestFile(randomUUID(), "first");

    await getStorage().saveFile(key, Buffer.from("second"));

    expect(String(await getStorage().readFile(key))).toBe("second");
  });

  it("returns undefined for an unknown key", async () => {
    expect(await getStorage().readFile(`${randomUUID()}/video.mp4`)).toBeUndefined();
  });

  it("deletes every file below a directory", async () => {
    const userId = randomUUID();
    const keys = [await saveTestFile(userId), await saveTestFile(userId)];

    await getStorage().deleteDirectory(userId);

    expect(await Promise.all(keys.map(key => getStorage().readFile(key)))).toEqual([undefined, undefined]);
  });

  it("keeps the files of other directories", async () => {
    const key = await saveTestFile(randomUUID());

    await getStorage().deleteDirectory(randomUUID());

    expect(await getStorage().readFile(key)).toBeDefined();
  });
}
