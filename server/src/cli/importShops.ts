import { systemClock } from "../domain/time.ts";
import { importShops } from "../features/imports/service.ts";
import { runImportCommand } from "./importFile.ts";

await runImportCommand("shops", (pool, text) => importShops(pool, text, systemClock.now()));
