import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactNode } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { QueryPlaceholder } from '../../../components/layout/QueryPlaceholder';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { formatPeriod, formatScore } from '../../../domain/matchLabels';
import { findPlayer, sortLatestFirst } from '../../../domain/matchState';
import type { ScoringLog } from '../../../domain/scoringLog';
import { getFirstName, joinDetails } from '../../../domain/text';
import { useScoringQuery } from '../../../services/api/scoring';
import type { Schema } from '../../../services/api/types';
import { EventRow } from './EventRow';
import { LiveScoreCard } from './LiveScoreCard';

const INITIAL_EVENT_COUNT = 8;
const EVENT_PAGE_SIZE = 40;

function OwnChildCard({ log, cap }: { log: ScoringLog; cap: Schema<'MatchCap'> }) {
  const fullName = cap.fullName ?? '';
  const player = findPlayer(log.state, cap);
  const { goalCount = 0, assistCount = 0, saveCount = 0, personalFoulCount = 0 } = player ?? {};
  return (
    <Card className="px-3.5 pb-3.5">
      <Row
        leading={<Avatar name={fullName} />}
        title={`${getFirstName(fullName)} ${log.isLocked ? 'in this match' : 'today'}`}
        subtitle={joinDetails(`Cap ${cap.capNumber}`, player?.isOutOfMatch && 'Out of the match')}
      />
      <StatisticPanel
        surface="page"
        statistics={[
          cap.isGoalkeeper
            ? { label: saveCount === 1 ? 'Save' : 'Saves', value: saveCount }
            : { label: goalCount === 1 ? 'Goal' : 'Goals', value: goalCount },
          { label: assistCount === 1 ? 'Assist' : 'Assists', value: assistCount },
          { label: 'Fouls', value: `${personalFoulCount} of ${log.rules.personalFoulLimit}` },
        ]}
      />
    </Card>
  );
}

/** Newest first, by period. */
function EventFeed({ log }: { log: ScoringLog }) {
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

/** The score and events of a live or finished match. `children` go between the two. */
export function LiveMatch({ matchId, children }: { matchId: string; children?: ReactNode }) {
  const navigation = useNavigation();
  const query = useScoringQuery(matchId, { isPolling: useIsFocused() });
  const log = query.data;
  if (!log) return <QueryPlaceholder query={query} />;

  const hasEvents = log.events.length > 0;
  return (
    <>
      <LiveScoreCard log={log} />
      {log.canManage && hasEvents && !log.isScoreFromEvents && (
        <Banner
          tone="warning"
          title={`The events add up to ${formatScore(log.state.score)}`}
          message="The ladder uses the result above. Correct the result or the log if one is wrong."
        />
      )}
      {(hasEvents || !log.isLocked) &&
        log.caps
          .filter((cap) => cap.isOwnChild)
          .map((cap) => <OwnChildCard key={`${cap.side}-${cap.capNumber}`} log={log} cap={cap} />)}
      {children}
      <EventFeed log={log} />
      {log.canManage && log.isLocked && hasEvents && (
        <Button
          label="Correct the match log"
          icon="pencil-outline"
          variant="secondary"
          onPress={() => navigation.navigate('MatchLog', { matchId })}
        />
      )}
    </>
  );
}
