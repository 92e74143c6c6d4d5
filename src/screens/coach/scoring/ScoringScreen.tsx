import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryGate } from '../../../components/layout/QueryGate';
import { Screen } from '../../../components/layout/Screen';
import type { ScoringLog } from '../../../domain/scoringLog';
import type { ScreenProps } from '../../../navigation/types';
import { useScoringQuery } from '../../../services/api/scoring';
import { FreezeOnBlur } from '../../common/match/FreezeOnBlur';
import { LiveScoreCard } from '../../common/match/LiveScoreCard';
import { ScoringPad } from './ScoringPad';
import { StartPrompt } from './StartPrompt';
import { TakeoverPrompt } from './TakeoverPrompt';
import { useScorer } from './useScorer';
import { useScoringDeviceId } from './useScoringDeviceId';

interface ScoringContentProps {
  log: ScoringLog;
  deviceId: string;
  unsentCount: number;
}

/** Memoized, so that the start of a refetch does not render it. */
const ScoringContent = memo(function ScoringContent(props: ScoringContentProps) {
  const { log, deviceId, unsentCount } = props;
  const { status, competitionName } = log.match;
  const scorer = useScorer(log, deviceId);

  if (status === 'live' && log.scorer?.deviceId === deviceId) {
    return <ScoringPad log={log} scorer={scorer} unsentCount={unsentCount} />;
  }
  return (
    <Screen
      eyebrow={competitionName}
      title="Scoring"
      footer={
        status === 'scheduled' && (
          <Button label="Start the match" onPress={() => scorer.setPeriod(1)} />
        )
      }
    >
      {status === 'scheduled' && <StartPrompt log={log} />}
      {status === 'live' && <TakeoverPrompt log={log} deviceId={deviceId} />}
      {log.isLocked && <LiveScoreCard log={log} />}
      {['postponed', 'cancelled', 'bye'].includes(status) && (
        <EmptyState
          icon="whistle"
          title="Nothing to score"
          message="This match isn't being played."
        />
      )}
    </Screen>
  );
});

export function ScoringScreen({ route }: ScreenProps<'Scoring'>) {
  const query = useScoringQuery(route.params.matchId, { isPolling: useIsFocused() });
  const deviceId = useScoringDeviceId();
  return (
    <FreezeOnBlur>
      <QueryGate title="Scoring" query={query}>
        {(log) =>
          deviceId ? (
            <ScoringContent log={log} deviceId={deviceId} unsentCount={query.unsentCount} />
          ) : null
        }
      </QueryGate>
    </FreezeOnBlur>
  );
}
