import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { QueryPlaceholder } from '../../../components/layout/QueryPlaceholder';
import { formatScore } from '../../../domain/matchLabels';
import { useScoringQuery } from '../../../services/api/scoring';
import { ChildStatisticsCard } from './ChildStatisticsCard';
import { EventFeed } from './EventFeed';
import { FreezeOnBlur } from './FreezeOnBlur';
import { LiveScoreCard } from './LiveScoreCard';

/** The score and events of a live or finished match. `children` go between the two. */
export function LiveMatch({ matchId, children }: { matchId: string; children?: ReactNode }) {
  const navigation = useNavigation();
  const query = useScoringQuery(matchId, { isPolling: useIsFocused() });
  const log = query.data;
  if (!log) return <QueryPlaceholder query={query} />;

  const hasEvents = log.events.length > 0;
  return (
    <FreezeOnBlur>
      <LiveScoreCard log={log} />
      {log.canManage && hasEvents && !log.isScoreFromEvents && (
        <Banner
          tone="warning"
          title={`The events add up to ${formatScore(log.state.score)}`}
          message="The result above stands. Correct the result or the log if one is wrong."
        />
      )}
      {(hasEvents || !log.isLocked) &&
        log.caps
          .filter((cap) => cap.isOwnChild)
          .map((cap) => (
            <ChildStatisticsCard key={`${cap.side}-${cap.capNumber}`} log={log} cap={cap} />
          ))}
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
    </FreezeOnBlur>
  );
}
