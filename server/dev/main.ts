import { LOCAL_DATABASE_URL } from "./localDatabase.ts";
import { runDevServer } from "./runDevServer.ts";

await runDevServer({ databaseUrl: LOCAL_DATABASE_URL, isTemporary: false });
