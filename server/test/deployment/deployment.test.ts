import { once } from "node:events";
import fs from "node:fs/promises";
import path from "node:path";
import { io } from "socket.io-client";
import supertest from "supertest";
import { expect, it, onTestFinished } from "vitest";
import { createPool } from "../../src/database/pool.ts";
import { upsertAccount } from "../../src/features/account/repository.ts";
import { createSession } from "../../src/features/auth/sessionService.ts";
import { getPhotoIdFromFileName } from "../../src/features/photos/photoFiles.ts";
import { MAX_SOCKETS_PER_USER } from "../../src/realtime/authenticateSockets.ts";
import { buildWorkerProfile, createImage } from "../factories.ts";
import { readDocumentedBlock } from "../readDocumentedBlock.ts";
import { runScript, setUpRelease } from "./release.ts";
import { startDeployment, type Deployment } from "./startDeployment.ts";

const SEARCH = { trade: "plumber", radius: 25, lat: 41.317531, lng: 69.248642 };
const PHOTO_DIRECTORY = "/var/lib/yaqin-usta/photos";

const release = setUpRelease();

const getPhone = (index: number) => `+99890${7_000_000 + index}`;

async function openSocket({ url, certificate }: Deployment, token: string) {
  const socket = io(url, {
    auth: { token },
    transports: ["websocket"],
    forceNew: true,
    ca: certificate,
  });
  onTestFinished(() => void socket.disconnect());
  await new Promise<void>((resolve, reject) => {
    socket.once("connect", resolve).once("connect_error", reject);
  });
  return socket;
}

async function createWorkerWithPhoto(deployment: Deployment, phone: string) {
  const worker = await deployment.signIn(phone);
  // Padded to nearly 1 MB, which nginx buffers in a file.
  const image = await createImage(64, 48).toBuffer();
  const { body } = await worker.api
    .post("/account/worker-profile/photo")
    .attach("photo", Buffer.concat([image, Buffer.alloc(900_000)]), "photo.jpg")
    .expect(201);
  await worker.api
    .put("/account/worker-profile")
    .send(buildWorkerProfile({ photo_url: body.photo_url }))
    .expect(200);
  return { ...worker, photoUrl: body.photo_url as string };
}

async function listFilePaths(directory: string) {
  const entries = await fs.readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .toSorted();
}

async function restoreBackup({ runAsOperator, startServer }: Deployment) {
  await runAsOperator(`
    mysql -e 'DROP DATABASE yaqin_usta; CREATE DATABASE yaqin_usta CHARACTER SET utf8mb4'
    BACKUP=$(echo /var/backups/yaqin-usta/*)
    ${readDocumentedBlock("reconcile:photos")}`);
  await startServer();
}

async function deleteAccount(
  deployment: Deployment,
  user: Awaited<ReturnType<Deployment["signIn"]>>,
) {
  const code = await deployment.receiveCode(user.phone);
  await user.api.delete("/account").send({ code }).expect(204);
}

async function listPhotoPaths({ host }: Deployment) {
  const filePaths = await listFilePaths(host.getPath(PHOTO_DIRECTORY));
  return filePaths.filter((filePath) => getPhotoIdFromFileName(path.basename(filePath)));
}

it("keeps sessions, photos and sockets working across a restart", async () => {
  const deployment = await startDeployment(release.directory);
  const worker = await createWorkerWithPhoto(deployment, getPhone(0));
  const client = await deployment.signIn(getPhone(1));
  const socket = await openSocket(deployment, worker.token);

  expect(await deployment.stopServer()).toBe(0);
  await deployment.startServer();

  await deployment.api.get(worker.photoUrl).expect(200);
  await expect.poll(() => socket.connected).toBe(true);
  const event = once(socket as never, "order:requested");
  await client.api
    .post("/orders")
    .send({ worker_id: worker.id, trade: "plumber", note: "" })
    .expect(201);
  expect(await event).toMatchObject([{ client_id: client.id }]);
});

it("logs no coordinate, photo name, phone number, code or token, also while the server is down", async () => {
  const deployment = await startDeployment(release.directory);
  const worker = await createWorkerWithPhoto(deployment, getPhone(0));
  await worker.api.get("/workers").query(SEARCH).expect(200);
  await deployment.api.get(worker.photoUrl).expect(200);
  await deployment.stopServer();
  await worker.api.get("/workers").query(SEARCH).expect(502);
  await deployment.api.get(worker.photoUrl).expect(502);

  async function readLogs() {
    const logPaths = await listFilePaths(deployment.host.getPath("/var/log"));
    const logs = await Promise.all(logPaths.map((logPath) => fs.readFile(logPath, "utf8")));
    return [deployment.getServerLog(), ...logs].join("\n");
  }
  await expect.poll(readLogs).toMatch(/GET 502.*GET 502/s);
  const logs = await readLogs();
  const privateValues = [
    SEARCH.lat,
    SEARCH.lng,
    path.basename(worker.photoUrl),
    worker.phone.slice(1),
    worker.token,
  ];
  for (const value of privateValues) expect(logs).not.toContain(String(value));
  expect(logs).not.toMatch(new RegExp(`\\b${worker.code}\\b`));
});

