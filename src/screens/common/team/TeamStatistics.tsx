import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card, RowGroup } from '../../../components/Card';
import { Meter } from '../../../components/Meter';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { Text } from '../../../components/Text';
import { formatCount, getFullName, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import type { Tone } from '../../../theme/tokens';
import { PlayerTable } from './PlayerTable';

interface ConversionMeterProps {
  title: string;
  verb: string;
  tone: Tone;
  conversion: Schema<'ExtraPlayerConversion'>;
}

function ConversionMeter({ title, verb, tone, conversion }: ConversionMeterProps) {
  const { goalCount, opportunityCount, percentage } = conversion;
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption">
            {percentage === null
              ? 'No exclusions yet'
              : `${verb} ${goalCount} from ${formatCount(opportunityCount, 'exclusion')}`}
          </Text>
        </View>
        {percentage !== null && <Text variant="section">{`${percentage}%`}</Text>}
      </View>
      <Meter value={goalCount} max={opportunityCount} tone={tone} />
    </View>
  );
}

function GoalkeeperRow({ player }: { player: Schema<'PlayerSeasonStatistics'> }) {
  return (
    <Row
      leading={<Avatar name={getFullName(player)} tone="danger" />}
      title={getFullName(player)}
      subtitle={joinDetails(
        formatCount(player.saveCount, 'save'),
        formatCount(player.matchCount, 'match', 'matches'),
      )}
      trailing={<Text variant="section">{`${player.savePercentage}%`}</Text>}
    />
  );
}

interface TeamStatisticsProps {
  totals: Schema<'TeamSeasonTotals'>;
  players: Schema<'PlayerSeasonStatistics'>[];
}

export function TeamStatistics({ totals, players }: TeamStatisticsProps) {
  const goalkeepers = players.filter((player) => player.savePercentage !== null);
  return (
    <>
      <Card>
        <StatisticPanel
          surface="page"
          statistics={[
            { label: 'Goals', value: totals.goalCount },
            { label: 'Assists', value: totals.assistCount },
            { label: 'Steals', value: totals.stealCount },
            { label: 'Saves', value: totals.saveCount },
          ]}
        />
        <ConversionMeter
          title="Extra-player attack"
          verb="Scored"
          tone="water_polo"
          conversion={totals.extraPlayerAttack}
        />
        <ConversionMeter
          title="Extra-player defence"
          verb="Conceded"
          tone="warning"
          conversion={totals.extraPlayerDefence}
        />
        <Text variant="caption">
          From {formatCount(totals.scoredMatchCount, 'match', 'matches')} scored in the app.
        </Text>
      </Card>
      {players.length > 0 && (
        <>
          <SectionHeader title="Players" note="By goals" />
          <PlayerTable players={players} />
        </>
      )}
      {goalkeepers.length > 0 && (
        <>
          <SectionHeader title="Goalkeepers" note="Shots saved" />
          <RowGroup>
            {goalkeepers.map((player) => (
              <GoalkeeperRow key={player.childId} player={player} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
