import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatDate, formatTime, getDatePart } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import type { Schema } from '../../services/api/types';
import { AddToCalendarButton } from '../AddToCalendarButton';
import { RowGroup } from '../Card';
import { DateBadge } from '../DateBadge';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

type Entry = Schema<'CalendarEntry'>;

function TermDateSheet({ entry, onClose }: { entry: Entry; onClose(): void }) {
  const date = getDatePart(entry.startsAt);
  const event = { title: entry.title, startsAt: date, endsAt: date, isAllDay: true };
  return (
    <Sheet
      title={entry.title}
      footer={<AddToCalendarButton event={event} onDone={onClose} />}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          leading={<DateBadge value={date} />}
          title={formatDate(date, 'long')}
          subtitle={entry.kind === 'term_start' ? 'First day of term' : 'Last day of term'}
        />
      </RowGroup>
    </Sheet>
  );
}

/** An event, a match or a term date. It goes in a RowGroup. */
export function CalendarEntryRow({ entry }: { entry: Entry }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { kind, id, startsAt } = entry;
  const isTermDate = kind === 'term_start' || kind === 'term_end';

  function openEntry() {
    if (kind === 'event') navigation.navigate('EventDetail', { eventId: id });
    else if (kind === 'match') navigation.navigate('MatchDetail', { matchId: id });
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Row
        leading={<DateBadge value={startsAt} tone={entry.discipline ?? 'neutral'} />}
        title={entry.title}
        subtitle={
          isTermDate
            ? joinDetails(formatDate(startsAt, 'weekday'), 'Term date')
            : joinDetails(
                `${formatDate(startsAt, 'shortWeekday')} ${formatTime(startsAt)}`,
                entry.place,
              )
        }
        onPress={openEntry}
      />
      {isSheetOpen && <TermDateSheet entry={entry} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
