import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { boundariesConfig } from "./eslint.boundaries.js";

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "mobile/test/**"];

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/.venv/", "**/expo-env.d.ts", ".data/"]),
  expoConfig,
  {
    settings: {
      "import/ignore": ["node_modules"],
      "import/resolver": { typescript: { project: "mobile/tsconfig.json" } },
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [boundariesConfig],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["mobile/{app,src}/**"],
    rules: { "no-restricted-globals": ["error", "__DEV__", "document", "localStorage", "navigator", "window"] },
  },
]);
