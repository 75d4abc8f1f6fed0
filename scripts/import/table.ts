// Reads a CSV file as spreadsheets save it: any usual separator, a title above
// the header, empty rows, and columns in any order, case or spacing.
import { readFile, stat } from 'node:fs/promises';
import Papa from 'papaparse';
import { fold } from '@kervan/domain/input/fold';

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_MEGABYTES = 100;
const HEADER_WITHIN_ROWS = 20;
const PROBLEMS_SHOWN = 20;

/** A fault in the operator's file. Its message is all that they need to see. */
export class ImportError extends Error {}

export interface Row<Column extends string> {
  /** The line of the file on which the row starts. */
  line: number;
  /** The trimmed text in a column; empty if an optional column is absent. */
  cell(column: Column): string;
}

export interface Columns<Column extends string> {
  required: readonly Column[];
  optional?: readonly Column[];
}

interface Line {
  line: number;
  cells: string[];
}

/** Makes "Vehicle class", "vehicle_class" and "vehicleClass" the same. */
export function nameKey(name: string): string {
  return fold(name).replace(/[^a-z0-9]/g, '');
}

function splitLines(text: string, delimiter: string, preview = 0): Line[] {
  const { data } = Papa.parse<string[]>(text, { delimiter, preview });
  let nextLine = 1;
  return data.map(cells => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells: cells.map(cell => cell.trim()) };
  });
}

function findHeader(text: string, required: readonly string[]) {
  const [closest] = SEPARATORS.flatMap(separator =>
    splitLines(text, separator, HEADER_WITHIN_ROWS).map(({ line, cells }) => {
      const names = cells.map(nameKey);
      const missing = required.filter(name => !names.includes(nameKey(name)));
      return { separator, line, names, missing };
    }),
  ).sort((a, b) => a.missing.length - b.missing.length);

  if (!closest || closest.missing.length === required.length) {
    throw new ImportError(
      `There is no header with the columns ${required.join(', ')}. Is the file saved as CSV in UTF-8?`,
    );
  }
  if (closest.missing.length > 0) {
    throw new ImportError(
      `Line ${closest.line}: the header lacks ${closest.missing.join(', ')}.`,
    );
  }
  return closest;
}

export function parseTable<Column extends string>(
  csv: string,
  { required, optional = [] }: Columns<Column>,
): Row<Column>[] {
  const text = csv.replace(/\r\n?/g, '\n');
  const { separator, names, line: headerLine } = findHeader(text, required);
  const positions = new Map<Column, number>();
  for (const column of [...required, ...optional]) {
    const position = names.indexOf(nameKey(column));
    if (position !== names.lastIndexOf(nameKey(column))) {
      throw new ImportError(
        `Line ${headerLine}: the column ${column} appears twice.`,
      );
    }
    positions.set(column, position);
  }

  const body = splitLines(text, separator).filter(
    ({ line, cells }) => line > headerLine && cells.some(Boolean),
  );
  return parseRows(body, ({ line, cells }) => {
    if (cells.slice(names.length).some(Boolean)) {
      throw new ImportError(
        `there are more cells than columns. Put quotes around a value that contains "${separator}".`,
      );
    }
    return { line, cell: column => cells[positions.get(column) ?? -1] ?? '' };
  });
}

export async function readTable<Column extends string>(
  file: string,
  columns: Columns<Column>,
): Promise<Row<Column>[]> {
  if ((await stat(file)).size > MAX_MEGABYTES * 2 ** 20) {
    throw new ImportError(
      `The file is larger than ${MAX_MEGABYTES} MB. Split it and import each part.`,
    );
  }
  return parseTable(await readFile(file, 'utf8'), columns);
}

/**
 * Converts every row. If `convert` throws an ImportError for any of them, this
 * throws one that names each such row by its line.
 */
export function parseRows<Source extends { line: number }, Result>(
  rows: Source[],
  convert: (row: Source) => Result,
): Result[] {
  const results: Result[] = [];
  const problems: string[] = [];
  for (const row of rows) {
    try {
      results.push(convert(row));
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      problems.push(`Line ${row.line}: ${error.message}`);
    }
  }
  if (problems.length > 0) {
    const unshown = problems.length - PROBLEMS_SHOWN;
    const rest = unshown > 0 ? `\n…and ${unshown} more.` : '';
    throw new ImportError(problems.slice(0, PROBLEMS_SHOWN).join('\n') + rest);
  }
  return results;
}
