import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import moment from 'moment';
import { Platform } from 'react-native';
import type { CalendarAdapter, CalendarEvent } from './Device';

/** From iOS 17, and on Android, the system's editor needs no permission. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
}

function getEventDates({ startsAt, endsAt, isAllDay }: CalendarEvent) {
  const endDate = isAllDay ? moment(endsAt).endOf('day') : moment(endsAt);
  return { startDate: moment(startsAt).toDate(), endDate: endDate.toDate() };
}

export const calendar: CalendarAdapter = {
  async addEvent(event) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    const { title, isAllDay = false, location, notes } = event;
    const { action } = await createEventInCalendarAsync({
      title,
      allDay: isAllDay,
      location,
      notes,
      ...getEventDates(event),
    });
    return action === 'saved' ? 'saved' : 'closed';
  },
};
