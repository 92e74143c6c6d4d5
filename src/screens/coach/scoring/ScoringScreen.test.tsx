import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import { ScoringScreen } from './ScoringScreen';

const DEVICE_ID = 'this-device';

const SCORING = {
  match: {
    id: 'match-1',
    status: 'live',
    stage: 'regular',
    homeTeam: { id: 'team-1', name: 'Kingsford' },
    awayTeam: { id: 'team-2', name: 'Wattle Bay' },
  },
  rules: {
    periodCount: 4,
    periodDurationMin: 6,
    sheetPlayerLimit: 13,
    personalFoulLimit: 3,
    timeoutLimit: 1,
    isShootoutRequired: false,
  },
  canManage: true,
  currentPeriod: 1,
  updatedAt: null,
  scorer: { deviceId: DEVICE_ID, fullName: 'Sam Okafor' },
  caps: [{ side: 'away', capNumber: 7, isGoalkeeper: false, fullName: 'Anika Nair' }],
  events: [],
  corrections: [],
};

/** No upload is ever answered, so what the screen shows does not depend on the network. */
async function renderScoring(overrides = {}) {
  await AsyncStorage.setItem('scoring-device-id', JSON.stringify(DEVICE_ID));
  await renderScreen(ScoringScreen, {
    params: { matchId: 'match-1' },
    profile: { role: 'coach' },
    responses: {
      'GET /matches/match-1/scoring': { ...SCORING, ...overrides },
      'PUT /matches/match-1/events': () => new Promise(() => undefined),
    },
  });
}

async function pressButtons(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole('button', { name }));
}

test('a goal takes two taps and shows before the server answers', async () => {
  await renderScoring();

  await pressButtons(/^Blue 7/, 'Goal');

  expect(screen.getByLabelText('Wattle Bay 1')).toBeOnTheScreen();
});

test('Undo removes the last event', async () => {
  await renderScoring();

  await pressButtons(/^Blue 7/, 'Goal', 'Undo');

  expect(screen.getByLabelText('Wattle Bay 0')).toBeOnTheScreen();
});

test('Close hides the event types without recording one', async () => {
  await renderScoring();

  await pressButtons(/^Blue 7/, 'Close');

  expect(screen.queryByRole('button', { name: 'Goal' })).toBeNull();
  expect(screen.getByText('Tap a cap, then what happened.')).toBeOnTheScreen();
});

test('the clock keeps running if its reset is cancelled', async () => {
  await renderScoring();

  await pressButtons('Start the clock', /Reset the clock/, 'Cancel');

  expect(await screen.findByRole('button', { name: 'Stop the clock' })).toBeOnTheScreen();
});

test('finalising a final does not mention the ladder', async () => {
  await renderScoring({ currentPeriod: 4, match: { ...SCORING.match, stage: 'final' } });

  await pressButtons('Full time');

  expect(await screen.findByText(/Families are told/)).not.toHaveTextContent(/ladder/);
});

test('the foul before the limit gives a warning', async () => {
  await renderScoring();

  await pressButtons(/^White 4/, 'Exclusion', /^White 4/, 'Penalty foul');

  expect(screen.getByText(/2nd foul, next is out/)).toBeOnTheScreen();
});

test('a level match that cannot be drawn goes to a shoot-out', async () => {
  await renderScoring({ currentPeriod: 4, rules: { ...SCORING.rules, isShootoutRequired: true } });

  await pressButtons('End Q4', 'Start the shoot-out', /^Blue 7/, 'Shoot-out goal');

  expect(screen.getByText('0–1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wattle Bay 0')).toBeOnTheScreen();
});

test('a match that another phone is scoring offers a takeover and no caps', async () => {
  await renderScoring({ scorer: { deviceId: 'other-device', fullName: 'Jo Mitchell' } });

  expect(await screen.findByRole('button', { name: 'Take over scoring' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Blue 7/ })).toBeNull();
});
