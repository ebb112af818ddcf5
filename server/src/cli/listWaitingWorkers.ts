import { describeWaitingWorkers } from "./describeWaitingWorkers.ts";
import { runCommand } from "./runCommand.ts";

await runCommand(({ pool }) => describeWaitingWorkers(pool));
