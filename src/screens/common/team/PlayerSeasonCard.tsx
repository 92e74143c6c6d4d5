import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { Text } from '../../../components/Text';
import { formatCount, getFullName } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

export function PlayerSeasonCard({ player }: { player: Schema<'PlayerSeasonStatistics'> }) {
  const { firstName, matchCount, savePercentage } = player;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={getFullName(player)} />
        <View className="flex-1">
          <Text variant="rowTitle">{`${firstName}'s season`}</Text>
          <Text variant="caption">
            {matchCount === 0
              ? 'The totals start with the first match played.'
              : `${formatCount(matchCount, 'match', 'matches')} played`}
          </Text>
        </View>
      </View>
      {savePercentage !== null && (
        <StatisticPanel
          surface="page"
          statistics={[
            { label: 'Saves', value: player.saveCount },
            { label: 'Shots saved', value: `${savePercentage}%` },
          ]}
        />
      )}
      <StatisticPanel
        surface="page"
        statistics={[
          { label: 'Goals', value: player.goalCount },
          { label: 'Assists', value: player.assistCount },
          { label: 'Steals', value: player.stealCount },
          { label: 'Exclusions', value: player.exclusionCount },
        ]}
      />
    </Card>
  );
}
