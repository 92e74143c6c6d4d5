import { CsvError, parse, type Options } from 'csv-parse/sync';
import { toNameKey } from './name-key.ts';
import { ReadError } from './read-error.ts';
import type { DrawColumn } from './schemas.ts';

const MAX_FILLED_ROW_COUNT = 2000;
/** Includes blank rows, of which a spreadsheet can append thousands. */
const MAX_ROW_COUNT = 20_000;
const MAX_HEADER_ROW_NUMBER = 30;
const MAX_COLUMN_COUNT = 100;
const DELIMITERS = [',', ';', '\t'];

const HEADINGS_BY_COLUMN: Record<DrawColumn, string[]> = {
  round: ['round', 'rd', 'rnd', 'round no', 'round number', 'week'],
  date: ['date', 'match date', 'game date'],
  time: ['time', 'start', 'start time', 'match time', 'game time'],
  home: ['home', 'home team', 'team 1', 'team a', 'white', 'white caps'],
  away: ['away', 'away team', 'team 2', 'team b', 'blue', 'blue caps', 'visitor', 'visitors'],
  venue: ['venue', 'venue name', 'pool', 'location'],
  arrival: ['arrive', 'arrival', 'arrival time'],
  bus: ['bus', 'bus time', 'bus departs'],
  notes: ['notes', 'note', 'comments'],
};
const COLUMNS = Object.keys(HEADINGS_BY_COLUMN) as DrawColumn[];
const REQUIRED_COLUMNS: DrawColumn[] = ['round', 'date', 'time', 'home', 'away'];
const COLUMN_BY_HEADING_KEY = new Map(
  COLUMNS.flatMap((column) =>
    HEADINGS_BY_COLUMN[column].map((heading) => [toNameKey(heading), column] as const),
  ),
);

const CSV_OPTIONS: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

export interface TableRow {
  rowNumber: number;
  /** Empty for a column that the file lacks. */
  cells: Record<DrawColumn, string>;
  filledCells: string[];
  hasExtraCells: boolean;
}

const findColumn = (heading: string) => COLUMN_BY_HEADING_KEY.get(toNameKey(heading));

/** Collapses white space and removes invisible characters, except the joiner within an emoji. */
function cleanCell(cell: string): string {
  return cell
    .replaceAll(/\s+/g, ' ')
    .replaceAll(/(?!\u200D\p{Extended_Pictographic})[\p{Cc}\p{Cf}]/gu, '')
    .trim()
    .normalize();
}

/** The delimiter and the row that name the most required columns, and at least two. */
function findHeader(bytes: Buffer) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, to: MAX_HEADER_ROW_NUMBER, skip_records_with_error: true };
    return parse(bytes, { ...CSV_OPTIONS, ...options }).map((record, rowIndex) => {
      const headings = record.slice(0, MAX_COLUMN_COUNT);
      const columns = headings.map(findColumn);
      const matchCount = REQUIRED_COLUMNS.filter((column) => columns.includes(column)).length;
      return { delimiter, rowNumber: rowIndex + 1, headings, columns, matchCount };
    });
  });
  const [header] = candidates.sort((a, b) => b.matchCount - a.matchCount);
  if (!header || header.matchCount < 2) throw new ReadError('no_header');
  return header;
}

function assertColumnsValid({ columns, rowNumber }: ReturnType<typeof findHeader>): void {
  const missingColumn = REQUIRED_COLUMNS.find((column) => !columns.includes(column));
  if (missingColumn) throw new ReadError('missing_column', missingColumn, '', rowNumber);
  const repeatedColumn = COLUMNS.find(
    (column) => columns.indexOf(column) !== columns.lastIndexOf(column),
  );
  if (repeatedColumn) throw new ReadError('repeated_column', repeatedColumn, '', rowNumber);
}

function parseRecords(bytes: Buffer, delimiter: string): string[][] {
  try {
    return parse(bytes, { ...CSV_OPTIONS, delimiter, to: MAX_ROW_COUNT + 1 });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ReadError('unclosed_quote', null, '', Number(error.records) + 1);
  }
}

/** Returns the non-blank rows below the header. Throws a ReadError if the file has no such table. */
export function readTable(bytes: Buffer): { rows: TableRow[]; ignoredHeadings: string[] } {
  const header = findHeader(bytes);
  assertColumnsValid(header);
  const records = parseRecords(bytes, header.delimiter);

  const rows = records
    .map((record, rowIndex) => ({ rowNumber: rowIndex + 1, values: record.map(cleanCell) }))
    .filter(({ rowNumber, values }) => rowNumber > header.rowNumber && values.some(Boolean))
    // A printed draw repeats its header on each page.
    .filter(
      ({ values }) =>
        !header.columns.every((column, index) => findColumn(values[index] ?? '') === column),
    )
    .map(({ rowNumber, values }) => {
      const entries = COLUMNS.map((column) => [
        column,
        values[header.columns.indexOf(column)] ?? '',
      ]);
      return {
        rowNumber,
        cells: Object.fromEntries(entries) as TableRow['cells'],
        filledCells: values.filter(Boolean),
        hasExtraCells: values.slice(header.columns.length).some(Boolean),
      };
    });
  if (records.length > MAX_ROW_COUNT || rows.length > MAX_FILLED_ROW_COUNT) {
    throw new ReadError('too_many_rows', null, String(MAX_FILLED_ROW_COUNT));
  }
  const ignoredHeadings = header.headings
    .map(cleanCell)
    .filter((text) => text && !findColumn(text));
  return { rows, ignoredHeadings };
}
