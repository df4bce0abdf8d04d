import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

export const DATA_DIRECTORY = process.env.DEV_DATA_DIR || path.join(import.meta.dirname, "../../.data");

export interface StoredValue<Value> {
  readValue(): Value;
  writeValue(value: Value): void;
}

/** A JSON file in DATA_DIRECTORY, so the value is shared with the worker process and survives a restart. */
export function createStoredValue<Value>(name: string, defaultValue: Value): StoredValue<Value> {
  const file = path.join(DATA_DIRECTORY, `${name}.json`);
  return {
    readValue: () => (existsSync(file) ? (JSON.parse(readFileSync(file, "utf8")) as Value) : defaultValue),
    writeValue(value) {
      mkdirSync(DATA_DIRECTORY, { recursive: true });
      // The rename is atomic, so the other process never reads a partial file.
      const temporaryFile = `${file}.${process.pid}`;
      writeFileSync(temporaryFile, JSON.stringify(value));
      renameSync(temporaryFile, file);
    },
  };
}
