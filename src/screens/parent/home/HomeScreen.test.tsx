import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/pressButton';
import { renderScreen } from '../../../../test/renderScreen';
import type { Schema } from '../../../services/api/types';
import type { Device } from '../../../services/device/Device';
import { HomeScreen } from './HomeScreen';

const HOME: Schema<'Home'> = {
  childNames: ['Anika'],
  hasEnrolments: false,
  actions: [],
  nextMatches: [],
  nextClasses: [],
  waitlistEntries: [],
  events: [],
  news: [],
  unreadCount: 0,
  // 0.1 degrees south of the test device's position.
  venue: { name: 'Aquatic Centre', address: '1 Bay Road', latitude: -33.9012, longitude: 151.2631 },
};

const ACTION: Schema<'HomeAction'> = {
  type: 'waitlist_offer',
  enrolmentId: 'enrolment-1',
  childName: 'Anika',
  offeringName: 'Dolphins',
  discipline: 'swimming',
  isCamp: false,
  deadline: '2027-02-25T15:30:00+11:00',
  failedInvoice: null,
};

async function renderHome(
  overrides: Partial<Schema<'Home'>>,
  configureDevice?: (device: Device) => void,
) {
  const result = await renderScreen(HomeScreen, {
    responses: { 'GET /home': { ...HOME, ...overrides } },
    configureDevice,
  });
  await screen.findByText('Getting here');
  return result;
}

function denyPush(device: Device) {
  jest.mocked(device.push.getPermission).mockResolvedValue('denied');
}

test('a waitlist offer shows its deadline and opens the enrolment', async () => {
  const { navigationActions } = await renderHome({ actions: [ACTION] });

  fireEvent.press(screen.getByText('Accept Dolphins by Thu 25 Feb, 3:30 pm.'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'EnrolmentDetail', params: { enrolmentId: 'enrolment-1' } } },
  ]);
});

test('a failed payment shows its amount and opens Payments', async () => {
  const failedInvoice = { id: 'invoice-1', amountCents: 22_000 };
  const { navigationActions } = await renderHome({
    actions: [{ ...ACTION, type: 'payment_failed', failedInvoice }],
  });

  fireEvent.press(screen.getByText("$220.00 didn't go through"));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Payments' } }]);
});

test("a failed payment's deadline includes the time of day", async () => {
  await renderHome({ actions: [{ ...ACTION, type: 'payment_failed' }] });

  expect(screen.getByText(/Fix it by Thu 25 Feb, 3:30 pm/)).toBeOnTheScreen();
});

test('the position is not read before the user opts in', async () => {
  const { device } = await renderHome({});

  await screen.findByRole('button', { name: 'Show my distance' });

  expect(device.location.getPosition).not.toHaveBeenCalled();
});

test('opting in shows the distance to the venue', async () => {
  await renderHome({});

  await pressButton('Show my distance');

  expect(await screen.findByText('11 km away')).toBeOnTheScreen();
});

test('after location is refused, the card shows the venue alone', async () => {
  await renderHome({}, (device) =>
    jest.mocked(device.location.requestPermission).mockResolvedValue('denied'),
  );

  await pressButton('Show my distance');

  await waitFor(() => expect(screen.queryByText('Show my distance')).toBeNull());
  expect(screen.getByText(/1 Bay Road/)).toBeOnTheScreen();
  expect(screen.queryByText(/km away/)).toBeNull();
});

test("the notification permission card opens the phone's settings", async () => {
  const { device } = await renderHome({}, denyPush);

  await pressButton('Open settings');

  await waitFor(() => expect(device.links.openSettings).toHaveBeenCalled());
});

test('dismissing the notification permission card is stored on the phone', async () => {
  await renderHome({}, denyPush);

  await pressButton('Not now');

  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  expect(await AsyncStorage.getItem('push-permission-card-dismissed')).toBe('true');
});
