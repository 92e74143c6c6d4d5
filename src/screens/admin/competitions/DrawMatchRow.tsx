import { Pressable, View } from 'react-native';
import { MatchStatusPill } from '../../../components/cards/MatchStatusPill';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { formatDate, formatDateTime } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

interface TeamLineProps {
  team: Schema<'MatchTeam'>;
  side: 'home' | 'away';
  goalCount: number | null;
}

function TeamLine({ team, side, goalCount }: TeamLineProps) {
  const capClasses = side === 'home' ? 'border-outline bg-white' : 'border-cap-blue bg-cap-blue';
  return (
    <View className="flex-row items-center gap-2">
      <View
        aria-hidden
        className={`h-5 w-5 items-center justify-center rounded-md border ${capClasses}`}
      >
        <Text variant="pill" color={side === 'home' ? 'body' : 'white'} allowFontScaling={false}>
          {side === 'home' ? 'H' : 'A'}
        </Text>
      </View>
      <Text variant="rowTitle" color={team.squadName ? 'link' : 'ink'} className="flex-1">
        {team.name}
      </Text>
      {goalCount !== null && <Text variant="figure">{goalCount}</Text>}
    </View>
  );
}

function describeMatch(match: Schema<'MatchSummary'>): string {
  if (!match.awayTeam) return formatDate(match.startsAt, 'medium');
  const shootoutWinner = [match.homeTeam, match.awayTeam].find(
    ({ id }) => id === match.shootoutWinnerId,
  );
  return joinDetails(
    formatDateTime(match.startsAt),
    shootoutWinner ? `${shootoutWinner.name} won the shoot-out` : match.venue?.name,
  );
}

interface DrawMatchRowProps {
  match: Schema<'MatchSummary'>;
  isResultDue: boolean;
  onPress(): void;
}

export function DrawMatchRow({ match, isResultDue, onPress }: DrawMatchRowProps) {
  return (
    <Pressable role="button" className="gap-1 py-3 active:opacity-60" onPress={() => onPress()}>
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1 gap-1">
          <TeamLine team={match.homeTeam} side="home" goalCount={match.homeGoals} />
          {match.awayTeam && (
            <TeamLine team={match.awayTeam} side="away" goalCount={match.awayGoals} />
          )}
        </View>
        <Icon name="chevron-right" color="secondary" />
      </View>
      <View className="flex-row items-center gap-2.5">
        <Text variant="caption" className="flex-1">
          {describeMatch(match)}
        </Text>
        {!match.awayTeam && <Pill label="Bye" />}
        {isResultDue ? (
          <Pill label="Result due" tone="warning" />
        ) : (
          <MatchStatusPill status={match.status} />
        )}
      </View>
    </Pressable>
  );
}
