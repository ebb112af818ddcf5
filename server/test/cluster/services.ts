import { once } from "node:events";
import fs from "node:fs/promises";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { AwsClient } from "aws4fetch";
import { expect, vi } from "vitest";
import { createTemporaryDirectory, startProcess, WAIT_OPTIONS } from "../faults/serverProcess.ts";
import { readDocumentedBlock } from "../readDocumentedBlock.ts";

const HOST = "127.0.0.1";
const WARM_UP_ROUND_COUNT = 3;

export async function findFreePorts(count: number) {
  const servers = Array.from({ length: count }, () => net.createServer().listen(0, HOST));
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = servers.map((server) => (server.address() as net.AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

/** Starts a server program that a test can stop, and start again with the same arguments. */
async function startRestartableProcess(command: string, args: string[], readyPattern: RegExp) {
  let currentProcess: ReturnType<typeof startProcess>;
  async function restartProcess() {
    currentProcess = startProcess(command, args);
    await currentProcess.waitForOutput(readyPattern);
  }
  await restartProcess();
  return {
    restartProcess,
    stopProcess: (signal: NodeJS.Signals) => currentProcess.stopProcess(signal),
  };
}

export async function startRedis() {
  const [port] = await findFreePorts(1);
  const directory = await createTemporaryDirectory();
  const args = ["--bind", HOST, "--port", String(port), "--dir", directory, "--save", ""];
  const redis = await startRestartableProcess("redis-server", args, /Ready to accept connections/);
  return { ...redis, url: `redis://${HOST}:${port}` };
}

/** A self-signed certificate for `hostname`. */
export async function createCertificate(hostname: string) {
  const directory = await createTemporaryDirectory();
  const paths = { certificatePath: `${directory}/cert.pem`, keyPath: `${directory}/key.pem` };
  const openssl = startProcess("openssl", [
    ...["req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", `/CN=${hostname}`],
    ...["-out", paths.certificatePath, "-keyout", paths.keyPath],
  ]);
  expect(await openssl.exitCode, openssl.getOutput()).toBe(0);
  return paths;
}

/**
 * Starts a MySQL server with the empty database and the account of docs/deploying.md. MYSQLD names
 * the program when `mysqld` is not MySQL's.
 */
export async function startMysql(extraArgs: string[] = []) {
  const command = process.env.MYSQLD ?? "mysqld";
  const [port] = await findFreePorts(1);
  const directory = await createTemporaryDirectory();
  const args = [
    "--no-defaults",
    `--user=${os.userInfo().username}`,
    `--datadir=${directory}/data`,
    `--socket=${directory}/mysql.sock`,
    `--bind-address=${HOST}`,
    `--port=${port}`,
    "--mysqlx=OFF",
    "--skip-name-resolve",
  ];
  const initFile = path.join(directory, "init.sql");
  await fs.writeFile(initFile, readDocumentedBlock("CREATE USER"));
  const initialization = startProcess(command, [
    ...args,
    "--initialize-insecure",
    `--init-file=${initFile}`,
  ]);
  expect(await initialization.exitCode, initialization.getOutput()).toBe(0);
  const mysql = await startRestartableProcess(
    command,
    [...args, ...extraArgs],
    /ready for connections/,
  );
  return { ...mysql, databaseUrl: `mysql://yaqin:database-password@${HOST}:${port}/yaqin_usta` };
}

/** Starts SeaweedFS with one private bucket, and returns the server's variables for it. */
export async function startS3() {
  const directory = await createTemporaryDirectory();
  const credentials = { accessKey: "access-key", secretKey: "secret-key" };
  const identity = { name: "server", credentials: [credentials], actions: ["Admin"] };
  const configPath = path.join(directory, "s3.json");
  await fs.writeFile(configPath, JSON.stringify({ identities: [identity] }));

  const portFlags = ["s3", "master", "volume", "filer"].flatMap((component) => [
    `-${component}.port`,
    `-${component}.port.grpc`,
  ]);
  const ports = await findFreePorts(portFlags.length);
  startProcess("weed", [
    `-logdir=${directory}`,
    "server",
    `-dir=${directory}`,
    `-ip=${HOST}`,
    ...portFlags.map((flag, index) => `${flag}=${ports[index]}`),
    "-master.telemetry=false",
    "-master.raftHashicorp",
    "-master.volumeSizeLimitMB=16",
    "-volume.max=20",
    "-volume.minFreeSpace=100MiB",
    `-filer.localSocket=${directory}/filer.sock`,
    "-s3",
    `-s3.config=${configPath}`,
    `-s3.localSocket=${directory}/s3.sock`,
    "-s3.port.iceberg=0",
  ]);

  const bucketUrl = `http://${HOST}:${ports[0]}/photos`;
  const client = new AwsClient({
    accessKeyId: credentials.accessKey,
    secretAccessKey: credentials.secretKey,
    service: "s3",
    retries: 0,
  });
  function waitForWrite(url: string, body?: string) {
    const isWritten = () =>
      client.fetch(url, { method: "PUT", body }).then(
        ({ ok }) => ok,
        () => false,
      );
    return vi.waitUntil(isWritten, { ...WAIT_OPTIONS, interval: 200 });
  }

  // SeaweedFS creates volumes on the first writes. Until it has, a concurrent write fails and later
  // ones stall for about 15 s.
  await waitForWrite(bucketUrl);
  for (let round = 0; round < WARM_UP_ROUND_COUNT; round += 1) {
    await Promise.all(
      ["first", "second"].map((name) => waitForWrite(`${bucketUrl}/warm-up-${name}`, name)),
    );
  }
  return {
    variables: {
      S3_BUCKET_URL: bucketUrl,
      S3_ACCESS_KEY_ID: credentials.accessKey,
      S3_SECRET_ACCESS_KEY: credentials.secretKey,
    },
  };
}
