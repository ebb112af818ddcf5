import { importCity } from "../features/imports/importCity.ts";
import { runImportCommand } from "./importFile.ts";

await runImportCommand("city and place records", importCity);
