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
            {percentage === null ? 'No exclusions yet' : `${verb} ${goalCount} from ${formatCount(opportunityCount, 'exclusion')}`}
          </Text>
        </View>
        {percentage !== null && <Text variant="section">{`${percentage}%`}</Text>}
      </View>
      <Meter value={goalCount} max={opportunityCount} tone={tone} />
    </View>
  );
}

function PlayerRow({ player }: { player: Schema<'PlayerSeasonStatistics'> }) {
  const { matchCount, goalCount, assistCount, stealCount, exclusionCount, saveCount, savePercentage } = player;
  const isGoalkeeper = savePercentage !== null;
  const [leadCount, leadNoun] = isGoalkeeper ? [saveCount, 'save'] : [goalCount, 'goal'];
  return (
    <Row
      leading={<Avatar name={getFullName(player)} tone="water_polo" />}
      title={getFullName(player)}
      subtitle={joinDetails(
        formatCount(matchCount, 'match', 'matches'),
        isGoalkeeper && `${savePercentage}% saved`,
        isGoalkeeper && goalCount > 0 && formatCount(goalCount, 'goal'),
        assistCount > 0 && formatCount(assistCount, 'assist'),
        stealCount > 0 && formatCount(stealCount, 'steal'),
        exclusionCount > 0 && formatCount(exclusionCount, 'exclusion'),
      )}
      trailing={
        <View className="min-w-9 items-center">
          <Text variant="section">{leadCount}</Text>
          <Text variant="pill" weight="medium" color="secondary">
            {leadCount === 1 ? leadNoun : `${leadNoun}s`}
          </Text>
        </View>
      }
    />
  );
}

interface TeamStatisticsProps {
  totals: Schema<'TeamSeasonTotals'>;
  players: Schema<'PlayerSeasonStatistics'>[];
}

export function TeamStatistics({ totals, players }: TeamStatisticsProps) {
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
        <ConversionMeter title="Extra-player attack" verb="Scored" tone="water_polo" conversion={totals.extraPlayerAttack} />
        <ConversionMeter title="Extra-player defence" verb="Conceded" tone="warning" conversion={totals.extraPlayerDefence} />
        <Text variant="caption">
          From {formatCount(totals.scoredMatchCount, 'match', 'matches')} scored in the app.
        </Text>
      </Card>
      {players.length > 0 && (
        <>
          <SectionHeader title="Players" note="By goals" />
          <RowGroup>
            {players.map((player) => (
              <PlayerRow key={player.childId} player={player} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
