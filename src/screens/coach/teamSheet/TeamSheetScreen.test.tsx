import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSquadPlayer } from '../../../../test/matchDayFixtures';
import { createProblem, type MockResponses } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import type { Schema } from '../../../services/api/types';
import { TeamSheetScreen } from './TeamSheetScreen';

const SHEET_PATH = '/matches/match-1/teams/team-1/sheet';

function buildPlayer(firstName: string, overrides = {}): Schema<'TeamSheetPlayer'> {
  return {
    ...buildSquadPlayer(firstName),
    playedMatchCount: 3,
    previousCapNumber: null,
    ineligibility: null,
    overlappingSquadName: null,
    ...overrides,
  };
}

function renderSheet(overrides: Partial<Schema<'TeamSheet'>> = {}, responses?: MockResponses) {
  const sheet: Schema<'TeamSheet'> = {
    squadName: '15A Girls',
    opponentName: 'Kingsford',
    side: 'away',
    startsAt: '2027-02-27T09:00:00+11:00',
    status: 'none',
    isEditable: true,
    playerLimit: 13,
    maxCapNumber: 20,
    entries: [{ childId: 'billie', capNumber: 4, isGoalkeeper: false, isCaptain: false }],
    players: [
      buildPlayer('Billie'),
      buildPlayer('Chloe'),
      buildPlayer('Zoe', { ineligibility: 'over_age' }),
    ],
    ...overrides,
  };
  return renderScreen(TeamSheetScreen, {
    params: { matchId: 'match-1', teamId: 'team-1' },
    profile: { role: 'coach' },
    responses: { [`GET ${SHEET_PATH}`]: sheet, [`PUT ${SHEET_PATH}`]: null, ...responses },
  });
}

const findButton = (name: string) => screen.findByRole('button', { name });

test('an ineligible player cannot be selected', async () => {
  await renderSheet();

  expect(await findButton('Select Zoe Tran')).toBeDisabled();
});

test('a full sheet takes no more players', async () => {
  await renderSheet({ playerLimit: 1 });

  expect(await findButton('Select Chloe Tran')).toBeDisabled();
});

test('an edited sheet is no longer labelled as published', async () => {
  await renderSheet({ status: 'published' });

  fireEvent.press(await findButton('Select Chloe Tran'));

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('a sheet with warnings is published only after confirmation', async () => {
  const warnings = [{ code: 'unavailable', childId: 'billie' }];
  const { requests } = await renderSheet({}, { [`POST ${SHEET_PATH}/check`]: { warnings } });
  const listSaves = () => requests.filter(({ operation }) => operation === `PUT ${SHEET_PATH}`);

  fireEvent.press(await findButton('Publish'));
  await screen.findByText("Billie can't play.");
  expect(listSaves()).toEqual([]);
  fireEvent.press(await findButton('Publish anyway'));

  await waitFor(() => expect(listSaves()).toMatchObject([{ body: { isPublished: true } }]));
});

test('a refusal names the player and keeps the edits', async () => {
  const problem = createProblem(422, 'player_stood_down', { values: { childName: 'Chloe' } });
  await renderSheet({}, { [`PUT ${SHEET_PATH}`]: problem });

  fireEvent.press(await findButton('Select Chloe Tran'));
  fireEvent.press(await findButton('Save draft'));

  expect(await screen.findByText(/Chloe is stood down/)).toBeOnTheScreen();
  expect(await findButton('Leave out Chloe Tran')).toBeOnTheScreen();
});
