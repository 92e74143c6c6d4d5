import { useIsFocused } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { requestConfirmation } from '../../../components/confirm';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { QueryGate } from '../../../components/layout/QueryGate';
import { Screen } from '../../../components/layout/Screen';
import { OnlineButton } from '../../../components/OnlineButton';
import { formatDate, getDatePart } from '../../../domain/dates';
import { formatFixture } from '../../../domain/matchLabels';
import { type ScoringLog } from '../../../domain/scoringLog';
import type { ScreenProps } from '../../../navigation/types';
import { useScoringQuery, useTakeOverScoring } from '../../../services/api/scoring';
import { useVenueClock } from '../../../services/api/useVenueClock';
import { LiveScoreCard } from '../../common/match/LiveScoreCard';
import { ScoringPad } from './ScoringPad';
import { useScorer, useScoringDeviceId } from './useScorer';

function StartPrompt({ log, onStart }: { log: ScoringLog; onStart(): void }) {
  const { startsAt, homeTeam, awayTeam } = log.match;
  const isToday = getDatePart(startsAt) === useVenueClock().getToday();
  return (
    <>
      <EmptyState
        icon="whistle"
        title={formatFixture(homeTeam.name, awayTeam?.name)}
        message="Families can follow the score once you start. Scoring keeps working without reception."
        action={{ label: 'Start the match', onPress: onStart }}
      />
      {!isToday && (
        <Banner tone="warning" title={`This match is on ${formatDate(startsAt, 'long')}`} />
      )}
      {log.caps.length === 0 && (
        <Banner message="There's no team sheet yet. Add one before you finalise, or goals won't count towards players' seasons." />
      )}
    </>
  );
}

function TakeoverPrompt({ log, deviceId }: { log: ScoringLog; deviceId: string }) {
  const takeover = useTakeOverScoring(log.match.id);

  async function takeOver() {
    const isConfirmed = await requestConfirmation({
      icon: 'cellphone-arrow-down',
      title: 'Score on this phone?',
      message: "The other phone stops scoring. Events that it hasn't sent yet will still arrive.",
      confirmLabel: 'Take over',
    });
    if (isConfirmed) takeover.mutate(deviceId);
  }

  return (
    <>
      <LiveScoreCard log={log} />
      <Banner
        icon="cellphone"
        title={`${log.scorer?.fullName ?? 'Someone'} is scoring on another phone`}
        message="One phone scores a match at a time."
      />
      <ErrorBanner error={takeover.error} />
      <OnlineButton
        label="Take over scoring"
        isLoading={takeover.isPending}
        onPress={() => void takeOver()}
      />
    </>
  );
}

interface ScoringContentProps {
  log: ScoringLog;
  deviceId: string;
  unsentCount: number;
}

function ScoringContent({ log, deviceId, unsentCount }: ScoringContentProps) {
  const scorer = useScorer(log, deviceId);

  const { status } = log.match;

  if (status === 'live' && log.scorer?.deviceId === deviceId) {
    return <ScoringPad log={log} scorer={scorer} unsentCount={unsentCount} />;
  }
  return (
    <Screen eyebrow={log.match.competitionName} title="Scoring">
      {status === 'scheduled' && <StartPrompt log={log} onStart={() => scorer.setPeriod(1)} />}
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
}

export function ScoringScreen({ route }: ScreenProps<'Scoring'>) {
  const query = useScoringQuery(route.params.matchId, { isPolling: useIsFocused() });
  const deviceId = useScoringDeviceId();
  return (
    <QueryGate title="Scoring" query={query}>
      {(log) =>
        deviceId ? (
          <ScoringContent log={log} deviceId={deviceId} unsentCount={query.unsentCount} />
        ) : null
      }
    </QueryGate>
  );
}
