import { expect, it } from "vitest";
import { MAX_ROW_COUNT } from "./limits.ts";
import { readCsvRows } from "./readCsvRows.ts";

const COLUMNS = ["name", "lat"];
const readRows = (text: string) => readCsvRows(text, COLUMNS, COLUMNS);

it.each([
  ["a byte order mark", "\uFEFFname,lat\nRang,41"],
  ["semicolons", "name;lat\nRang;41"],
  ["tabs", "name\tlat\nRang\t41"],
  ["mixed line ends", "name,lat\r\n\rRang,41\n"],
  ["header case and aliases", " Name ,LATITUDE\nRang,41"],
  ["blank rows", "\nname,lat\n,\n\nRang,41\n,\n"],
  ["a title row", 'Shops, "draft" list\nname;lat\nRang;41'],
  ["a NUL after a text", "name,lat\nRang\0,41"],
  ["a whole number saved as a decimal", "name,lat\nRang,41.0"],
  ["a header in full-width letters or with a full stop", "ｎａｍｅ,lat.\nRang,41"],
  ["padding", 'name,lat\n "Rang" ,\u00A041 ,,'],
])("reads a file with %s", (_, text) => {
  expect(readRows(text).map((row) => row.readCells())).toEqual([{ name: "Rang", lat: "41" }]);
});

it.each(['ООО "Синов"', '"Синов" МЧЖ', 'Труба 1/2"'])("reads the unquoted cell %s", (name) => {
  expect(readRows(`name,lat\n${name},41`)[0]!.readCells()).toEqual({ name, lat: "41" });
});

it("refuses more rows than the limit", () => {
  expect(() => readRows(`name,lat${"\na,1".repeat(MAX_ROW_COUNT + 1)}`)).toThrow("Split it");
});

it("numbers rows as a spreadsheet does", () => {
  const rows = readRows('Title\n\nname,lat\n"Two\nlines",41\n\nRang,42');
  expect(rows.map((row) => row.label)).toEqual(["row 4", "row 6"]);
});

it("refuses a row whose cells have shifted", () => {
  expect(() => readRows("name,lat\nRang,41,3")[0]!.readCells()).toThrow("more cells");
});

it.each([
  ["", "Missing: name, lat"],
  ["name,y\nRang,41", "Missing: lat"],
  ["name,lat,lat\nRang,41,42", "two lat columns"],
  ['name,lat\n"Rang,41\nUsta,42', "not valid CSV"],
])("refuses the file %j", (text, message) => {
  expect(() => readRows(text)).toThrow(message);
});
