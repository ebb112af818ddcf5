import fs from "node:fs/promises";
import path from "node:path";
import { parseEnv } from "node:util";
import supertest from "supertest";
import { onTestFinished, vi } from "vitest";
import { createCertificate, startMysql } from "../cluster/services.ts";
import { WAIT_OPTIONS } from "../faults/serverProcess.ts";
import { readDocumentedBlock } from "../readDocumentedBlock.ts";
import { createHost, type Host } from "./host.ts";
import { runScript } from "./release.ts";

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

const readShippedFile = (releaseDirectory: string, fileName: string) =>
  fs.readFile(path.join(releaseDirectory, "deploy", fileName), "utf8");

/** Runs the shipped kannel.conf, with Kannel's test carrier in place of the SMPP account. */
async function startKannel(host: Host, releaseDirectory: string) {
  const config = (await readShippedFile(releaseDirectory, "kannel.conf")).replace(
    /^smsc = smpp.*/ms,
    "smsc = fake\nour-host = 127.0.0.1\nport = 2775\n",
  );
  const configPath = await host.writeFile("/etc/kannel/kannel.conf", host.relocateText(config));
  await host.createDirectory("/var/log/kannel");

  const bearerbox = host.startService("/usr/sbin/bearerbox", ["-v", "4", "--", configPath]);
  await host.waitForPort(13001, bearerbox);
  const smsbox = host.startService("/usr/sbin/smsbox", ["-v", "4", "--", configPath]);
  await host.waitForPort(13013, smsbox);
  const carrier = host.startService("/usr/lib/kannel/test/fakesmsc", [
    ...["-H", "127.0.0.1", "-r", String(host.getPort(2775))],
    ...["-m", "0", "1 2 text unused"],
  ]);

  /** The carrier prints each message as percent-encoded UCS-2. */
  const listCodes = (phone: string) =>
    carrier
      .getOutput()
      .split("\n")
      .filter((line) => line.includes(phone))
      .map(
        (line) =>
          /\d{6}/.exec(line.slice(line.indexOf(phone) + phone.length).replaceAll("%00", ""))?.[0],
      );
  return { listCodes };
}

/** Runs the shipped nginx.conf on loopback, with two workers and a self-signed certificate. */
async function startNginx(host: Host, releaseDirectory: string) {
  const { certificatePath, keyPath } = await createCertificate("localhost");
  const certificate = await fs.readFile(certificatePath, "utf8");
  await host.writeFile("/etc/ssl/yaqin-usta/fullchain.pem", certificate);
  await host.writeFile("/etc/ssl/yaqin-usta/privkey.pem", await fs.readFile(keyPath, "utf8"));
  for (const name of ["/run", "/var/log/nginx", "/var/lib/nginx"]) await host.createDirectory(name);

  const temporaryPaths = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
    (name) => `${name}_temp_path /var/lib/nginx/${name};`,
  );
  const config = (await readShippedFile(releaseDirectory, "nginx.conf"))
    .replace(/listen \[::\].*/g, "")
    .replace(/listen /g, "listen 127.0.0.1:")
    .replace("worker_processes auto", "worker_processes 2")
    .replace("http {", ["http {", ...temporaryPaths].join("\n"));
  const configPath = await host.writeFile("/etc/nginx/nginx.conf", host.relocateText(config));

  const nginx = host.startService("/usr/sbin/nginx", ["-c", configPath, "-g", "daemon off;"]);
  // SIGKILL would leave the workers running.
  onTestFinished(async () => void (await nginx.stopProcess("SIGTERM")));
  await host.waitForPort(443, nginx);
  return { certificate, url: `https://localhost:${host.getPort(443)}` };
}

async function readUnit(releaseDirectory: string, fileName: string) {
  const unit = await readShippedFile(releaseDirectory, fileName);
  return (name: string) => new RegExp(`^${name}=(.*)$`, "m").exec(unit)?.[1] ?? "";
}

