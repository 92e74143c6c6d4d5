import { useState } from 'react';
import { StandingsSection } from '../../../components/cards/standings/StandingsSection';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { OnlineButton } from '../../../components/OnlineButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { formatDateRange } from '../../../domain/dates';
import { hasResult } from '../../../domain/matches';
import { joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useCompetitionQuery } from '../../../services/api/competitions';
import type { Schema } from '../../../services/api/types';
import { AdjustmentSheet } from './AdjustmentSheet';
import { DrawSection } from './DrawSection';
import { TeamsSection } from './TeamsSection';

type Competition = Schema<'CompetitionDetail'>;
type Section = (typeof SECTIONS)[number]['value'];

const SECTIONS = [
  { value: 'draw', label: 'Draw' },
  { value: 'teams', label: 'Teams' },
  { value: 'standings', label: 'Ladder' },
] as const;

function CompetitionSummaryCard({ competition }: { competition: Competition }) {
  const { startDate, endDate, maxAge, periodCount, periodDurationMin, isArchived } = competition;
  const matches = competition.matches.filter(
    ({ status }) => status !== 'bye' && status !== 'cancelled',
  );
  const playedMatches = matches.filter(hasResult);
  return (
    <SummaryCard tone={isArchived ? 'neutral' : 'water_polo'} watermark="trophy-outline">
      <SummaryHeader
        icon="trophy-outline"
        title={competition.name}
        subtitle={[
          joinDetails(formatDateRange(startDate, endDate), isArchived && 'Archived'),
          joinDetails(`${maxAge} and under`, `${periodCount} × ${periodDurationMin} min`),
        ].join('\n')}
      />
      <StatisticPanel
        statistics={[
          { label: 'Teams', value: competition.teams.length },
          {
            label: 'Played',
            value: matches.length > 0 ? `${playedMatches.length} of ${matches.length}` : '–',
          },
          { label: 'Results due', value: competition.missingResultMatchIds.length },
        ]}
      />
    </SummaryCard>
  );
}

function CompetitionStandings({ competition }: { competition: Competition }) {
  const { teams, standings } = competition;
  const [isAdjusting, setIsAdjusting] = useState(false);
  if (teams.length === 0) {
    return (
      <EmptyState
        icon="podium"
        title="No ladder yet"
        message="It starts once the competition has teams."
      />
    );
  }
  const schoolTeamIds = teams.filter((team) => team.squadName !== null).map((team) => team.id);
  return (
    <>
      <StandingsSection standings={standings} highlightedTeamIds={schoolTeamIds} />
      <OnlineButton
        label="Adjust points"
        icon="plus-minus-variant"
        variant="secondary"
        onPress={() => setIsAdjusting(true)}
      />
      {isAdjusting && (
        <AdjustmentSheet competition={competition} onClose={() => setIsAdjusting(false)} />
      )}
    </>
  );
}

export function CompetitionScreen({ navigation, route }: ScreenProps<'Competition'>) {
  const { competitionId } = route.params;
  const query = useCompetitionQuery(competitionId);
  const [section, setSection] = useState<Section>('draw');

  return (
    <QueryScreen
      query={query}
      eyebrow="Water polo"
      title="Competition"
      actions={
        <IconButton
          icon="pencil-outline"
          label="Edit competition and rules"
          onPress={() => navigation.navigate('CompetitionEditor', { competitionId })}
        />
      }
    >
      {(competition) => (
        <>
          <CompetitionSummaryCard competition={competition} />
          <SegmentedControl<Section> options={SECTIONS} value={section} onChange={setSection} />
          {section === 'draw' && <DrawSection competition={competition} />}
          {section === 'teams' && <TeamsSection competition={competition} />}
          {section === 'standings' && <CompetitionStandings competition={competition} />}
        </>
      )}
    </QueryScreen>
  );
}
