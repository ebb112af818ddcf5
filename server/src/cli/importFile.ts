import fs from "node:fs/promises";
import path from "node:path";
import type { Pool } from "mysql2/promise";
import { getErrorCode } from "../database/errors.ts";
import { ImportError } from "../features/imports/errors.ts";
import { formatReport, type ImportReport } from "../features/imports/report.ts";
import { CommandError, runCommand } from "./runCommand.ts";

const MAX_FILE_MEGABYTES = 50;

async function readTextFile(filePath: string): Promise<string> {
  try {
    if ((await fs.stat(filePath)).size > MAX_FILE_MEGABYTES * 1024 * 1024) {
      throw new ImportError(`The file exceeds ${MAX_FILE_MEGABYTES} MB. Split it.`);
    }
    return new TextDecoder("utf-8", { fatal: true }).decode(await fs.readFile(filePath));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    const code = getErrorCode(error);
    throw new ImportError(
      code === "ERR_ENCODING_INVALID_ENCODED_DATA"
        ? 'The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".'
        : `Cannot read ${filePath} (${code}).`,
    );
  }
}

/** Imports the file named on the command line, relative to the directory where npm was run. */
export function runImportCommand(
  pluralNoun: string,
  importText: (pool: Pool, text: string) => Promise<ImportReport>,
): Promise<void> {
  return runCommand(async ({ pool }) => {
    const [fileName, ...extraArguments] = process.argv.slice(2);
    if (!fileName || extraArguments.length > 0) {
      throw new CommandError("Expected one argument after --: the file to import.");
    }

    try {
      const text = await readTextFile(path.resolve(process.env.INIT_CWD ?? ".", fileName));
      return formatReport(await importText(pool, text), pluralNoun);
    } catch (error) {
      if (error instanceof ImportError) {
        throw new CommandError(`${error.message} Nothing was imported.`);
      }
      throw error;
    }
  });
}
