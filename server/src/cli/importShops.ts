import { systemClock } from "../domain/time.ts";
import { importShops } from "../features/imports/service.ts";
import { runImportCommand } from "./importFile.ts";

await runImportCommand("Shops", (pool, text) => importShops(pool, text, systemClock.now()));
