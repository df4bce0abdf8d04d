import { Directory, Paths } from "expo-file-system";

/** jest-expo backs expo-file-system with an in-memory file system, which lasts for a whole test file. */
export function listFileUris(directory) {
  return directory.list().flatMap(entry => (entry instanceof Directory ? listFileUris(entry) : [entry.uri]));
}

export function clearDirectory(directory) {
  directory.list().forEach(entry => entry.delete());
}

beforeEach(() => {
  clearDirectory(Paths.document);
  clearDirectory(Paths.cache);
});
