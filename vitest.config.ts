import { defineConfig } from "vitest/config";

const SLOW_TEST_OPTIONS = { testTimeout: 600_000, hookTimeout: 600_000, fileParallelism: false };

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    env: { ORT_DISABLE_TELEMETRY: "1" },
    projects: [
      {
        extends: true,
        test: {
          name: "server",
          include: ["{api,art,contract,console,bench,dev/api,dev/billing,test/api}/**/*.test.ts"],
          // Each file opens its own pools, and PostgreSQL allows 100 connections by default.
          maxWorkers: 3,
        },
      },
      {
        extends: true,
        test: {
          name: "e2e",
          include: ["test/e2e/**/*.test.ts"],
          globalSetup: "test/e2e/support/globalSetup.ts",
          testTimeout: 180_000,
          fileParallelism: false,
        },
      },
      { extends: true, test: { name: "release", include: ["test/release/**/*.test.ts"], ...SLOW_TEST_OPTIONS } },
      { extends: true, test: { name: "system", include: ["test/system/**/*.test.ts"], ...SLOW_TEST_OPTIONS } },
    ],
  },
});
