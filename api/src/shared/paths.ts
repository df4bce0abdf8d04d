import { createRequire } from "node:module";
import path from "node:path";

// Resolved by package name, because this module's depth differs between src/ and dist/.
const apiDirectory = path.dirname(createRequire(import.meta.url).resolve("@triplate/api/package.json"));

export const CATALOG_DIRECTORY = path.join(apiDirectory, "catalog");
export const MIGRATIONS_DIRECTORY = path.join(apiDirectory, "migrations");
export const MODELS_DIRECTORY = path.join(apiDirectory, "models");
export const CONSOLE_BUILD_DIRECTORY = path.join(apiDirectory, "../console/dist");
