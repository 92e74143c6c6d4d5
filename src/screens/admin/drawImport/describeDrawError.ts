import type { Schema } from '../../../services/api/types';

type DrawError = Schema<'DrawError'>;

const COLUMN_NAMES: Record<Schema<'DrawColumn'>, string> = {
  round: 'Round',
  date: 'Date',
  time: 'Time',
  home: 'Home',
  away: 'Away',
  venue: 'Venue',
  arrival: 'Arrive',
  bus: 'Bus',
  notes: 'Notes',
};

/** The cause and the fix. */
const MESSAGES: Record<DrawError['code'], (value: string, columnName: string) => string> = {
  no_header: () =>
    "We can't find the headings Round, Date, Time, Home and Away. Check that the file is saved as CSV.",
  no_matches: () => 'There are no matches below the headings.',
  too_many_rows: (limit) =>
    `The file has more than ${limit} rows. Import one competition at a time.`,
  missing_column: (_, column) => `There's no ${column} column. Add one, or rename its heading.`,
  repeated_column: (_, column) => `Two columns could be ${column}. Remove or rename one.`,
  unclosed_quote: () => 'A quotation mark opens here and never closes. Remove it.',
  extra_cells: () =>
    'There are more cells than headings. Put quotation marks around text that has a comma.',
  not_utf8: (value) => `A character in “${value}” can't be read. Save the file as CSV UTF-8.`,
  missing_value: (value, column) =>
    value
      ? `${column} is “${value}”. Fill it in, or remove the row for now.`
      : `${column} is empty.`,
  too_long: (value, column) => `${column} is too long: “${value}…”`,
  unreadable_round: (value) => `“${value}” isn't a round. Use a number, Semi-final or Final.`,
  unreadable_date: (value) => `“${value}” isn't a date. Put the day first, like 6/3/27.`,
  ambiguous_year: (value) => `“${value}” falls twice in this season. Add the year.`,
  wrong_weekday: (value) => `The weekday in “${value}” doesn't match its date.`,
  outside_season: (value) => `“${value}” is outside the season. Check that the day comes first.`,
  unreadable_time: (value) => `“${value}” isn't a time. Write it like 9am or 14:30.`,
  ambiguous_time: (value) => `“${value}” could be morning or afternoon. Add am or pm.`,
  time_out_of_order: (value, column) =>
    `${column} is “${value}”, which is too late. The order is bus, arrive, start.`,
  same_team: (value) => `${value} can't play itself.`,
  repeated_match: (rowNumber) => `This match is already on row ${rowNumber}.`,
};

export function describeDrawError({ code, column, value }: DrawError): string {
  return MESSAGES[code](value, column ? COLUMN_NAMES[column] : '');
}
