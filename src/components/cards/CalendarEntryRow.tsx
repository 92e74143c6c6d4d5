import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatDate, formatTime, getDatePart } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import type { Schema } from '../../services/api/types';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { DateBadge } from '../DateBadge';
import { runAfterModalDismissal } from '../modalQueue';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { useAddToCalendar } from '../useAddToCalendar';

type Entry = Schema<'CalendarEntry'>;

function TermDateSheet({ entry, onClose }: { entry: Entry; onClose(): void }) {
  const addToCalendar = useAddToCalendar();
  const date = getDatePart(entry.startsAt);
  const event = { title: entry.title, startsAt: date, endsAt: date, isAllDay: true };

  // The sheet closes first, because iOS cannot dismiss it while the editor is closing.
  function addEvent() {
    onClose();
    runAfterModalDismissal(() => void addToCalendar(event));
  }

  return (
    <Sheet
      title={entry.title}
      footer={<Button label="Add to calendar" icon="calendar-plus" onPress={addEvent} />}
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
