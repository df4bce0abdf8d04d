import { defineConfig } from "tsdown";

export default defineConfig({
  entry: ["src/main.ts", "src/apiMain.ts", "src/workerMain.ts"],
  target: "node20",
  fixedExtension: false,
  sourcemap: true,
  // The contract is TypeScript source, which Node cannot load.
  deps: { alwaysBundle: ["@triplate/contract"] },
});
