import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { EmptyStateProps } from '../../../components/EmptyState';
import { EventsButton, InboxButton } from '../../../components/HeaderButtons';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { formatDate } from '../../../domain/dates';
import { preventLineBreaks } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useProfile } from '../../../services/api/profile';
import {
  useRosterPrefetch,
  useScheduleQuery,
  type ScheduleScope,
} from '../../../services/api/schedule';
import { useNextMatchPrefetch } from '../../../services/api/teams';
import { useVenueClock } from '../../../services/api/useVenueClock';
import { CampList } from './CampList';
import { DaySummary } from './DaySummary';
import { SessionCard } from './SessionCard';
import { WeekPicker } from './WeekPicker';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'All classes' },
  { value: 'own', label: 'My classes' },
] as const;

export function ClassesScreen({ navigation }: ScreenProps<'Classes'>) {
  const { role, schoolName } = useProfile();
  const today = useVenueClock().getToday();
  // Null follows the clock, so that an app left open overnight shows the new day.
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [scope, setScope] = useState<ScheduleScope>(role === 'admin' ? 'all' : 'own');
  const date = pickedDate ?? today;
  const pickDate = (newDate: string) => setPickedDate(newDate === today ? null : newDate);

  const query = useScheduleQuery(date, scope);
  const schedule = query.data?.pages[0];
  const sessions = listPageItems(query.data) ?? [];
  useRosterPrefetch(date === today ? schedule : undefined);
  useNextMatchPrefetch(useIsFocused() && role === 'coach');

  function getEmptyState(): EmptyStateProps {
    const icon = 'calendar-blank-outline';
    const title = date === today ? 'No classes today' : 'No classes on this day';
    const nextDate = schedule?.nextSessionDate;
    if (!nextDate)
      return { icon, title, message: 'Classes appear here once the office schedules them.' };
    return {
      icon,
      title,
      message: `The next one is on ${preventLineBreaks(formatDate(nextDate, 'long'))}.`,
      action: { label: 'Go to the next class', onPress: () => pickDate(nextDate) },
    };
  }

  return (
    <ListScreen
      eyebrow={schoolName}
      title={role === 'admin' ? 'Classes' : 'My classes'}
      actions={
        role === 'coach' && (
          <>
            <EventsButton />
            <InboxButton />
          </>
        )
      }
      query={query}
      items={sessions}
      layout="cards"
      getKey={(session) => session.id}
      renderItem={(session) => (
        <SessionCard
          session={session}
          isInFuture={date > today}
          onPress={() => navigation.navigate('Roster', { sessionId: session.id })}
        />
      )}
      listHeader={
        <>
          {role === 'admin' && (
            <SegmentedControl<ScheduleScope>
              options={SCOPE_OPTIONS}
              value={scope}
              onChange={setScope}
            />
          )}
          <WeekPicker date={date} today={today} days={schedule?.week ?? []} onChange={pickDate} />
          {sessions.length > 0 && !query.hasNextPage && (
            <DaySummary date={date} today={today} sessions={sessions} />
          )}
        </>
      }
      listFooter={
        <CampList
          camps={schedule?.camps ?? []}
          onOpen={(campId) => navigation.navigate('CampRoster', { campId })}
        />
      }
      emptyState={getEmptyState()}
    />
  );
}
