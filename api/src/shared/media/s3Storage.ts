import { buffer } from "node:stream/consumers";
import { Client, S3Error } from "minio";
import type { MediaStorage } from "./mediaStorage";

export interface S3Options {
  endpoint: string;
  bucket: string;
  accessKey: string;
  secretKey: string;
  region?: string;
}

/** The bucket must exist. */
export function createS3Storage({ endpoint, bucket, accessKey, secretKey, region }: S3Options): MediaStorage {
  const { hostname, port, protocol } = new URL(endpoint);
  const client = new Client({
    endPoint: hostname,
    port: port ? Number(port) : undefined,
    useSSL: protocol === "https:",
    accessKey,
    secretKey,
    region,
  });

  return {
    async saveFile(key: string, data: Buffer): Promise<void> {
      await client.putObject(bucket, key, data);
    },

    async readFile(key: string): Promise<Buffer | undefined> {
      try {
        return await buffer(await client.getObject(bucket, key));
      } catch (error) {
        if (error instanceof S3Error && error.code === "NoSuchKey") return undefined;
        throw error;
      }
    },

    async deleteDirectory(directoryKey: string): Promise<void> {
      for await (const object of client.listObjectsV2(bucket, `${directoryKey}/`, true)) {
        await client.removeObject(bucket, object.name);
      }
    },
  };
}
