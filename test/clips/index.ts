export * from "./clipForm";
export * from "./testClips";
export * from "./testWorker";
