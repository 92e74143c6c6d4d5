import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { StandingsSection } from '../../../components/cards/standings/StandingsSection';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { ScreenProps } from '../../../navigation/types';
import { useSeasonStatisticsQuery, useTeamQuery } from '../../../services/api/teams';
import type { Schema } from '../../../services/api/types';
import { MatchesSection } from './MatchesSection';
import { StatisticsSection } from './StatisticsSection';
import { TeamSummaryCard } from './TeamSummaryCard';

type Section = 'matches' | 'standings' | 'statistics';

function getStatisticsLabel({ canManage, ownChildren }: Schema<'TeamDetail'>): string {
  if (canManage) return 'Stats';
  const [child, sibling] = ownChildren;
  return child && !sibling ? child.firstName : 'Season';
}

export function TeamScreen({ navigation, route }: ScreenProps<'Team'>) {
  const { teamId, childId } = route.params;
  const query = useTeamQuery(teamId, { isVisible: useIsFocused() });
  const statisticsQuery = useSeasonStatisticsQuery(teamId);
  const [section, setSection] = useState<Section>(childId ? 'statistics' : 'matches');

  return (
    <QueryScreen
      query={{
        ...query,
        refetch: (options) =>
          Promise.all([query.refetch(options), statisticsQuery.refetch(options)]),
      }}
      eyebrow={query.data?.competitionName ?? 'Water polo'}
      title={query.data?.squadName ?? 'Team'}
      actions={
        query.data?.canManage && (
          <Button
            label="Players"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('TeamMembers', { teamId })}
          />
        )
      }
    >
      {(team) => (
        <>
          <TeamSummaryCard team={team} />
          <SegmentedControl<Section>
            value={section}
            onChange={setSection}
            options={[
              { value: 'matches', label: 'Matches' },
              { value: 'standings', label: 'Ladder' },
              { value: 'statistics', label: getStatisticsLabel(team) },
            ]}
          />
          {section === 'matches' && (
            <MatchesSection team={team} dataUpdatedAt={query.dataUpdatedAt} />
          )}
          {section === 'standings' && (
            <StandingsSection standings={team.standings} highlightedTeamIds={[teamId]} />
          )}
          {section === 'statistics' && <StatisticsSection query={statisticsQuery} />}
        </>
      )}
    </QueryScreen>
  );
}
