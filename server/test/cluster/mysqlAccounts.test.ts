import { expect, it } from "vitest";
import { startProcess } from "../faults/serverProcess.ts";
import { createCertificate, startMysql } from "./services.ts";

const VERIFIED_TLS_QUERY = '?ssl={"verifyIdentity":true}';

async function runMigrateCommand(databaseUrl: string, variables = {}) {
  const command = startProcess(process.execPath, ["--import", "tsx", "src/cli/migrate.ts"], {
    DATABASE_URL: databaseUrl,
    ...variables,
  });
  await command.exitCode;
  return command.getOutput();
}

async function startTlsMysql() {
  const { certificatePath, keyPath } = await createCertificate("localhost");
  const { databaseUrl } = await startMysql([
    `--ssl-cert=${certificatePath}`,
    `--ssl-key=${keyPath}`,
    "--require-secure-transport=ON",
  ]);
  const tlsUrl = databaseUrl.replace("127.0.0.1", "localhost") + VERIFIED_TLS_QUERY;
  return { tlsUrl, certificatePath };
}

it("migrates with an account that has never logged in", async () => {
  const { databaseUrl } = await startMysql();
  expect(await runMigrateCommand(databaseUrl)).toContain("loaded the bundled data");
});

it("names a wrong password", async () => {
  const url = new URL((await startMysql()).databaseUrl);
  url.password = "wrong";
  expect(await runMigrateCommand(url.href)).toContain("The user name or password is wrong");
});

it("names a missing privilege", async () => {
  const url = new URL((await startMysql()).databaseUrl);
  url.pathname = "/other";
  expect(await runMigrateCommand(url.href)).toContain("Grant it ALL on `other`.*");
});

it("names a stopped server", async () => {
  const mysql = await startMysql();
  await mysql.stopProcess("SIGKILL");
  expect(await runMigrateCommand(mysql.databaseUrl)).toContain("Start MySQL");
});

it("migrates over TLS with a trusted certificate", async () => {
  const { tlsUrl, certificatePath } = await startTlsMysql();
  const output = await runMigrateCommand(tlsUrl, { NODE_EXTRA_CA_CERTS: certificatePath });
  expect(output).toContain("loaded the bundled data");
});

it("names an untrusted certificate", async () => {
  const { tlsUrl } = await startTlsMysql();
  expect(await runMigrateCommand(tlsUrl)).toContain("TLS certificate was refused");
});
