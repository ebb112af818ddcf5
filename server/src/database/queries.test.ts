import { expect, it } from "vitest";
import { setUpTestServer } from "../../test/testServer.ts";
import { executeStatement } from "./queries.ts";

const server = setUpTestServer();

it("names the caller in the stack of a failed statement", async () => {
  async function deleteFromMissingTable() {
    await executeStatement(server.pool, "DELETE FROM missing_table");
  }
  await expect(deleteFromMissingTable()).rejects.toMatchObject({
    code: "ER_NO_SUCH_TABLE",
    stack: expect.stringContaining("deleteFromMissingTable"),
  });
});