it("answers requests while 2,000 apps are open", async () => {
  const deployment = await startDeployment(release.directory);
  const pool = createPool(deployment.databaseUrl);
  onTestFinished(() => pool.end());

  for (let index = 0; index < 2000 / MAX_SOCKETS_PER_USER; index += 1) {
    const now = new Date();
    const { id } = await upsertAccount(pool, { phone: getPhone(index), language: "en", now });
    const token = await createSession(pool, id, now);
    await Promise.all(
      Array.from({ length: MAX_SOCKETS_PER_USER }, () => openSocket(deployment, token)),
    );
  }

  await deployment.api.get("/health").expect(200);
  await supertest(`http://127.0.0.1:${deployment.host.getPort(9464)}`)
    .get("/metrics")
    .expect(/^yaqin_sockets 2000$/m);
});

it("restores a whole backup that was taken during deletions and uploads", async () => {
  const deployment = await startDeployment(release.directory);
  const { host, runAsOperator } = deployment;
  const remainingWorker = await createWorkerWithPhoto(deployment, getPhone(0));
  const expectedPaths = await listPhotoPaths(deployment);
  const deletedWorker = await createWorkerWithPhoto(deployment, getPhone(1));

  // This tar holds the backup between the dump and the copy of the photos.
  const [dumpedPath, resumedPath] = [host.getPath("/run/dumped"), host.getPath("/run/resumed")];
  await host.writeFile(
    "/usr/local/bin/tar",
    `#!/bin/sh\ntouch ${dumpedPath}\ntimeout 120 sh -c 'until [ -e ${resumedPath} ]; do sleep 0.1; done'\nexec /bin/tar "$@"\n`,
    0o755,
  );
  const backup = runAsOperator(readDocumentedBlock("mysqldump"));
  await expect.poll(() => fs.stat(dumpedPath)).toBeDefined();
  await deleteAccount(deployment, deletedWorker);
  await createWorkerWithPhoto(deployment, getPhone(2));
  await fs.writeFile(resumedPath, "");
  await backup;

  await deployment.stopServer();
  await fs.rm(host.getPath(PHOTO_DIRECTORY), { recursive: true });
  // reconcile:photos would fail for a photo of the dump that the copy lacks.
  await restoreBackup(deployment);

  await expect.poll(() => listPhotoPaths(deployment)).toEqual(expectedPaths);
  await deployment.api.get(remainingWorker.photoUrl).expect(200);
});

it("does not restore an account that was deleted after the backup", async () => {
  const deployment = await startDeployment(release.directory);
  const client = await deployment.signIn(getPhone(0));
  const worker = await createWorkerWithPhoto(deployment, getPhone(1));
  await deployment.runAsOperator(readDocumentedBlock("mysqldump"));
  await deleteAccount(deployment, worker);

  await deployment.stopServer();
  await restoreBackup(deployment);

  await worker.api.get("/account").expect(401);
  await client.api.get(`/workers/${worker.id}`).expect(404);
  await expect.poll(() => listPhotoPaths(deployment)).toEqual([]);
});

it("does not restore a deleted account after the loss of the photo disk", async () => {
  const deployment = await startDeployment(release.directory);
  const { host, runAsOperator } = deployment;
  const user = await deployment.signIn(getPhone(0));
  await host.createDirectory("/var/other-machine");
  await runAsOperator("echo DELETION_LOG_COPY=/var/other-machine >> /etc/yaqin-usta.env");
  await runAsOperator(readDocumentedBlock("mysqldump"));
  await deleteAccount(deployment, user);
  await deployment.copyDeletionLog();

  await deployment.stopServer();
  await fs.rm(host.getPath(PHOTO_DIRECTORY), { recursive: true });
  await restoreBackup(deployment);

  await user.api.get("/account").expect(401);
});

it("refuses to copy the deletion log without DELETION_LOG_COPY", async () => {
  const { copyDeletionLog } = await startDeployment(release.directory);
  await expect(copyDeletionLog()).rejects.toThrow(/DELETION_LOG_COPY: parameter/);
});

it("runs the import commands of docs/data.md", async () => {
  const { runAsOperator } = await startDeployment(release.directory);
  const script = readDocumentedBlock("import:city", "data.md")
    .replace(/\S+\.json/, "data/tashkent.json")
    .replace(/\S*\b(addresses|shops)\.csv/g, "data/tashkent-$1.csv");
  expect(await runAsOperator(script)).toContain("Shops imported");
});

it("serves the store pages", async () => {
  const { api } = await startDeployment(release.directory);
  for (const page of ["/privacy", "/help", "/delete-account"]) await api.get(page).expect(200);
});

it("serves every metric of docs/monitoring.md", async () => {
  const { host } = await startDeployment(release.directory);
  const { text } = await supertest(`http://127.0.0.1:${host.getPort(9464)}`).get("/metrics");
  const servedNames = text.match(/(?<=# TYPE )yaqin_\w+/g)!;
  const page = await fs.readFile(new URL("../../../docs/monitoring.md", import.meta.url), "utf8");
  const documentedNames = page
    .match(/yaqin_\w+/g)!
    .map((name) => name.replace(/_(bucket|count)$/, ""));
  expect(new Set(servedNames)).toEqual(new Set(documentedNames));
});

it("ships units that systemd accepts without a warning", async () => {
  const script = "systemd-analyze verify deploy/*.service deploy/*.timer 2>&1";
  expect(await runScript(script, release.directory)).toBe("");
});
