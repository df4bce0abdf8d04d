import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, describe } from "vitest";
import { defineMediaStorageTests } from "../../../../test/clips/mediaStorageContract";
import { createDirectoryStorage } from "./directoryStorage";

const mediaDirectory = await mkdtemp(path.join(tmpdir(), "triplate-media-"));
afterAll(() => rm(mediaDirectory, { recursive: true }));

describe("directory storage", () => {
  defineMediaStorageTests(() => createDirectoryStorage(mediaDirectory));
});
