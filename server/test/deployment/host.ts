import { once } from "node:events";
import fs from "node:fs/promises";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { vi } from "vitest";
import { findFreePorts } from "../cluster/services.ts";
import { createTemporaryDirectory, startProcess, WAIT_OPTIONS } from "../faults/serverProcess.ts";

const NOBODY = { uid: 65_534, gid: 65_534 };
const DOCUMENTED_PORTS = [80, 443, 4000, 9464, 13000, 13001, 13013, 2775];

export type Host = Awaited<ReturnType<typeof createHost>>;

/** A stand-in for the server's machine: a temporary root directory, free ports and a service user. */
export async function createHost() {
  const rootDirectory = await createTemporaryDirectory();
  const currentUser = os.userInfo();
  const { uid, gid } = currentUser.uid === 0 ? NOBODY : currentUser;
  await fs.chown(rootDirectory, uid, gid);
  const freePorts = await findFreePorts(DOCUMENTED_PORTS.length);

  const getPort = (documentedPort: number) =>
    Number(freePorts[DOCUMENTED_PORTS.indexOf(documentedPort)]);
  const getPath = (documentedPath: string) => path.join(rootDirectory, documentedPath);

  /** Replaces the documented paths and ports in `text` with this host's. */
  function relocateText(text: string) {
    return text
      .replace(new RegExp(`\\b(${DOCUMENTED_PORTS.join("|")})\\b`, "g"), (port) =>
        String(getPort(Number(port))),
      )
      .replace(/(?<=[ =])\/(etc|run|var)\//g, getPath);
  }

  /** Creates a directory that the service user owns. */
  async function createDirectory(documentedPath: string) {
    await fs.mkdir(getPath(documentedPath), { recursive: true });
    await fs.chown(getPath(documentedPath), uid, gid);
  }

  async function writeFile(documentedPath: string, content: string, mode = 0o644) {
    await fs.mkdir(path.dirname(getPath(documentedPath)), { recursive: true });
    await fs.writeFile(getPath(documentedPath), content, { mode });
    return getPath(documentedPath);
  }

  function startService(command: string, args: string[], variables = {}, cwd = rootDirectory) {
    return startProcess(command, args, variables, { uid, gid, cwd });
  }

  async function waitForPort(documentedPort: number, service: ReturnType<typeof startProcess>) {
    await vi.waitFor(async () => {
      const socket = net.connect(getPort(documentedPort), "127.0.0.1");
      await once(socket, "connect").catch(() => {
        throw new Error(`Port ${documentedPort} is closed. Output:\n${service.getOutput()}`);
      });
      socket.destroy();
    }, WAIT_OPTIONS);
  }

  return { getPort, getPath, relocateText, createDirectory, writeFile, startService, waitForPort };
}
