import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { requestConfirmation } from '../../../components/confirm';
import { Row } from '../../../components/Row';
import { useToast } from '../../../components/Toast';
import { formatPeriod } from '../../../domain/matchLabels';
import type { ScoringLog } from '../../../domain/scoringLog';
import { formatCount } from '../../../domain/text';
import { useCancelScoring } from '../../../services/api/scoring';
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
  const cancellation = useCancelScoring(log.match.id);
  const { currentPeriod, rules, events } = log;

  async function cancelScoring() {
    const isConfirmed = await requestConfirmation({
      title: 'Stop scoring?',
      message: 'The match will no longer show as live.',
      confirmLabel: 'Stop scoring',
    });
    if (!isConfirmed) return;
    cancellation.mutate(undefined, { onSuccess: navigation.goBack, onError: toast.showError });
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
      {currentPeriod <= rules.periodCount && (
        <Row icon="timer-refresh-outline" title="Reset the clock" onPress={clock.reset} />
      )}
      {currentPeriod > 1 && (
        <Row
          icon="skip-previous"
          title={`Back to the ${formatPeriod(currentPeriod - 1, rules.periodCount).toLowerCase()}`}
          onPress={() => scorer.setPeriod(currentPeriod - 1)}
        />
      )}
      {events.length === 0 && (
        <Row icon="close" title="Started by mistake?" onPress={() => void cancelScoring()} />
      )}
    </RowGroup>
  );
}
