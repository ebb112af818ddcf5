import { spawn, type SpawnOptionsWithoutStdio } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import supertest from "supertest";
import { onTestFinished, vi } from "vitest";
import { KANNEL_ACCEPTED, startHttpStub } from "./httpStub.ts";

const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

export const WAIT_OPTIONS = { timeout: 50_000, interval: 20 };

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

export async function createTemporaryDirectory() {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), "yaqin-usta-"));
  onTestFinished(() => fs.rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Starts a process that ends with the current test at the latest. */
export function startProcess(
  command: string,
  args: string[],
  variables = {},
  options: SpawnOptionsWithoutStdio = {},
) {
  const child = spawn(command, args, {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, ...variables },
    ...options,
  });
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));
  const exitCode = once(child, "close").then(([code]) => code as number | null);

  function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  onTestFinished(async () => void (await stopProcess("SIGKILL")));
  return {
    exitCode,
    stopProcess,
    getOutput: () => output,
    waitForOutput: (pattern: RegExp) =>
      vi.waitFor(() => {
        const match = pattern.exec(output);
        if (!match) throw new Error(`${command} did not print ${pattern}. Output:\n${output}`);
        return match;
      }, WAIT_OPTIONS),
  };
}

/** The variables of a production server, with a Kannel stub and an empty photo directory. */
export async function createEnvironment(databaseUrl: string) {
  const kannel = await startHttpStub(() => KANNEL_ACCEPTED);
  const variables: Record<string, string> = {
    DATABASE_URL: databaseUrl,
    SECRET: "a-secret-of-at-least-32-characters",
    KANNEL_URL: kannel.url,
    KANNEL_USERNAME: "yaqin",
    KANNEL_PASSWORD: "kannel-password",
    SMS_SENDER: "YaqinUsta",
    PHOTO_DIRECTORY: await createTemporaryDirectory(),
    TRUSTED_PROXY_COUNT: "0",
    SUPPORT_CONTACT: "support@example.com",
    PORT: "0",
  };
  const getLastCode = (phone: string) =>
    kannel.requests
      .findLast(({ url }) => url.searchParams.get("to") === phone)
      ?.url.searchParams.get("text")
      ?.match(/\d{6}/)?.[0];
  return { variables, getLastCode };
}

export function spawnServer(variables: Record<string, string>) {
  return startProcess(process.execPath, ["--import", "tsx", "src/main.ts"], variables);
}

/** Runs the production entry in a process of its own, and waits until it listens. */
export async function startServerProcess(variables: Record<string, string>) {
  const serverProcess = spawnServer(variables);
  const [, url = ""] = await serverProcess.waitForOutput(/"url":"([^"]+)".*"listening"/);
  return { ...serverProcess, url, api: supertest(url) };
}

export async function signIn(
  server: ServerProcess,
  environment: Awaited<ReturnType<typeof createEnvironment>>,
  phone: string,
) {
  await server.api.post("/auth/otp/request").send({ phone }).expect(204);
  const code = environment.getLastCode(phone);
  const { body } = await server.api.post("/auth/otp/verify").send({ phone, code }).expect(200);
  const token: string = body.token;
  const api = supertest.agent(server.url).auth(token, { type: "bearer" });
  await api.patch("/account").send({ display_name: "Madina" }).expect(200);
  return { id: body.user.id as string, phone, token, api };
}
