import { importCity } from "../features/imports/importCity.ts";
import { runImportCommand } from "./importFile.ts";

await runImportCommand("Cities and places", importCity);
