import { EmptyState } from '../../../components/EmptyState';
import { QueryPlaceholder } from '../../../components/layout/QueryPlaceholder';
import { getVisibleData, type ScreenQuery } from '../../../components/layout/screenQuery';
import type { Schema } from '../../../services/api/types';
import { PlayerSeasonCard } from './PlayerSeasonCard';
import { TeamStatistics } from './TeamStatistics';

/** The team's statistics for its staff; for a parent, each of their children's season. */
export function StatisticsSection({ query }: { query: ScreenQuery<Schema<'SeasonStatistics'>> }) {
  const statistics = getVisibleData(query);
  if (!statistics) return <QueryPlaceholder query={query} hasSummary={false} />;

  const { players, totals } = statistics;
  if (players.length === 0 && !totals?.scoredMatchCount) {
    return (
      <EmptyState
        icon="chart-bar"
        title="No stats yet"
        message="Goals, assists and saves add up here after each match that is scored in the app."
      />
    );
  }
  if (totals) return <TeamStatistics totals={totals} players={players} />;
  return players.map((player) => <PlayerSeasonCard key={player.childId} player={player} />);
}
