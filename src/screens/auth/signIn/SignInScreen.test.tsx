import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProblem, NETWORK_ERROR } from '../../../../test/mockApi';
import { renderScreen, TEST_PROFILE } from '../../../../test/renderScreen';
import { SignInScreen } from './SignInScreen';

async function submitSignIn(response) {
  const result = await renderScreen(SignInScreen, {
    profile: null,
    responses: { 'POST /auth/login': response, 'GET /me': TEST_PROFILE },
  });
  fireEvent.changeText(screen.getByLabelText('Email'), 'priya@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse battery');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  return result;
}

test('the return key signs in and stores the token in secure storage', async () => {
  const { device } = await submitSignIn({ token: 'issued-token' });

  await waitFor(() =>
    expect(device.tokenStorage.save).toHaveBeenCalledWith({
      token: 'issued-token',
      userId: 'user-1',
    }),
  );
});

test('incorrect credentials show at the field and keep the input', async () => {
  const code = 'credentials_incorrect';
  await submitSignIn(createProblem(422, code, { errors: [{ field: 'password', code }] }));

  expect(await screen.findByText(/That email and password don't match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('priya@example.com');
});

test('an unreachable server is explained, and Sign in can be pressed again', async () => {
  await submitSignIn(NETWORK_ERROR);

  expect(await screen.findByText(/We can't reach the school's server/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});
