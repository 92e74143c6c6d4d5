import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import { CoachField } from './CoachField';

const createCoach = (fullName: string) => ({
  id: fullName,
  fullName,
  role: 'coach',
  status: 'active',
});

function CoachForm() {
  const [coachId, setCoachId] = useState<string | null>('Zara');
  return <CoachField value={coachId} onChange={setCoachId} />;
}

/** The first page lists Amy; Zara, the saved coach, and Zoe are on a later page. */
async function openSheet() {
  await renderScreen(CoachForm, {
    profile: { role: 'admin' },
    responses: {
      'GET /admin/staff/Zara': createCoach('Zara'),
      'GET /admin/staff': ({ query: { search } }: { query: { search: string } }) =>
        search === ''
          ? { items: [createCoach('Amy')], nextCursor: 'Amy' }
          : { items: search === 'Zoe' ? [createCoach('Zoe')] : [], nextCursor: null },
    },
  });
  await pressButton('Coach: Zara');
}

test('the saved coach is listed although the first page does not have them', async () => {
  await openSheet();

  expect(await screen.findByRole('radio', { name: 'Zara' })).toBeChecked();
});

test('a coach beyond the first page is chosen through the search', async () => {
  await openSheet();

  fireEvent.changeText(await screen.findByLabelText('Search all staff'), 'Zoe');
  await userEvent.press(await screen.findByRole('radio', { name: 'Zoe' }));

  expect(screen.getByRole('button', { name: 'Coach: Zoe' })).toBeOnTheScreen();
});

test('a search without a result lists nobody, not even the saved coach', async () => {
  await openSheet();

  fireEvent.changeText(await screen.findByLabelText('Search all staff'), 'Xavier');

  expect(await screen.findByText('Nobody matches that search.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});
