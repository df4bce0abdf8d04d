import { File, Paths } from "expo-file-system";
import { nativeClipFiles } from "./nativeClipFiles";

function writeTemporaryFile(content = "video") {
  const file = new File(Paths.cache, "recording.mov");
  file.write(content);
  return file.uri;
}

it("keeps a saved clip after its source is deleted", async () => {
  const sourceUri = writeTemporaryFile("frames");
  await nativeClipFiles.saveClip("first", sourceUri);
  await nativeClipFiles.deleteTemporaryFile(sourceUri);
  expect(await new File(await nativeClipFiles.getClipUri("first")).text()).toBe("frames");
});

it("deletes only the given clip", async () => {
  await nativeClipFiles.saveClip("first", writeTemporaryFile());
  await nativeClipFiles.saveClip("second", writeTemporaryFile());
  await nativeClipFiles.deleteClip("first");
  expect(await nativeClipFiles.getClipUri("first")).toBeNull();
  expect(await nativeClipFiles.getClipUri("second")).not.toBeNull();
});

it("deletes all clips", async () => {
  await nativeClipFiles.saveClip("first", writeTemporaryFile());
  await nativeClipFiles.deleteAllClips();
  expect(await nativeClipFiles.getClipUri("first")).toBeNull();
});

it("ignores the deletion of a clip that was never saved", async () => {
  await expect(nativeClipFiles.deleteClip("missing")).resolves.toBeUndefined();
});

it("keeps the extension of the source, by which iOS selects the container parser", async () => {
  await nativeClipFiles.saveClip("first", writeTemporaryFile());
  expect(await nativeClipFiles.getClipUri("first")).toMatch(/\.mov$/);
});

it("returns the file size in bytes", async () => {
  expect(await nativeClipFiles.getFileSize(writeTemporaryFile("12345"))).toBe(5);
});

it("appends a React Native file part", async () => {
  const formData = new FormData();
  await nativeClipFiles.appendFilePart(formData, "file", "file:///clip.mp4");
  expect(formData.getAll("file")).toEqual([{ uri: "file:///clip.mp4", name: "clip.mp4", type: "video/mp4" }]);
});
