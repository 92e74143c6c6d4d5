import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen';
import { EventDetailScreen } from './EventDetailScreen';

async function renderEvent(date) {
  const event = {
    title: 'House carnival',
    startsAt: `${date}T09:00:00+11:00`,
    endsAt: `${date}T14:30:00+11:00`,
    place: 'Main pool',
    description: '',
  };
  await renderScreen(EventDetailScreen, {
    params: { eventId: 'event-1' },
    responses: { 'GET /events/event-1': event },
  });
  await screen.findByText('House carnival');
}

test('a coming event can be added to the calendar', async () => {
  await renderEvent('2027-02-24');

  expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
});

test('a finished event cannot be added to the calendar', async () => {
  await renderEvent('2027-02-22');

  expect(screen.queryByRole('button', { name: 'Add to calendar' })).toBeNull();
});
