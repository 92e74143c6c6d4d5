import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { createProblem, NETWORK_ERROR } from '../../../test/mockApi';
import { renderScreen } from '../../../test/renderScreen';
import { useSettingsQuery } from '../../services/api/settings';
import { Text } from '../Text';
import { QueryScreen } from './QueryScreen';

function VenueScreen() {
  return (
    <QueryScreen title="Venue" query={useSettingsQuery()}>
      {(settings) => <Text>{settings.venueName}</Text>}
    </QueryScreen>
  );
}

const renderVenue = (response) =>
  renderScreen(VenueScreen, { responses: { 'GET /settings': response } });

test('shows a skeleton until the response arrives', async () => {
  await renderVenue(() => new Promise(() => undefined));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the cause of a timeout', async () => {
  await renderVenue(new AxiosError('timeout of 15000ms exceeded', AxiosError.ETIMEDOUT));

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
});

test('Retry loads the data after an error', async () => {
  const responses = [createProblem(500, 'internal_error'), { venueName: 'Main pool' }];
  await renderVenue(() => responses.shift());

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Main pool')).toBeOnTheScreen();
});

test('shows the offline state when the server is unreachable and nothing is cached', async () => {
  await renderVenue(NETWORK_ERROR);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
