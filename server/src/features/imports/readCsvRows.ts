import { CsvError, parse, type Options } from "csv-parse/sync";
import { ImportError, RowError } from "./errors.ts";
import { checkRowCount } from "./limits.ts";
import { cleanCells, toSnakeCase, type SourceRow } from "./sourceRows.ts";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_HEADER_LINE = 20;
const COLUMN_ALIASES = new Map([
  ["latitude", "lat"],
  ["longitude", "lng"],
  ["lon", "lng"],
]);

interface Header {
  delimiter: string;
  lineIndex: number;
  columns: string[];
}

function parseRecords(text: string, options: Options): string[][] {
  // The parser's own `rtrim` refuses a cell that starts with a quoted word: "Синов" МЧЖ.
  const unpaddedText = text.replace(/"[ \u00A0]+(?=[,;|\t\n]|$)/g, '"');
  return parse(unpaddedText, {
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ...options,
  });
}

/** The header is the first line that names every required column. It also decides the delimiter. */
function findHeader(lines: string[], requiredColumns: string[]): Header {
  let fewestMissingColumns = requiredColumns;
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parseRecords(line, { delimiter, skip_records_with_error: true });
      const columns = cells.map(toSnakeCase).map((column) => COLUMN_ALIASES.get(column) ?? column);
      const missingColumns = requiredColumns.filter((column) => !columns.includes(column));
      if (missingColumns.length === 0) return { delimiter, lineIndex, columns };
      if (missingColumns.length < fewestMissingColumns.length) {
        fewestMissingColumns = missingColumns;
      }
    }
  }
  throw new ImportError(
    `The first ${MAX_HEADER_LINE} rows hold no header with the columns ` +
      `${requiredColumns.join(", ")}. Missing: ${fewestMissingColumns.join(", ")}.`,
  );
}

function toSourceRow(values: string[], rowNumber: number, columns: string[]): SourceRow {
  return {
    label: `row ${rowNumber}`,
    readCells() {
      if (values.slice(columns.length).some((value) => value.trim())) {
        throw new RowError(
          "more cells than the header has; quote values that contain the delimiter",
        );
      }
      const entries = columns.map((column, index): [string, string] => [
        column,
        values[index] ?? "",
      ]);
      return cleanCells(entries);
    },
  };
}

/** Rows are numbered as in a spreadsheet. Only `knownColumns` must not repeat in the header. */
export function readCsvRows(
  text: string,
  requiredColumns: string[],
  knownColumns: string[],
): SourceRow[] {
  const content = text.replace(/\r\n?/g, "\n");
  const lines = content.split("\n", MAX_HEADER_LINE);
  const { delimiter, lineIndex, columns } = findHeader(lines, requiredColumns);
  const repeatedColumn = knownColumns.find(
    (column) => columns.indexOf(column) !== columns.lastIndexOf(column),
  );
  if (repeatedColumn) throw new ImportError(`The header has two ${repeatedColumn} columns.`);

  // Blanking the title and header keeps the parser's record and line numbers those of the file.
  // The blank rows have the header's width, because the parser is slow on rows of another width.
  const blankRow = delimiter.repeat(columns.length - 1);
  const headerLength = lines.slice(0, lineIndex + 1).join("\n").length;
  const body =
    Array(lineIndex + 1)
      .fill(blankRow)
      .join("\n") + content.slice(headerLength);
  const rows: SourceRow[] = [];
  let rowNumber = 0;
  function addRow(values: string[]): null {
    rowNumber += 1;
    if (values.some(Boolean)) rows.push(toSourceRow(values, rowNumber, columns));
    checkRowCount(rows.length);
    return null;
  }

  try {
    parseRecords(body, { delimiter, on_record: addRow });
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportError(
      `The file is not valid CSV. ${error.message}. Quote the whole cell and double each quote in it.`,
    );
  }
}
