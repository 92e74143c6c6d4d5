import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatRecentTime } from '../../../domain/dates';
import { formatScore, formatShortPeriod } from '../../../domain/matchLabels';
import { getTeamName, type ScoringLog } from '../../../domain/scoringLog';
import { useVenueClock } from '../../../services/api/useVenueClock';
import { Scoreline } from './Scoreline';

const JUST_NOW_DURATION_MS = 60_000;

function describeOutcome(log: ScoringLog): string {
  const { match, score, state } = log;
  if (match.shootoutWinnerId) {
    const winner = getTeamName(log, match.shootoutWinnerId === match.homeTeam.id ? 'home' : 'away');
    const { home, away } = state.shootoutScore;
    const shootoutScore = home === away ? '' : ` ${Math.max(home, away)}–${Math.min(home, away)}`;
    return `${winner} won the shoot-out${shootoutScore}`;
  }
  if (score.home === score.away) return 'Scores level';
  const winner = getTeamName(log, score.home > score.away ? 'home' : 'away');
  return `${winner} won by ${Math.abs(score.home - score.away)}`;
}

function describeLastUpdate(updatedAt: string | null, now: string): string {
  if (!updatedAt || Date.parse(now) - Date.parse(updatedAt) < JUST_NOW_DURATION_MS) {
    return 'Updated just now';
  }
  return `Updated ${formatRecentTime(updatedAt, now)}`;
}

export function LiveScoreCard({ log }: { log: ScoringLog }) {
  const clock = useVenueClock();
  const { state, rules, currentPeriod, isLocked } = log;
  const isInShootout = !isLocked && currentPeriod > rules.periodCount;
  const liveLabel = isInShootout
    ? `Shoot-out ${formatScore(state.shootoutScore)}`
    : `Live · ${formatShortPeriod(currentPeriod, rules.periodCount)}`;

  const statusPill = isLocked ? (
    <Pill tone="panel" label="Full time" />
  ) : (
    <Pill tone="accent" icon={isInShootout ? undefined : 'circle-medium'} label={liveLabel} />
  );

  return (
    <SummaryCard tone="water_polo" watermark="water-polo" className="gap-3 px-3 pb-4 pt-3">
      <View>
        {/* On a narrow phone the team names need the full width. */}
        <View className="items-center regular:hidden">{statusPill}</View>
        <Scoreline log={log}>
          <View className="hidden regular:flex">{statusPill}</View>
        </Scoreline>
      </View>
      {log.isScoreFromEvents && (!isLocked || log.events.length > 0) && (
        <StatisticPanel
          statistics={state.periodScores.map((periodScore, index) => ({
            label: formatShortPeriod(index + 1, rules.periodCount),
            value: isLocked || index < currentPeriod ? formatScore(periodScore) : '–',
          }))}
        />
      )}
      <Text variant="caption" color="white" className="text-center">
        {isLocked ? describeOutcome(log) : describeLastUpdate(log.updatedAt, clock.getNow())}
      </Text>
    </SummaryCard>
  );
}
