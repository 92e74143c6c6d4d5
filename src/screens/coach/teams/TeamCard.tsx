import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { RecentForm } from '../../../components/cards/RecentForm';
import { TeamMatchRow } from '../../../components/cards/TeamMatchRow';
import { Icon } from '../../../components/Icon';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatOrdinal, getFirstName } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

interface TeamCardProps {
  team: Schema<'TeamSummary'>;
  dataUpdatedAt: number;
}

export function TeamCard({ team, dataUpdatedAt }: TeamCardProps) {
  const navigation = useNavigation();
  const { rank, teamCount, nextMatch } = team;
  return (
    <View className="gap-2.5 pb-2">
      <SummaryCard
        tone="water_polo"
        watermark="water-polo"
        onPress={() => navigation.navigate('Team', { teamId: team.id })}
      >
        <SummaryHeader
          title={team.squadName}
          eyebrow={team.competitionName}
          trailing={<Icon name="chevron-right" color="white" size={28} />}
        />
        <StatisticPanel
          statistics={[
            {
              label: 'Ladder',
              value: rank === null ? '–' : `${formatOrdinal(rank)} of ${teamCount}`,
            },
            { label: 'Players', value: team.memberCount },
            { label: 'Coach', value: getFirstName(team.coachName) },
          ]}
        />
        {team.recentOutcomes.length > 0 && (
          <View className="flex-row items-center justify-between">
            <Text variant="caption" color="white">
              Recent form
            </Text>
            <RecentForm outcomes={team.recentOutcomes} isOnGradient />
          </View>
        )}
      </SummaryCard>
      {nextMatch && (
        <RowGroup>
          <TeamMatchRow match={nextMatch} teamId={team.id} dataUpdatedAt={dataUpdatedAt} />
        </RowGroup>
      )}
    </View>
  );
}
