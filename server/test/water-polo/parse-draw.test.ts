import { describe, expect, test } from 'vitest';
import { parseDraw } from '../../src/modules/water-polo/draw/parse-draw.ts';

const SEASON = { startDate: '2026-10-17', endDate: '2027-03-27' };
const HEADER = 'Round,Date,Time,Home,Away,Venue';
const LINES = [
  HEADER,
  '5,6/3/2027,09:00,Wattle Bay,St Brigid’s,Main pool',
  '5,6/3/2027,,Ironbark,BYE,',
];
const EXPECTED_MATCHES = [
  {
    round: 5,
    date: '2027-03-06',
    startTime: '09:00',
    homeTeamName: 'Wattle Bay',
    awayTeamName: 'St Brigid’s',
    venueName: 'Main pool',
  },
  { round: 5, date: '2027-03-06', homeTeamName: 'Ironbark', awayTeamName: null },
];

const parseText = (text) => parseDraw(Buffer.from(text), SEASON);

function parseRow({
  round = '5',
  date = '6/3/27',
  time = '9am',
  home = 'Wattle Bay',
  away = 'Kingsford',
}) {
  return parseText(
    `${HEADER}\n${[round, date, time, home, away].map((cell) => `"${cell}"`).join(',')},`,
  );
}

describe('the same matches are read from', () => {
  const text = LINES.join('\n');

  test.each([
    ['commas', text],
    ['semicolons', text.replaceAll(',', ';')],
    ['tabs', text.replaceAll(',', '\t')],
    ['a BOM', `\uFEFF${text}`],
    ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['CRLF', `${LINES.join('\r\n')}\r\n`],
    ['an upper-case header', text.replace(HEADER, HEADER.toUpperCase())],
    ['other headings', text.replace(HEADER, 'Rd,Match date,Start time,Team 1,Team 2,Pool')],
    ['reversed columns', LINES.map((line) => line.split(',').reverse().join(',')).join('\n')],
    ['a title', `Schools Cup draw, 2026–27\n\n${text}`],
    ['a title with a comma above semicolons', `Draw, by round\n${text.replaceAll(',', ';')}`],
    ['blank rows', `${LINES.join('\n\n,,,,,\n')}\n\n`],
    ['padded cells', text.replaceAll(',', ' ,\u00A0')],
    ['a repeated header', [...LINES, HEADER].join('\n')],
    ['a bye in the home column', text.replace('Ironbark,BYE', 'Bye,Ironbark')],
    ['a bye in the time column', text.replace(',Ironbark,BYE', 'BYE,Ironbark,')],
    ['a bye without a date', text.replace('5,6/3/2027,,', '5,,,')],
  ])('%s', (_, file) => {
    expect(parseText(file)).toMatchObject({ errors: [], matches: EXPECTED_MATCHES });
  });
});

test.each([
  '6/3/27',
  '06/03/2027',
  '6.3.2027',
  'Sat 6 Mar 2027',
  'Saturday, 6th March 2027',
  '06-Mar-27',
  'March 6, 2027',
  '2027-03-06',
  '2027-03-06 00:00:00',
  '6-Mar',
])('the date %s is 6 March 2027', (date) => {
  expect(parseRow({ date }).matches).toMatchObject([{ date: '2027-03-06' }]);
});

test.each([
  ['9am', '09:00'],
  ['9.00 am', '09:00'],
  ['09:00', '09:00'],
  ['9:00:00 AM', '09:00'],
  ['9.15 a.m.', '09:15'],
  ['0930', '09:30'],
  ['10am', '10:00'],
  ['12pm', '12:00'],
  ['12 noon', '12:00'],
  ['1.30pm', '13:30'],
  ['130pm', '13:30'],
  ['18:45', '18:45'],
])('the time %s is %s', (time, startTime) => {
  expect(parseRow({ time }).matches).toMatchObject([{ startTime }]);
});