/** Does what systemd does with the shipped unit, apart from its sandbox. */
async function prepareService(host: Host, releaseDirectory: string) {
  const readSetting = await readUnit(releaseDirectory, "yaqin-usta.service");
  await host.createDirectory(`/var/lib/${readSetting("StateDirectory")}`);
  const variables = parseEnv(
    await fs.readFile(host.getPath(readSetting("EnvironmentFile")), "utf8"),
  );
  const [command = "", ...args] = readSetting("ExecStart").split(" ");
  const runs: ReturnType<Host["startService"]>[] = [];

  return {
    async startServer() {
      const run = host.startService(command, args, variables, releaseDirectory);
      runs.push(run);
      await run.waitForOutput(/"listening"/);
    },
    stopServer: () => runs.at(-1)?.stopProcess("SIGTERM"),
    getServerLog: () => runs.map((run) => run.getOutput()).join(""),
  };
}

/** Follows docs/deploying.md from the empty database to the running server. */
export async function startDeployment(releaseDirectory: string) {
  const host = await createHost();
  const { databaseUrl } = await startMysql();
  const relocateText = (text: string) =>
    host.relocateText(text).replace(/\b3306\b/g, new URL(databaseUrl).port);

  const environment = readDocumentedBlock("DATABASE_URL=").replace(
    "SECRET=",
    `SECRET=${"a".repeat(64)}`,
  );
  await host.writeFile("/etc/yaqin-usta.env", relocateText(`${environment}PORT=4000\n`), 0o600);
  await host.writeFile("/root/.my.cnf", relocateText(readDocumentedBlock("[client]")), 0o600);

  /** Runs `script` in an operator's shell, prepared as documented. */
  function runAsOperator(script: string) {
    const preparation = readDocumentedBlock("set -a").replace(
      "/opt/yaqin-usta/current",
      releaseDirectory,
    );
    // MySQL's own clients are beside its server.
    const programDirectories = [
      host.getPath("/usr/local/bin"),
      path.dirname(process.env.MYSQLD ?? "/usr/bin/mysqld"),
    ];
    return runScript(relocateText(preparation + script), releaseDirectory, {
      HOME: host.getPath("/root"),
      PATH: [...programDirectories, process.env.PATH].join(":"),
      npm_config_update_notifier: "false",
    });
  }

  /** Runs the command of the timer's unit, in which "$$" is systemd's escape for "$". */
  async function copyDeletionLog() {
    const readSetting = await readUnit(releaseDirectory, "yaqin-usta-deletion-log.service");
    await runAsOperator(readSetting("ExecStart").replaceAll("$$", "$"));
  }

  await runAsOperator(readDocumentedBlock("npm run migrate"));
  const { listCodes } = await startKannel(host, releaseDirectory);
  const { url, certificate } = await startNginx(host, releaseDirectory);
  const service = await prepareService(host, releaseDirectory);
  await service.startServer();

  const createApi = () => supertest.agent(url).ca(certificate).set("Accept-Language", "en");
  const api = createApi();

  async function receiveCode(phone: string) {
    const receivedCount = listCodes(phone).length;
    await api.post("/auth/otp/request").send({ phone }).expect(204);
    return vi.waitUntil(() => listCodes(phone)[receivedCount], WAIT_OPTIONS);
  }

  async function signIn(phone: string) {
    const code = await receiveCode(phone);
    const { body } = await api.post("/auth/otp/verify").send({ phone, code }).expect(200);
    const token: string = body.token;
    const userApi = createApi().auth(token, { type: "bearer" });
    await userApi.patch("/account").send({ display_name: "Madina" }).expect(200);
    return { id: body.user.id as string, phone, code, token, api: userApi };
  }

  return {
    ...service,
    host,
    url,
    certificate,
    databaseUrl,
    api,
    runAsOperator,
    copyDeletionLog,
    receiveCode,
    signIn,
  };
}
