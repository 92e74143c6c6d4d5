import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProblem } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { CodeSignInScreen } from './CodeSignInScreen';
import { RequestCodeScreen } from './RequestCodeScreen';

const params = { email: 'priya@example.com', purpose: 'sign_in' };

afterEach(() => jest.useRealTimers());

test('a request within a minute of the last one still leads to the code field', async () => {
  const { navigationActions } = await renderScreen(RequestCodeScreen, {
    profile: null,
    params,
    responses: { 'POST /auth/code/request': createProblem(429, 'code_recently_sent') },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ payload: { name: 'CodeSignIn' } }]),
  );
});

test('pasted text is reduced to its first six digits', async () => {
  await renderScreen(CodeSignInScreen, { profile: null, params });

  fireEvent.changeText(screen.getByLabelText('Six-digit code'), ' 481 207 works for 10 minutes');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('481207');
});

test('a new code can be requested after 60 s, also if timers paused in the background', async () => {
  jest.useFakeTimers();
  await renderScreen(CodeSignInScreen, { profile: null, params });
  expect(screen.getByRole('button', { name: 'Send a new code in 60 s' })).toBeDisabled();

  jest.setSystemTime(Date.now() + 60_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
