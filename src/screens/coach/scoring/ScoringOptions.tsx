import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { requestConfirmation } from '../../../components/confirm';
import { Row } from '../../../components/Row';
import { useToast } from '../../../components/Toast';
import { formatClock, formatPeriod } from '../../../domain/matchLabels';
import type { ScoringLog } from '../../../domain/scoringLog';
import { formatCount } from '../../../domain/text';
import { useCancelScoringMutation } from '../../../services/api/scoring';
import type { PeriodClock } from './usePeriodClock';
import type { Scorer } from './useScorer';

interface ScoringOptionsProps {
  log: ScoringLog;
  scorer: Scorer;
  clock: PeriodClock;
}

/** The scorer's less frequent actions. */
export function ScoringOptions({ log, scorer, clock }: ScoringOptionsProps) {
  const navigation = useNavigation();
  const toast = useToast();
  const cancelMutation = useCancelScoringMutation(log.match.id);
  const { currentPeriod, rules, events } = log;

  async function resetClock() {
    const isConfirmed = await requestConfirmation({
      icon: 'timer-refresh-outline',
      title: 'Reset the clock?',
      message: `It stops and goes back to ${formatClock(rules.periodDurationMin * 60)}.`,
      confirmLabel: 'Reset',
    });
    if (isConfirmed) clock.reset();
  }

  async function cancelScoring() {
    const isConfirmed = await requestConfirmation({
      title: 'Stop scoring?',
      message: 'The match will no longer show as live.',
      confirmLabel: 'Stop scoring',
    });
    if (!isConfirmed) return;
    cancelMutation.mutate(undefined, { onSuccess: navigation.goBack, onError: toast.showError });
  }

  return (
    <RowGroup>
      <Row
        icon="format-list-bulleted"
        tone="water_polo"
        title="Match log"
        subtitle={`${formatCount(events.length, 'event')} · edit, delete or add`}
        onPress={() => navigation.navigate('MatchLog', { matchId: log.match.id })}
      />
      {clock.isInUse && (
        <Row
          icon="timer-refresh-outline"
          title="Reset the clock"
          hasChevron={false}
          onPress={() => void resetClock()}
        />
      )}
      {currentPeriod > 1 && (
        <Row
          icon="skip-previous"
          title={`Back to the ${formatPeriod(currentPeriod - 1, rules.periodCount).toLowerCase()}`}
          hasChevron={false}
          onPress={() => scorer.setPeriod(currentPeriod - 1)}
        />
      )}
      {events.length === 0 && (
        <Row
          icon="close"
          title="Started by mistake?"
          hasChevron={false}
          onPress={() => void cancelScoring()}
        />
      )}
    </RowGroup>
  );
}
