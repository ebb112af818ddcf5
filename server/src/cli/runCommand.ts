import type { Pool } from "mysql2/promise";
import { ConfigurationError } from "../configuration.ts";
import { describeDatabaseFailure } from "../database/describeDatabaseFailure.ts";
import { createPool } from "../database/pool.ts";

/** A failure that the operator can fix. It is printed without a stack trace. */
export class CommandError extends Error {}

interface CommandContext {
  pool: Pool;
  databaseUrl: string;
}

/** Runs an operator command against DATABASE_URL and prints the text that it returns. */
export async function runCommand(
  command: (context: CommandContext) => Promise<string>,
): Promise<void> {
  try {
    console.log(await runWithDatabase(command));
  } catch (error) {
    const isExpected = error instanceof CommandError || error instanceof ConfigurationError;
    console.error(isExpected ? error.message : error);
    process.exitCode = 1;
  }
}

async function runWithDatabase(
  command: (context: CommandContext) => Promise<string>,
): Promise<string> {
  const databaseUrl = process.env.DATABASE_URL ?? "";
  if (!URL.canParse(databaseUrl)) {
    throw new CommandError("Set DATABASE_URL=mysql://user:password@host:3306/database.");
  }

  const pool = createPool(databaseUrl);
  try {
    return await command({ pool, databaseUrl });
  } catch (error) {
    const description = describeDatabaseFailure(databaseUrl, error);
    throw description ? new CommandError(description) : error;
  } finally {
    await pool.end().catch(() => undefined);
  }
}
