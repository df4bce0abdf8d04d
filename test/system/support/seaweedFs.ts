import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import getPort from "get-port";
import { Client } from "minio";
import { vi } from "vitest";
import { killProcess } from "./serverProcess";

const HOST = "127.0.0.1";
const BUCKET = "triplate-media";
const INTERNAL_PORT_FLAGS = [
  "master.port",
  "master.port.grpc",
  "volume.port",
  "volume.port.grpc",
  "filer.port",
  "filer.port.grpc",
  "s3.port.grpc",
];

/** Starts SeaweedFS (`weed` on the PATH) on loopback, with one bucket, and returns the server's S3 variables. */
export async function startSeaweedFs() {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "triplate-seaweedfs-"));
  const credentials = { accessKey: "triplate", secretKey: randomUUID() };
  const identities = [{ name: "triplate", credentials: [credentials], actions: ["Admin", "Read", "Write", "List"] }];
  await writeFile(path.join(dataDirectory, "s3.json"), JSON.stringify({ identities }));

  const port = await getPort({ host: HOST });
  const flags = [
    `-ip=${HOST}`,
    `-ip.bind=${HOST}`,
    `-dir=${dataDirectory}`,
    "-master.volumeSizeLimitMB=16",
    "-filer.localSocket=filer.sock",
    "-s3",
    "-s3.config=s3.json",
    "-s3.localSocket=s3.sock",
    "-s3.port.iceberg=0",
    `-s3.port=${port}`,
  ];
  for (const flag of INTERNAL_PORT_FLAGS) flags.push(`-${flag}=${await getPort({ host: HOST })}`);
  const child = spawn("weed", ["server", ...flags], { cwd: dataDirectory, stdio: "ignore" });
  await once(child, "spawn");

  async function stopServer() {
    await killProcess(child);
    await rm(dataDirectory, { recursive: true });
  }

  const client = new Client({ endPoint: HOST, port, useSSL: false, ...credentials });
  try {
    await vi.waitFor(() => client.makeBucket(BUCKET), { timeout: 120_000, interval: 500 });
  } catch (error) {
    await stopServer();
    throw error;
  }
  const variables = {
    S3_ENDPOINT: `http://${HOST}:${port}`,
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY: credentials.accessKey,
    S3_SECRET_KEY: credentials.secretKey,
  };
  return { variables, stopServer };
}
