import { getSiblingDatabaseUrl, LOCAL_DATABASE_URL } from "./localDatabase.ts";
import { runDevServer } from "./runDevServer.ts";

// Without demo data the server uses another database, because the usual one may be seeded already.
const hasDemoData = process.env.DEMO_DATA !== "0";

await runDevServer({
  databaseUrl: hasDemoData ? LOCAL_DATABASE_URL : getSiblingDatabaseUrl("empty"),
  isTemporary: false,
  hasDemoData,
});
