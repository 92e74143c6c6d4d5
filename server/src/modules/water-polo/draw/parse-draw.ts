import type { MatchStage } from '../../../database/tables.generated.ts';
import { BYE_TIME, MAX_MATCH_NOTES_LENGTH, MAX_ROUND } from '../match-schemas.ts';
import { MAX_TEAM_NAME_LENGTH } from '../team-schemas.ts';
import { MAX_VENUE_NAME_LENGTH } from '../venue-schemas.ts';
import { toNameKey } from './name-key.ts';
import { parseDate, parseRound, parseTime, type SeasonDates } from './parse-cells.ts';
import { ReadError, toDrawError } from './read-error.ts';
import { readTable, type TableRow } from './read-table.ts';
import type { DrawColumn, DrawError } from './schemas.ts';

const REPLACEMENT_CHARACTER = '\uFFFD';
const UNKNOWN_VALUE_KEYS = ['', 'tba', 'tbc', 'tbd', 'na'];
/** Such as "1st", "2nd place" and "Winner SF1". */
const UNDECIDED_TEAM_PATTERN = /^(\d+(st|nd|rd|th)?( place)?|(winner|loser)\b.*|tb[acd])$/i;

/** One readable row. An optional value that the row leaves empty is null. */
export interface DrawMatch {
  rowNumber: number;
  stage: MatchStage;
  round: number;
  date: string;
  startTime: string;
  homeTeamName: string;
  /** Null for a bye. */
  awayTeamName: string | null;
  venueName: string | null;
  arrivalTime: string | null;
  busTime: string | null;
  notes: string | null;
}

export interface Draw {
  matches: DrawMatch[];
  errors: DrawError[];
  skippedRows: { rowNumber: number; text: string }[];
  ignoredHeadings: string[];
}

type Cells = TableRow['cells'];

const isBye = (cell: string) => toNameKey(cell) === 'bye';
const isUnknown = (cell: string) => UNKNOWN_VALUE_KEYS.includes(toNameKey(cell));

/** The identity of a match across imports: its round and its teams, in either order. */
export function getMatchKey(
  match: Pick<DrawMatch, 'stage' | 'round' | 'homeTeamName' | 'awayTeamName'>,
) {
  const teamKeys = [match.homeTeamName, match.awayTeamName ?? ''].map(toNameKey).sort();
  return [getRoundKey(match), ...teamKeys].join(':');
}

export function getRoundKey({ stage, round }: Pick<DrawMatch, 'stage' | 'round'>): string {
  return stage === 'regular' ? String(round) : stage;
}

function requireCell(cells: Cells, column: DrawColumn): string {
  if (isUnknown(cells[column])) throw new ReadError('missing_value', column, cells[column]);
  return cells[column];
}

function readText(cells: Cells, column: DrawColumn, maxLength: number): string {
  const text = requireCell(cells, column);
  if (text.includes(REPLACEMENT_CHARACTER)) throw new ReadError('not_utf8', column, text);
  if (text.length > maxLength) throw new ReadError('too_long', column, text);
  return text;
}

function readOptionalText(cells: Cells, column: DrawColumn, maxLength: number) {
  return isUnknown(cells[column]) ? null : readText(cells, column, maxLength);
}

function readOptionalTime(cells: Cells, column: DrawColumn, latestTime: string) {
  if (isUnknown(cells[column])) return null;
  const time = parseTime(cells[column], column);
  if (time > latestTime) throw new ReadError('time_out_of_order', column, cells[column]);
  return time;
}

/** The column of the team with a bye, if "BYE" stands for its opponent, time or venue. */
function findByeColumn(cells: Cells): DrawColumn | undefined {
  if (![cells.home, cells.away, cells.time, cells.venue].some(isBye)) return undefined;
  const teamColumns = (['home', 'away'] as const).filter(
    (column) => !isBye(cells[column]) && !isUnknown(cells[column]),
  );
  if (teamColumns.length === 0) throw new ReadError('missing_value', 'home');
  return teamColumns.length === 1 ? teamColumns[0] : undefined;
}

