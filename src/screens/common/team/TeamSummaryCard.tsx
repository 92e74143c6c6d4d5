import { RecentForm } from '../../../components/cards/RecentForm';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { formatCount, formatOrdinal } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

export function TeamSummaryCard({ team }: { team: Schema<'TeamDetail'> }) {
  const { rows, latestRound } = team.standings;
  const row = rows.find((candidate) => candidate.team.id === team.id);

  if (!row || latestRound === null) {
    return (
      <SummaryCard tone="water_polo" watermark="trophy-outline">
        <SummaryHeader
          eyebrow={formatCount(rows.length, 'team')}
          title="New season"
          subtitle={`Coached by ${team.coachName}`}
        />
      </SummaryCard>
    );
  }
  return (
    <SummaryCard tone="water_polo" watermark="trophy-outline">
      <SummaryHeader
        eyebrow={`After round ${latestRound}`}
        title={`${formatOrdinal(row.rank)} of ${rows.length}`}
        trailing={<RecentForm outcomes={team.recentOutcomes} isOnGradient />}
      />
      <StatisticPanel
        statistics={[
          { label: 'Points', value: row.points },
          { label: 'Goals for', value: row.goalsFor },
          { label: 'Against', value: row.goalsAgainst },
        ]}
      />
    </SummaryCard>
  );
}
