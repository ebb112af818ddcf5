import { changeRole } from "./changeRole.ts";
import { runCommand } from "./runCommand.ts";

await runCommand(({ pool }) => changeRole(pool, process.argv.slice(2), "user"));
