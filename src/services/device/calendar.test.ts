import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));

const MATCH = {
  title: 'Anika v Kingsford',
  startsAt: '2027-02-27T09:00:00+11:00',
  endsAt: '2027-02-27T10:00:00+11:00',
};

const setSystemVersion = (version) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => setSystemVersion('17.0'));

test("the editor opens at the event's instant without asking for permission", async () => {
  await calendar.addEvent(MATCH);

  expect(createEventInCalendarAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ startDate: new Date('2027-02-26T22:00:00Z') }),
  );
});

test("an all-day event keeps its dates in the phone's zone", async () => {
  await calendar.addEvent({
    title: 'Camp',
    startsAt: '2027-04-12',
    endsAt: '2027-04-14',
    isAllDay: true,
  });

  const { startDate, endDate } = createEventInCalendarAsync.mock.lastCall[0];
  expect([startDate.getDate(), endDate.getDate()]).toEqual([12, 14]);
});

test('only iOS before 17 needs permission', async () => {
  setSystemVersion('16.4');

  expect(await calendar.addEvent(MATCH)).toBe(Platform.OS === 'ios' ? 'denied' : 'saved');
});
