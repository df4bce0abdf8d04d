import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import type { MediaStorage } from "./mediaStorage";

export function createDirectoryStorage(mediaDirectory: string): MediaStorage {
  return {
    async saveFile(key: string, data: Buffer): Promise<void> {
      const filePath = path.join(mediaDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      try {
        await fs.writeFile(temporaryPath, data);
        await fs.rename(temporaryPath, filePath);
      } catch (error) {
        await fs.rm(temporaryPath, { force: true });
        throw error;
      }
    },

    async readFile(key: string): Promise<Buffer | undefined> {
      try {
        return await fs.readFile(path.join(mediaDirectory, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return undefined;
        throw error;
      }
    },

    deleteDirectory(directoryKey: string): Promise<void> {
      return fs.rm(path.join(mediaDirectory, directoryKey), { recursive: true, force: true });
    },
  };
}
