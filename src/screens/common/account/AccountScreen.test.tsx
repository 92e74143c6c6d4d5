import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import { Button } from '../../../components/Button';
import { useOutgoingQueue } from '../../../services/offline/useOutgoingQueue';
import { AccountScreen } from './AccountScreen';

const listOperations = (requests) => requests.map((request) => request.operation);

function AccountScreenWithQueue() {
  const queue = useOutgoingQueue();
  const request = { method: 'put', url: '/marks', body: {} } as const;
  return (
    <>
      <Button
        label="Enqueue"
        onPress={() => queue.enqueue({ request, queryKey: ['marks'], label: 'A mark' })}
      />
      <AccountScreen />
    </>
  );
}

async function signOutWithUnsentChange() {
  const result = await renderScreen(AccountScreenWithQueue, {
    responses: { 'PUT /marks': () => new Promise(() => undefined) },
  });
  await pressButton('Enqueue');
  await waitFor(() => expect(listOperations(result.requests)).toContain('PUT /marks'));
  await pressButton('Sign out');
  return result;
}

test('signing out with nothing queued revokes the token without a question', async () => {
  const { requests } = await renderScreen(AccountScreen, {
    responses: { 'POST /auth/signout': undefined },
  });

  await pressButton('Sign out');

  await waitFor(() => expect(listOperations(requests)).toContain('POST /auth/signout'));
});

test('signing out with an unsent change asks first', async () => {
  const { device } = await signOutWithUnsentChange();

  expect(await screen.findByText('1 change not sent yet')).toBeOnTheScreen();
  expect(device.tokenStorage.clear).not.toHaveBeenCalled();
});

test('"Sign out anyway" erases the token', async () => {
  const { device } = await signOutWithUnsentChange();

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out anyway' }));

  await waitFor(() => expect(device.tokenStorage.clear).toHaveBeenCalled());
});

test.each(['Home', 'Programs', 'Children'])('a coach with a child opens %s', async (name) => {
  const { navigationActions } = await renderScreen(AccountScreen, { profile: { role: 'coach' } });

  fireEvent.press(screen.getByText(name));

  expect(navigationActions).toMatchObject([{ payload: { name } }]);
});

test("the privacy row opens the server's page", async () => {
  const { device } = await renderScreen(AccountScreen);

  await pressButton('Privacy policy');

  expect(device.links.openUrl).toHaveBeenCalledWith(`${device.apiUrl}/privacy`);
});
