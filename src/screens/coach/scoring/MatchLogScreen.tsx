import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { QueryGate } from '../../../components/layout/QueryGate';
import { formatPeriod, formatScore } from '../../../domain/matchLabels';
import { sortLatestFirst } from '../../../domain/matchState';
import { formatUnsentNote } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useScoringQuery } from '../../../services/api/scoring';
import type { Schema } from '../../../services/api/types';
import { EventRow } from '../../common/match/EventRow';
import { EventSheet } from './EventSheet';
import { useScoringDeviceId } from './useScoringDeviceId';

export function MatchLogScreen({ route }: ScreenProps<'MatchLog'>) {
  const query = useScoringQuery(route.params.matchId);
  const deviceId = useScoringDeviceId();
  const [sheet, setSheet] = useState<{ event: Schema<'MatchEvent'> | null } | null>(null);
  const addEvent = () => setSheet({ event: null });

  return (
    <QueryGate title="Match log" query={query}>
      {(log) => (
        <>
          <ListScreen
            eyebrow={`Score ${formatScore(log.state.score)}`}
            title="Match log"
            actions={<IconButton icon="plus" label="Add an event" onPress={addEvent} />}
            query={query}
            offlineNote={formatUnsentNote(query.unsentCount, 'change')}
            listHeader={
              log.isLocked && (
                <Banner
                  icon="lock-outline"
                  title={`The result stays ${formatScore(log.score)}`}
                  message="Changes here update players' statistics and are recorded under your name."
                />
              )
            }
            items={sortLatestFirst(log.events)}
            getKey={(event) => event.id}
            getSectionTitle={(event) => formatPeriod(event.period, log.rules.periodCount)}
            renderItem={(event) => (
              <EventRow log={log} event={event} onPress={() => setSheet({ event })} />
            )}
            emptyState={{
              icon: 'whistle',
              title: 'No events yet',
              message: 'Goals, fouls and timeouts appear here as you score them.',
              action: { label: 'Add the first event', onPress: addEvent },
            }}
          />
          {sheet && deviceId ? (
            <EventSheet log={log} deviceId={deviceId} {...sheet} onClose={() => setSheet(null)} />
          ) : null}
        </>
      )}
    </QueryGate>
  );
}