test.each([
  ['Round 5', { stage: 'regular', round: 5 }],
  ['R5', { stage: 'regular', round: 5 }],
  ['Semi-final', { stage: 'semi_final' }],
  ['Grand Final', { stage: 'final' }],
])('the round %s is read', (round, expected) => {
  expect(parseRow({ round }).matches).toMatchObject([expected]);
});

test.each([
  [{ round: 'five' }, 'unreadable_round'],
  [{ date: '31/2/27' }, 'unreadable_date'],
  [{ date: '3/13/27' }, 'unreadable_date'],
  [{ date: '3/6/27' }, 'outside_season'],
  [{ date: 'Sun 6 Mar 2027' }, 'wrong_weekday'],
  [{ time: '25:00' }, 'unreadable_time'],
  [{ time: '13pm' }, 'unreadable_time'],
  [{ time: '9.5' }, 'unreadable_time'],
  [{ time: '1:30' }, 'ambiguous_time'],
  [{ time: 'TBC' }, 'missing_value'],
  [{ away: '' }, 'missing_value'],
  [{ away: 'wattle bay' }, 'same_team'],
  [{ home: 'x'.repeat(61) }, 'too_long'],
])('the cell %j is reported as %s', (cells, code) => {
  const [[column, value]] = Object.entries(cells);

  expect(parseRow(cells).errors).toEqual([{ rowNumber: 2, code, column, value }]);
});

test('row numbers count the title, blank rows and a cell of two lines as a spreadsheet does', () => {
  const draw = parseText(`Draw\n\n${HEADER}\n5,6/3/27,9am,A,B,"Main\npool"\n\n5,6/3/27,soon,C,D,`);

  expect(draw.errors).toMatchObject([{ rowNumber: 6, code: 'unreadable_time' }]);
});

test.each([
  ['an empty file', '', { code: 'no_header' }],
  ['a header alone', HEADER, { code: 'no_matches' }],
  ['a missing column', 'Round,Date,Home,Away', { code: 'missing_column', column: 'time' }],
  ['two time columns', `${HEADER},Start`, { code: 'repeated_column', column: 'time' }],
  [
    'an unclosed quote',
    `${LINES.join('\n')}\n6,"13/3/27`,
    { code: 'unclosed_quote', rowNumber: 4 },
  ],
  [
    'an unquoted comma',
    `${HEADER}\n5,6/3/27,9am,A,B,Pool 1, Sydney`,
    { code: 'extra_cells', rowNumber: 2 },
  ],
  [
    'a match listed twice',
    [...LINES, LINES[1]].join('\n'),
    { code: 'repeated_match', rowNumber: 4, value: '2' },
  ],
  [
    'another encoding',
    Buffer.from(`${HEADER}\n5,6/3/27,9am,Lycée,B,`, 'latin1'),
    { code: 'not_utf8', column: 'home' },
  ],
  [
    'a required heading after column 100',
    `Round,Date,Home,Away${','.repeat(97)}Time`,
    { code: 'missing_column', column: 'time' },
  ],
  ['too many rows', HEADER + `\n${LINES[1]}`.repeat(2001), { code: 'too_many_rows' }],
])('%s is reported', (_, file, expectedError) => {
  expect(parseText(file).errors).toMatchObject([expectedError]);
});

test('a heading in column 100 is read', () => {
  const padding = ','.repeat(96);

  const draw = parseText(`Round,Date,Home,Away${padding}Time\n5,6/3/27,A,B${padding}9am`);

  expect(draw.matches).toMatchObject([{ startTime: '09:00' }]);
});

test('subheadings and finals without teams are listed as skipped', () => {
  const draw = parseText([...LINES, 'Finals', 'Semi-final,20/3/27,9am,1st,4th,'].join('\n'));

  expect(draw.skippedRows.map((row) => row.rowNumber)).toEqual([4, 5]);
  expect(draw.errors).toEqual([]);
});

test('a note keeps a joined emoji and loses other invisible characters', () => {
  const { matches } = parseText(`${HEADER},Notes\n${LINES[1]},Go\u200B team 🤽‍♀️`);

  expect(matches).toMatchObject([{ notes: 'Go team 🤽‍♀️' }]);
});
