import { readdir, readFile } from "node:fs/promises";
import path from "node:path";

export const TOOLING_SOURCE_PATTERN = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;

/** Lists the files of this repository that the source maps under `outputDirectory` name. */
export async function listBundleSources(outputDirectory: string) {
  const fileNames = await readdir(outputDirectory, { recursive: true });
  const sources: string[] = [];
  for (const fileName of fileNames.filter(name => name.endsWith(".map"))) {
    sources.push(...JSON.parse(await readFile(path.join(outputDirectory, fileName), "utf8")).sources);
  }
  return sources.filter(source => !source.includes("node_modules/"));
}
