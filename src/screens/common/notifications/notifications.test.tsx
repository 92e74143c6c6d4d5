import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProblem } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { PushListener } from './PushListener';
import { PushRegistration } from './PushRegistration';

test.each([
  ['child', 'ChildDetail', { childId: 'id-1' }],
  ['enrolment', 'EnrolmentDetail', { enrolmentId: 'id-1' }],
  ['class', 'ClassDetail', { classId: 'id-1' }],
  ['camp', 'CampDetail', { campId: 'id-1' }],
  ['invoice', 'InvoiceDetail', { invoiceId: 'id-1' }],
  ['mandate', 'Payments', undefined],
  ['match', 'MatchDetail', { matchId: 'id-1' }],
  ['team', 'Team', { teamId: 'id-1' }],
  ['news_post', 'NewsDetail', { postId: 'id-1' }],
  ['event', 'EventDetail', { eventId: 'id-1' }],
  ['unknown', 'Inbox', undefined],
])('a push about a subject of type %s launches into %s', async (type, name, params) => {
  const { navigationActions } = await renderScreen(PushListener, {
    configureDevice: (device) =>
      jest.mocked(device.push.subscribeToTaps).mockImplementationOnce((listener) => {
        listener({ subject: { type, id: 'id-1' } });
        return () => undefined;
      }),
  });

  expect(navigationActions).toMatchObject([{ payload: { name, params } }]);
});

test('the token is registered once permission is granted', async () => {
  const { requests } = await renderScreen(PushRegistration, {
    responses: { 'PUT /me/device': null },
    configureDevice: (device) =>
      jest.mocked(device.push.getPermission).mockResolvedValue('undetermined'),
  });

  await waitFor(() =>
    expect(requests).toContainEqual({
      operation: 'PUT /me/device',
      body: { deviceToken: 'device-token' },
    }),
  );
});

test('each category gets an Android channel', async () => {
  const { device } = await renderScreen(PushRegistration);

  await waitFor(() => expect(device.push.createChannels).toHaveBeenCalled());
  const [channels] = jest.mocked(device.push.createChannels).mock.calls[0];
  expect(channels.map((channel) => channel.id)).toEqual(['news', 'events', 'classes', 'payments']);
});

test('a toggle sends only its own category', async () => {
  const { requests } = await renderScreen(NotificationSettingsScreen, {
    responses: { 'PUT /me/notify-prefs': {} },
  });

  fireEvent.press(screen.getByRole('switch', { name: 'Events' }));

  await waitFor(() =>
    expect(requests).toContainEqual({ operation: 'PUT /me/notify-prefs', body: { events: false } }),
  );
});

test('a toggle that fails to save switches back and says why', async () => {
  await renderScreen(NotificationSettingsScreen, {
    responses: { 'PUT /me/notify-prefs': createProblem(503, 'service_unavailable') },
  });

  fireEvent.press(screen.getByRole('switch', { name: 'News' }));

  expect(await screen.findByText(/server is busy/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'News' })).toBeChecked();
});
