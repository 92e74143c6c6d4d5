import { screen } from '@testing-library/react-native';
import { createProblem } from '../../../../test/mockApi';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

test('a refused deletion shows its reason and keeps the session', async () => {
  const { device } = await renderScreen(DeleteAccountScreen, {
    responses: { 'DELETE /me': createProblem(409, 'last_administrator') },
  });

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText(/needs at least one administrator/)).toBeOnTheScreen();
  expect(device.tokenStorage.clear).not.toHaveBeenCalled();
});
