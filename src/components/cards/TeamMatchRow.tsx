import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatTime } from '../../domain/dates';
import { getTeamScore } from '../../domain/matches';
import { formatRound, getDisplayName } from '../../domain/matchLabels';
import { joinDetails } from '../../domain/text';
import { useQueuedScore } from '../../services/api/scoring';
import type { Schema } from '../../services/api/types';
import { DateBadge } from '../DateBadge';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { MatchStatusPill } from './MatchStatusPill';

const RESULT_PILLS = {
  win: { label: 'Won', tone: 'success' },
  draw: { label: 'Draw', tone: 'neutral' },
  loss: { label: 'Lost', tone: 'danger' },
} as const;

interface TeamMatchRowProps {
  match: Schema<'MatchSummary'>;
  teamId: string;
  /** When `match` was fetched; this phone's later scoring is applied to it. */
  dataUpdatedAt: number;
}

function describeMatch(match: Schema<'MatchSummary'>, teamId: string): string {
  return joinDetails(
    formatRound(match),
    match.status === 'scheduled' && formatTime(match.startsAt),
    match.status === 'forfeit' ? 'Forfeit' : match.homeTeam.id === teamId ? 'Home' : 'Away',
    match.shootoutWinnerId !== null && 'Shoot-out',
  );
}

/** A match from the side of the school's team `teamId`. It opens Match Detail. */
export function TeamMatchRow({ match: fetchedMatch, teamId, dataUpdatedAt }: TeamMatchRowProps) {
  const navigation = useNavigation();
  const match = { ...fetchedMatch, ...useQueuedScore(fetchedMatch.id, dataUpdatedAt).score };
  const openMatch = () => navigation.navigate('MatchDetail', { matchId: fetchedMatch.id });
  if (!match.awayTeam) {
    return (
      <Row
        leading={<DateBadge value={match.startsAt} />}
        title="Bye"
        subtitle={`${formatRound(match)} · No match`}
        onPress={openMatch}
      />
    );
  }

  const opponent = match.homeTeam.id === teamId ? match.awayTeam : match.homeTeam;
  const score = getTeamScore(match, teamId);
  const isPending = match.status === 'scheduled' || match.status === 'live';
  return (
    <Row
      leading={<DateBadge value={match.startsAt} tone={isPending ? 'water_polo' : 'neutral'} />}
      title={`v ${getDisplayName(opponent)}`}
      subtitle={
        <View className="items-start gap-1">
          <Text variant="caption">{describeMatch(match, teamId)}</Text>
          {!score && <MatchStatusPill status={match.status} />}
        </View>
      }
      trailing={
        score && (
          <>
            <Text
              variant="figure"
              maxFontSizeMultiplier={1.3}
            >{`${score.goalsFor}–${score.goalsAgainst}`}</Text>
            {match.status === 'live' ? (
              <MatchStatusPill status="live" />
            ) : (
              <Pill {...RESULT_PILLS[score.result]} />
            )}
          </>
        )
      }
      onPress={openMatch}
    />
  );
}
