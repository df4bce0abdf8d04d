import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { listBundleSources, TOOLING_SOURCE_PATTERN } from "./bundleSources";
import { runExpoCli } from "./expoCli";

const outputRoot = await mkdtemp(path.join(tmpdir(), "triplate-bundles-"));
afterAll(() => rm(outputRoot, { recursive: true }));

function exportBundle(projectDirectory: string, platform: string, outputDirectory: string) {
  return runExpoCli(projectDirectory, [
    "export",
    "--platform",
    platform,
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ]);
}

describe.each(["ios", "android"])("production %s bundle", platform => {
  const outputDirectory = path.join(outputRoot, `production-${platform}`);
  beforeAll(async () => {
    await exportBundle("mobile", platform, outputDirectory);
  });

  it("is Hermes bytecode", async () => {
    expect(await readdir(outputDirectory, { recursive: true })).toContainEqual(expect.stringMatching(/\.hbc$/));
  });

  it("contains the routes", async () => {
    expect(await listBundleSources(outputDirectory)).toContainEqual(expect.stringContaining("app/capture.tsx"));
  });

  it("contains no dev or test source", async () => {
    expect(await listBundleSources(outputDirectory)).not.toContainEqual(expect.stringMatching(TOOLING_SOURCE_PATTERN));
  });
});

it.each(["ios", "android"])("bundles dev/phone for %s with the local Billing", async platform => {
  const outputDirectory = path.join(outputRoot, `dev-${platform}`);

  await exportBundle("dev/phone", platform, outputDirectory);

  expect(await listBundleSources(outputDirectory)).toContainEqual(expect.stringContaining("dev/billing/localBilling"));
});
