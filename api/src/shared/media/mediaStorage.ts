/** A key is a slash-separated path whose first segment is the owner's user id. */
export interface MediaStorage {
  /** Replaces any existing file atomically. */
  saveFile(key: string, data: Buffer): Promise<void>;
  /** Returns undefined if no file has this key. */
  readFile(key: string): Promise<Buffer | undefined>;
  /** Deletes every file whose key starts with `directoryKey` and a slash. */
  deleteDirectory(directoryKey: string): Promise<void>;
}
