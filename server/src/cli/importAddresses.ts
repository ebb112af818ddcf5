import { importAddresses } from "../features/imports/service.ts";
import { runImportCommand } from "./importFile.ts";

await runImportCommand("Addresses", importAddresses);
