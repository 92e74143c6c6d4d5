import { AddToCalendarButton } from '../../../components/AddToCalendarButton';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import {
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatTime,
  getDatePart,
} from '../../../domain/dates';
import type { ScreenProps } from '../../../navigation/types';
import { useEventQuery } from '../../../services/api/events';
import { useProfile } from '../../../services/api/profile';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';
import { activityIcons } from '../../../theme/tokens';

type SchoolEvent = Schema<'SchoolEvent'>;

function hasFinished({ endsAt }: SchoolEvent, now: string): boolean {
  return Date.parse(endsAt) <= Date.parse(now);
}

function toCalendarEvent({ title, startsAt, endsAt, place, description }: SchoolEvent) {
  return { title, startsAt, endsAt, location: place, notes: description };
}

function describeTiming(event: SchoolEvent, now: string): string {
  const { startsAt } = event;
  if (hasFinished(event, now)) return 'Finished';
  if (Date.parse(startsAt) <= Date.parse(now)) return 'On now';
  const dayCount = countDaysBetween(now, startsAt);
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
}

function EventSummary({ event }: { event: SchoolEvent }) {
  const now = useVenueClock().getNow();
  const { startsAt, endsAt, discipline } = event;
  const isSingleDay = getDatePart(startsAt) === getDatePart(endsAt);
  const dateStatistic = isSingleDay
    ? { label: formatDate(startsAt, 'weekday'), value: formatDate(startsAt) }
    : { label: 'Dates', value: formatDateRange(startsAt, endsAt) };

  return (
    <SummaryCard
      tone={discipline ?? 'brand'}
      watermark={discipline ? activityIcons[discipline] : 'calendar-star'}
    >
      <SummaryHeader eyebrow={describeTiming(event, now)} title={event.title} />
      <StatisticPanel
        statistics={[
          dateStatistic,
          { label: 'Start', value: formatTime(startsAt) },
          { label: 'Finish', value: formatTime(endsAt) },
        ]}
      />
    </SummaryCard>
  );
}

export function EventDetailScreen({ navigation, route }: ScreenProps<'EventDetail'>) {
  const { eventId } = route.params;
  const { role, schoolName } = useProfile();
  const clock = useVenueClock();

  return (
    <QueryScreen
      query={useEventQuery(eventId)}
      eyebrow={schoolName}
      title="Event"
      actions={
        role === 'admin' && (
          <IconButton
            icon="pencil-outline"
            label="Edit event"
            onPress={() => navigation.navigate('EventEditor', { eventId })}
          />
        )
      }
      renderFooter={(event) =>
        !hasFinished(event, clock.getNow()) && (
          <AddToCalendarButton event={toCalendarEvent(event)} />
        )
      }
    >
      {(event) => (
        <>
          <EventSummary event={event} />
          <RowGroup>
            <Row
              icon="map-marker-outline"
              tone={event.discipline ?? 'brand'}
              title={event.place}
              subtitle="Where"
            />
            <Row
              icon="account-group-outline"
              tone={event.discipline ?? 'brand'}
              title={event.programName ?? 'All programs'}
              subtitle="Program"
            />
          </RowGroup>
          {event.description !== '' && (
            <>
              <SectionHeader title="About" />
              <Text selectable>{event.description}</Text>
            </>
          )}
        </>
      )}
    </QueryScreen>
  );
}
