import { rebuildDerivedData } from "../rebuildDerivedData.ts";
import { runCommand } from "./runCommand.ts";

await runCommand(async ({ pool }) => {
  const { workerCount, shopCount } = await rebuildDerivedData(pool);
  return `Rebuilt the derived data of ${workerCount} workers and ${shopCount} shops.`;
});
