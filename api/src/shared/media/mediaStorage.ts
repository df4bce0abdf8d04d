/** A key is a slash-separated path whose first segment is the owner's user id. */
export interface MediaStorage {
  /** Replaces any existing file atomically. */
  saveFile(key: string, data: Buffer): Promise<void>;
  /** Returns undefined if no file has this key. */
  readFile(key: string): Promise<Buffer | undefined>;
  deleteUserFiles(userId: string): Promise<void>;
}
