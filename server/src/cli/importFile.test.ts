import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { afterAll, expect, it } from "vitest";
import { setUpTestServer } from "../../test/testServer.ts";

const server = setUpTestServer();
const workingDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "import-"));

afterAll(() => fs.rmSync(workingDirectory, { recursive: true }));

function runImportShops(content: string | Buffer) {
  fs.writeFileSync(path.join(workingDirectory, "shops.csv"), content);
  return spawnSync(process.execPath, ["--import=tsx", "src/cli/importShops.ts", "shops.csv"], {
    encoding: "utf8",
    env: { DATABASE_URL: server.context.settings.databaseUrl, INIT_CWD: workingDirectory },
  });
}

it("imports a file relative to the directory where npm was run and prints a report", () => {
  expect(runImportShops("name,type,lat,lng\nRang,paint,41.3,69.2\n,paint,41.3,69.2")).toMatchObject(
    {
      status: 0,
      stdout:
        "Added: row 2\nSkipped row 3: name is empty\n" +
        "Shops imported: 1 (1 added, 0 updated, 0 unchanged). Skipped: 1.\n",
    },
  );
});

it("refuses a file that is not UTF-8", () => {
  expect(runImportShops(Buffer.from([0xca, 0xf0, 0xe0]))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('save it as "CSV UTF-8"'),
  });
});
