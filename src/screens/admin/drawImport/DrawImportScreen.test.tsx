import { fireEvent, screen } from '@testing-library/react-native';
import { createProblem } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import type { Schema } from '../../../services/api/types';
import { DrawImportScreen } from './DrawImportScreen';

const DRAW_PATH = '/admin/competitions/competition-1/draw';

const PREVIEW: Schema<'DrawPreview'> = {
  errors: [],
  matches: [
    {
      rowNumber: 2,
      action: 'update',
      round: 1,
      stage: 'regular',
      homeTeamName: 'Ironbark',
      awayTeamName: 'Kingsford',
      startsAt: '2027-02-06T10:00:00+11:00',
      venueName: null,
      isSchoolMatch: false,
      previous: {
        homeTeamName: 'Ironbark',
        startsAt: '2027-02-06T09:00:00+11:00',
        venueName: null,
      },
    },
  ],
  newTeamNames: [],
  newVenueNames: [],
  ignoredHeadings: [],
  skippedRows: [],
  unlistedMatches: [],
};

async function chooseFile({ preview = PREVIEW, size = 100 } = {}) {
  const file = {
    name: 'draw.csv',
    size,
    uri: 'file:///draw.csv',
    createFormData: () => new FormData(),
  };
  const { requests } = await renderScreen(DrawImportScreen, {
    params: { competitionId: 'competition-1' },
    responses: {
      [`POST ${DRAW_PATH}/preview`]: preview,
      [`POST ${DRAW_PATH}`]: createProblem(503, 'service_unavailable'),
    },
    configureDevice: (device) => jest.mocked(device.files.pickCsv).mockResolvedValue(file),
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Choose CSV file' }));
  return requests;
}

test('a changed match shows its earlier time', async () => {
  await chooseFile();

  expect(await screen.findByText('Was Sat 6 Feb, 9:00 am')).toBeOnTheScreen();
});

test("a file without the school's team has a warning", async () => {
  await chooseFile();

  expect(await screen.findByText("Our team isn't in this file")).toBeOnTheScreen();
});

test('an unreadable row is named and blocks the import', async () => {
  const errors: Schema<'DrawError'>[] = [
    { rowNumber: 7, code: 'unreadable_time', column: 'time', value: 'soon' },
  ];

  await chooseFile({ preview: { ...PREVIEW, errors } });

  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  expect(screen.getByText(/“soon” isn't a time/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a file over 1 MB is not uploaded', async () => {
  const requests = await chooseFile({ size: 2_000_000 });

  expect(await screen.findByText(/over 1 MB/)).toBeOnTheScreen();
  expect(requests.map((request) => request.operation)).toEqual(['GET /me']);
});

test('a failed import shows the cause and keeps the preview', async () => {
  await chooseFile();

  fireEvent.press(await screen.findByRole('button', { name: 'Import 1 match' }));

  expect(await screen.findByText(/server is busy/)).toBeOnTheScreen();
  expect(screen.getByText('Ironbark v Kingsford')).toBeOnTheScreen();
});
