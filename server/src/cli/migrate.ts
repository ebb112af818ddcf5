import { applyMigrations } from "../database/migrate.ts";
import { loadBundledData } from "../loadBundledData.ts";
import { runCommand } from "./runCommand.ts";

await runCommand(async ({ pool, databaseUrl }) => {
  const migrationCount = await applyMigrations(databaseUrl);
  await loadBundledData(pool);
  return `Applied ${migrationCount} migrations and loaded the bundled data.`;
});
