import { Button } from '../../../components/Button';
import { requestConfirmation } from '../../../components/confirm';
import { formatPeriod, formatScore, formatShortPeriod } from '../../../domain/matchLabels';
import { findShootoutLeader } from '../../../domain/matchState';
import { getTeamName, type ScoringLog } from '../../../domain/scoringLog';
import type { Scorer } from './useScorer';

interface PeriodButtonProps {
  log: ScoringLog;
  scorer: Scorer;
  onFinalised(): void;
}

/** Ends the period, starts the shoot-out or finalises the match, whichever is next. */
export function PeriodButton({ log, scorer, onFinalised }: PeriodButtonProps) {
  const { currentPeriod, rules, state } = log;
  const { score } = state;
  const shootoutLeader = rules.isShootoutRequired ? findShootoutLeader(state) : null;
  const isUndecided =
    rules.isShootoutRequired && score.home === score.away && shootoutLeader === null;
  const scoreText = `${getTeamName(log, 'home')} ${formatScore(score)} ${getTeamName(log, 'away')}`;

  async function startNextPeriod() {
    const isConfirmed = await requestConfirmation({
      icon: 'whistle',
      title: `End the ${formatPeriod(currentPeriod, rules.periodCount).toLowerCase()}?`,
      message: scoreText,
      confirmLabel: `Start the ${formatPeriod(currentPeriod + 1, rules.periodCount).toLowerCase()}`,
      cancelLabel: 'Not yet',
    });
    if (isConfirmed) scorer.setPeriod(currentPeriod + 1);
  }

  async function finaliseMatch() {
    const isConfirmed = await requestConfirmation({
      icon: 'flag-checkered',
      title: 'Finalise the result?',
      message: [
        scoreText,
        shootoutLeader && `${getTeamName(log, shootoutLeader)} won the shoot-out.`,
        log.match.stage === 'regular'
          ? 'Families are told and the ladder updates.'
          : 'Families are told.',
        'A later change needs a reason.',
      ]
        .filter(Boolean)
        .join('\n'),
      confirmLabel: 'Finalise',
      cancelLabel: 'Not yet',
    });
    if (!isConfirmed) return;
    scorer.finaliseMatch();
    onFinalised();
  }

  const hasNextPeriod =
    currentPeriod < rules.periodCount || (currentPeriod === rules.periodCount && isUndecided);
  return (
    <Button
      label={
        hasNextPeriod ? `End ${formatShortPeriod(currentPeriod, rules.periodCount)}` : 'Full time'
      }
      variant="secondary"
      size="small"
      isDisabled={!hasNextPeriod && isUndecided}
      onPress={() => void (hasNextPeriod ? startNextPeriod() : finaliseMatch())}
    />
  );
}
