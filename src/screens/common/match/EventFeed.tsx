import { Fragment, useState } from 'react';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatPeriod } from '../../../domain/matchLabels';
import { sortLatestFirst } from '../../../domain/matchState';
import type { ScoringLog } from '../../../domain/scoringLog';
import { EventRow } from './EventRow';

const INITIAL_EVENT_COUNT = 8;
const EVENT_PAGE_SIZE = 40;

/** Newest first, by period. */
export function EventFeed({ log }: { log: ScoringLog }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_EVENT_COUNT);
  const events = sortLatestFirst(log.events).slice(0, visibleCount);
  const periods = [...new Set(events.map((event) => event.period))];
  return (
    <>
      {periods.map((period) => (
        <Fragment key={period}>
          <SectionHeader title={formatPeriod(period, log.rules.periodCount)} />
          <RowGroup>
            {events
              .filter((event) => event.period === period)
              .map((event) => (
                <EventRow key={event.id} log={log} event={event} />
              ))}
          </RowGroup>
        </Fragment>
      ))}
      {log.events.length > visibleCount && (
        <Button
          label="Show earlier events"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + EVENT_PAGE_SIZE)}
        />
      )}
    </>
  );
}
