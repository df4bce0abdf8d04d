import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileSharing } from ".";

const DIRECTORY_NAME = "shared-files";

async function deleteSharedFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** The file is kept until the next call, because on Android the receiving app can read it after the sheet closes. */
async function shareJsonFile(fileName: string, json: string): Promise<void> {
  await deleteSharedFiles();
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create();
  const file = new File(directory, fileName);
  file.write(json);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

export const nativeFileSharing: FileSharing = { shareJsonFile, deleteSharedFiles };
