const { readdirSync } = require("node:fs");
const { dirname, join } = require("node:path");

const setupFile = require.resolve("./test/setup.ts");
const mockDirectory = join(dirname(setupFile), "mocks");
const mockFiles = readdirSync(mockDirectory).map(fileName => join(mockDirectory, fileName));

process.env.TZ = "UTC";

module.exports = {
  // The first test of a file also compiles the routes.
  testTimeout: 180_000,
  projects: ["ios", "android"].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: [...mockFiles, setupFile],
    moduleNameMapper: { "^@/assets/(.*)$": "<rootDir>/assets/$1", "^@/(.*)$": "<rootDir>/src/$1" },
  })),
};
