import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import { ProgramsScreen } from './ProgramsScreen';

const CATALOGUE = {
  terms: [{ id: 'term-1', name: 'Term 1', startDate: '2027-02-02', endDate: '2027-04-09' }],
  programs: [
    { id: 'program-1', name: 'Water polo', discipline: 'water_polo', levels: [] },
    {
      id: 'program-2',
      name: 'Diving',
      discipline: 'diving',
      levels: [{ id: 'bronze', name: 'Bronze' }],
    },
  ],
};

const FULL_CLASS = {
  id: 'class-1',
  name: 'Goalkeeper clinic',
  discipline: 'water_polo',
  weekday: 2,
  startTime: '18:00',
  durationMin: 60,
  pricePerSessionCents: 2200,
  minAge: 12,
  maxAge: 18,
  availability: { status: 'full', capacity: 8, remainingCapacity: 0, waitlistCount: 2 },
  familyEnrolments: [],
};

async function renderPrograms(params, classes = []) {
  const { requests } = await renderScreen(ProgramsScreen, {
    params,
    responses: {
      'GET /programs': CATALOGUE,
      'GET /children': [{ id: 'child-1', firstName: 'Anika' }],
      'GET /classes': { items: classes, nextCursor: null },
    },
  });
  await screen.findByText('Term 1 · 2 Feb to 9 Apr');
  const getLastFilter = () =>
    requests.findLast(({ operation }) => operation === 'GET /classes').query;
  return { getLastFilter };
}

test('a full class shows how many are waiting', async () => {
  await renderPrograms({}, [FULL_CLASS]);

  expect(await screen.findByText('Full · 2 waiting')).toBeOnTheScreen();
});

test("a levelId param selects that level's discipline", async () => {
  const { getLastFilter } = await renderPrograms({ levelId: 'bronze' });

  await waitFor(() => expect(getLastFilter()).toEqual({ discipline: 'diving', levelId: 'bronze' }));
});

test('changing the discipline clears the level and keeps the child', async () => {
  const { getLastFilter } = await renderPrograms({ levelId: 'bronze', childId: 'child-1' });

  fireEvent.press(screen.getByRole('radio', { name: 'Swimming' }));

  await waitFor(() =>
    expect(getLastFilter()).toEqual({ discipline: 'swimming', childId: 'child-1' }),
  );
});

test('a deleted child is dropped from the filter', async () => {
  const { getLastFilter } = await renderPrograms({ childId: 'deleted-child' });

  await waitFor(() => expect(getLastFilter()).toEqual({ discipline: 'water_polo' }));
});

test('Clear filters leaves only the discipline', async () => {
  const { getLastFilter } = await renderPrograms({ discipline: 'diving', weekday: 7 });

  await pressButton('Clear filters');

  await waitFor(() => expect(getLastFilter()).toEqual({ discipline: 'diving' }));
});
