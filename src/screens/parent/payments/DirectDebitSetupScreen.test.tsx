import { screen } from '@testing-library/react-native';
import { ACTIVE_MANDATE, BILLING_SUMMARY } from '../../../../test/billingFixtures';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import type { HostedFormAdapter } from '../../../services/device/Device';
import { DirectDebitSetupScreen } from './DirectDebitSetupScreen';

type FormResult = Awaited<ReturnType<HostedFormAdapter['open']>>;

const NEW_MANDATE = { ...ACTIVE_MANDATE, id: 'mandate-2', status: 'pending' };

/** `GET /mandate` returns the new mandate after `oldResponseCount` responses with the old one. */
async function changeAccount(formResult: FormResult, oldResponseCount: number) {
  let responseCount = 0;
  await renderScreen(DirectDebitSetupScreen, {
    responses: {
      'GET /billing-summary': BILLING_SUMMARY,
      'GET /mandate': () => (responseCount++ < oldResponseCount ? ACTIVE_MANDATE : NEW_MANDATE),
      'POST /mandate/sessions': { url: 'https://pay.test/form' },
    },
    configureDevice: (device) => jest.mocked(device.hostedForm.open).mockResolvedValue(formResult),
  });
  await pressButton('Change bank account');
}

test('a completed form waits for the webhook that creates the mandate', async () => {
  await changeAccount('completed', 2);

  expect(await screen.findByText('Bank account saved')).toBeOnTheScreen();
});

test('a form that was submitted and then closed counts as completed', async () => {
  await changeAccount('dismissed', 1);

  expect(await screen.findByText('Bank account saved')).toBeOnTheScreen();
});

test.each(['cancelled', 'dismissed'] as const)('a %s form changes nothing', async (formResult) => {
  await changeAccount(formResult, Infinity);

  expect(await screen.findByText(/nothing has changed/)).toBeOnTheScreen();
});

test('stopping first names the debit that would fail', async () => {
  const nextDebit = { dueDate: '2027-04-27', amountCents: 22_000 };
  const { requests } = await renderScreen(DirectDebitSetupScreen, {
    responses: {
      'GET /billing-summary': { ...BILLING_SUMMARY, nextDebit },
      'DELETE /mandate': undefined,
    },
  });

  await pressButton('Stop direct debit');

  expect(await screen.findByText(/\$220\.00 is due on Tuesday 27 April/)).toBeOnTheScreen();
  expect(requests.map(({ operation }) => operation)).not.toContain('DELETE /mandate');
});
