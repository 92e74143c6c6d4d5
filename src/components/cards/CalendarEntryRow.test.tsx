import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { CalendarEntryRow } from './CalendarEntryRow';

const TERM_START = {
  kind: 'term_start',
  id: 'term-2',
  title: 'Term 2 starts',
  startsAt: '2027-04-27T00:00:00+10:00',
};

test("a term date's sheet closes before the system's calendar editor opens", async () => {
  const { device } = await renderScreen(() => <CalendarEntryRow entry={TERM_START} />);
  fireEvent.press(screen.getByText('Term 2 starts'));

  fireEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));

  expect(screen.queryByText('First day of term')).toBeNull();
  expect(device.calendar.addEvent).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
});
