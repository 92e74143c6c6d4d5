import { useState } from 'react';
import { CalendarEntryRow } from '../../../components/cards/CalendarEntryRow';
import { IconButton } from '../../../components/IconButton';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { formatDate } from '../../../domain/dates';
import type { ScreenProps } from '../../../navigation/types';
import { useCalendarQuery, type CalendarPeriod } from '../../../services/api/events';
import { useProfile } from '../../../services/api/profile';
import { WeekStripCard } from './WeekStripCard';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Coming up' },
  { value: 'past', label: 'Past' },
] as const;

export function EventsScreen({ navigation }: ScreenProps<'Events'>) {
  const { role, schoolName } = useProfile();
  const [period, setPeriod] = useState<CalendarPeriod>('upcoming');
  const calendarQuery = useCalendarQuery(period);
  const upcomingEntries = listPageItems(useCalendarQuery('upcoming').data) ?? [];
  const openEditor = () => navigation.navigate('EventEditor');

  return (
    <ListScreen
      eyebrow={schoolName}
      title="Events"
      actions={
        role === 'admin' && <IconButton icon="plus" label="New event" onPress={openEditor} />
      }
      listHeader={
        <>
          {upcomingEntries.length > 0 && <WeekStripCard entries={upcomingEntries} />}
          <SegmentedControl<CalendarPeriod>
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
        </>
      }
      query={calendarQuery}
      items={listPageItems(calendarQuery.data)}
      getKey={(entry) => `${entry.kind}:${entry.id}`}
      getSectionTitle={(entry) => formatDate(entry.startsAt, 'month')}
      renderItem={(entry) => <CalendarEntryRow entry={entry} />}
      emptyState={{
        icon: 'calendar-blank-outline',
        title: period === 'upcoming' ? 'Nothing planned yet' : 'No past events',
        message: 'Meets, carnivals, matches and term dates will show here.',
        action: role === 'admin' ? { label: 'Add an event', onPress: openEditor } : undefined,
      }}
    />
  );
}