/** A bye without a date takes the date of another row of its round. */
function readBye(cells: Cells, teamColumn: DrawColumn, rows: TableRow[], season: SeasonDates) {
  const datedCells = cells.date
    ? cells
    : rows.find((row) => row.cells.round === cells.round && row.cells.date)?.cells;
  return {
    date: parseDate(requireCell(datedCells ?? cells, 'date'), season),
    startTime: BYE_TIME,
    homeTeamName: readText(cells, teamColumn, MAX_TEAM_NAME_LENGTH),
    awayTeamName: null,
    venueName: null,
    arrivalTime: null,
    busTime: null,
    notes: null,
  };
}

function readMatch(cells: Cells, season: SeasonDates) {
  const date = parseDate(requireCell(cells, 'date'), season);
  const startTime = parseTime(requireCell(cells, 'time'), 'time');
  const homeTeamName = readText(cells, 'home', MAX_TEAM_NAME_LENGTH);
  const awayTeamName = readText(cells, 'away', MAX_TEAM_NAME_LENGTH);
  if (toNameKey(homeTeamName) === toNameKey(awayTeamName)) {
    throw new ReadError('same_team', 'away', awayTeamName);
  }
  const arrivalTime = readOptionalTime(cells, 'arrival', startTime);
  return {
    date,
    startTime,
    homeTeamName,
    awayTeamName,
    venueName: readOptionalText(cells, 'venue', MAX_VENUE_NAME_LENGTH),
    arrivalTime,
    busTime: readOptionalTime(cells, 'bus', arrivalTime ?? startTime),
    notes: readOptionalText(cells, 'notes', MAX_MATCH_NOTES_LENGTH),
  };
}

/** Returns null for a row that is not a match: a subheading, a footer or an undecided final. */
function readRow(row: TableRow, rows: TableRow[], season: SeasonDates): DrawMatch | null {
  const { rowNumber, cells } = row;
  if (row.filledCells.length === 1) return null;
  if (row.hasExtraCells) throw new ReadError('extra_cells');

  const { stage, round } = parseRound(requireCell(cells, 'round'));
  const isUndecided = (cell: string) => cell === '' || UNDECIDED_TEAM_PATTERN.test(cell);
  if (stage !== 'regular' && [cells.home, cells.away].some(isUndecided)) return null;

  const byeColumn = findByeColumn(cells);
  const details = byeColumn ? readBye(cells, byeColumn, rows, season) : readMatch(cells, season);
  return { rowNumber, stage, round: round ?? 0, ...details };
}

function numberFinals(matches: DrawMatch[]): DrawMatch[] {
  const lastRound = Math.max(0, ...matches.map((match) => match.round));
  const roundsByStage = { semi_final: lastRound + 1, final: lastRound + 2 };
  return matches.map((match) =>
    match.stage === 'regular'
      ? match
      : { ...match, round: Math.min(roundsByStage[match.stage], MAX_ROUND) },
  );
}

function parseRows(rows: TableRow[], season: SeasonDates): Omit<Draw, 'ignoredHeadings'> {
  const matchesByKey = new Map<string, DrawMatch>();
  const errors: DrawError[] = [];
  const skippedRows: Draw['skippedRows'] = [];
  for (const row of rows) {
    try {
      const match = readRow(row, rows, season);
      if (!match) {
        skippedRows.push({ rowNumber: row.rowNumber, text: row.filledCells.join(', ') });
        continue;
      }
      const earlierMatch = matchesByKey.get(getMatchKey(match));
      if (earlierMatch) throw new ReadError('repeated_match', null, String(earlierMatch.rowNumber));
      matchesByKey.set(getMatchKey(match), match);
    } catch (error) {
      errors.push(toDrawError(error, row.rowNumber));
    }
  }
  if (matchesByKey.size === 0 && errors.length === 0) throw new ReadError('no_matches');
  return { matches: numberFinals([...matchesByKey.values()]), errors, skippedRows };
}

/** Reads a CSV file. Each unreadable row yields one error and does not stop the others. */
export function parseDraw(bytes: Buffer, season: SeasonDates): Draw {
  try {
    const { rows, ignoredHeadings } = readTable(bytes);
    return { ...parseRows(rows, season), ignoredHeadings };
  } catch (error) {
    return { matches: [], errors: [toDrawError(error)], skippedRows: [], ignoredHeadings: [] };
  }
}
