import boundaries from "eslint-plugin-boundaries";

const ELEMENTS = [
  { type: "contract", pattern: "contract/src" },
  { type: "api-shared", pattern: "api/src/shared" },
  { type: "api", pattern: "api" },
  { type: "console", pattern: "console" },
  { type: "routes", pattern: "mobile/app" },
  { type: "app", pattern: "mobile/src/app" },
  { type: "widget", pattern: "mobile/src/widgets/*" },
  { type: "feature", pattern: "mobile/src/features/*" },
  { type: "entity", pattern: "mobile/src/entities/*" },
  { type: "shared", pattern: "mobile/src/shared" },
  { type: "tooling", pattern: ["art", "bench", "dev", "test", "mobile/test"] },
].map(element => ({ ...element, partialMatch: false }));

function allowImports(type, targetTypes) {
  return { from: { element: { type } }, allow: { to: { element: { type: targetTypes } } } };
}

// A slice is imported only through its index.ts.
function allowSliceImports(type, targetTypes) {
  return {
    from: { element: { type } },
    allow: { to: { element: { type: targetTypes, fileInternalPath: "index.ts" } } },
  };
}

const POLICIES = [
  allowImports("*", ["contract"]),
  allowImports("tooling", ["*"]),
  allowImports("api", ["api-shared"]),
  allowImports("routes", ["app"]),
  allowImports(["routes", "app", "widget", "feature", "entity"], ["shared"]),
  allowSliceImports(["routes", "app"], ["widget", "feature", "entity"]),
  allowSliceImports("widget", ["feature", "entity"]),
  allowSliceImports(["feature", "entity"], ["entity"]),
];

export const boundariesConfig = {
  plugins: { boundaries },
  settings: { "boundaries/elements": ELEMENTS },
  rules: { "boundaries/dependencies": ["error", { default: "disallow", policies: POLICIES }] },
};
