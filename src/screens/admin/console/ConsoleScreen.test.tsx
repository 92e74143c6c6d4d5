import { screen, userEvent } from '@testing-library/react-native';
import { createProblem } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import type { Schema } from '../../../services/api/types';
import { ConsoleScreen } from './ConsoleScreen';

const SUMMARY: Schema<'ConsoleSummary'> = {
  missingSetupSteps: [],
  term: {
    id: 'term-1',
    name: 'Term 1, 2027',
    startDate: '2027-02-02',
    endDate: '2027-04-09',
    weekNumber: 4,
    weekCount: 10,
    hasEnded: false,
    classCount: 46,
    enrolledCount: 412,
    waitingCount: 23,
    percentFull: 87,
    collectedCents: 8_614_050,
  },
  failedPayments: { count: 3, amountCents: 61_500, firstDeadline: '2027-03-05T09:00:00+11:00' },
  counts: {
    teams: 4,
    recentEnrolments: 12,
    openCamps: 2,
    programs: 6,
    terms: 2,
    staff: 5,
    processingInvoices: 0,
    upcomingEvents: 3,
    venues: 4,
  },
  lastPostAt: '2027-02-21T18:00:00+11:00',
};

function renderConsole(response: unknown) {
  return renderScreen(ConsoleScreen, {
    profile: { role: 'admin' },
    responses: { 'GET /admin/console': response },
  });
}

test("shows the term's week and the amount collected in whole dollars", async () => {
  await renderConsole(SUMMARY);

  expect(await screen.findByText('Week 4 of 10')).toBeOnTheScreen();
  expect(screen.getByText('$86,140')).toBeOnTheScreen();
});

test('the failed payments row states the first deadline and opens the list', async () => {
  const { navigationActions } = await renderConsole(SUMMARY);

  await userEvent.press(await screen.findByText('$615.00 · first cancels on 5 Mar'));

  expect(navigationActions).toMatchObject([{ payload: { name: 'PaymentFailures' } }]);
});

test('the set-up button opens the first missing step', async () => {
  const { navigationActions } = await renderConsole({
    ...SUMMARY,
    missingSetupSteps: ['program', 'class'],
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Add a program' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'ProgramEditor' } }]);
});

test('a failed request shows Retry and no figures', async () => {
  await renderConsole(createProblem(500, 'internal_error'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No failed payments')).not.toBeOnTheScreen();
});

test('failed payments are shown while a set-up step is missing', async () => {
  await renderConsole({ ...SUMMARY, missingSetupSteps: ['settings'] });

  expect(await screen.findByText('3 failed payments')).toBeOnTheScreen();
});
