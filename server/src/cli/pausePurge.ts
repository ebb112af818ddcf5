import { spawn } from "node:child_process";
import { once } from "node:events";
import { acquirePurgeLock, releasePurgeLock } from "../features/photos/backupRepository.ts";
import { CommandError, runCommand } from "./runCommand.ts";

/** Runs the command on the command line while no server deletes the file of a discarded photo. */
await runCommand(async ({ pool }) => {
  const [program, ...programArguments] = process.argv.slice(2);
  if (!program) throw new CommandError("Expected a command after --.");

  const connection = await pool.getConnection();
  if (!(await acquirePurgeLock(connection))) throw new CommandError("Another backup is running.");

  const child = spawn(program, programArguments, { cwd: process.env.INIT_CWD, stdio: "inherit" });
  const [exitCode, signal] = await once(child, "exit");
  if (exitCode !== 0) throw new CommandError(`${program} failed (${exitCode ?? signal}).`);

  if (!(await releasePurgeLock(connection).catch(() => false))) {
    throw new CommandError("The database connection was lost, so the backup may lack photos.");
  }
  return "The command succeeded, and the photo purge has resumed.";
});
