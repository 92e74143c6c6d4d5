import { RowGroup } from '../../../components/Card';
import { TeamMatchRow } from '../../../components/cards/TeamMatchRow';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Schema } from '../../../services/api/types';

interface MatchListProps {
  title: string;
  matches: Schema<'MatchSummary'>[];
  teamId: string;
  dataUpdatedAt: number;
}

function MatchList({ title, matches, ...rowProps }: MatchListProps) {
  if (matches.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {matches.map((match) => (
          <TeamMatchRow key={match.id} match={match} {...rowProps} />
        ))}
      </RowGroup>
    </>
  );
}

interface MatchesSectionProps {
  team: Schema<'TeamDetail'>;
  dataUpdatedAt: number;
}

export function MatchesSection({ team, dataUpdatedAt }: MatchesSectionProps) {
  const { id, upcomingMatches, pastMatches } = team;
  if (upcomingMatches.length + pastMatches.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title="No fixtures yet"
        message="The matches appear here as soon as the school adds the draw."
      />
    );
  }
  return (
    <>
      <MatchList
        title="Fixtures"
        matches={upcomingMatches}
        teamId={id}
        dataUpdatedAt={dataUpdatedAt}
      />
      <MatchList title="Results" matches={pastMatches} teamId={id} dataUpdatedAt={dataUpdatedAt} />
    </>
  );
}
