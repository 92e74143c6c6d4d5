import { useNavigation } from '@react-navigation/native';
import { formatTime } from '../../domain/dates';
import { getTeamScore } from '../../domain/matches';
import { formatRound } from '../../domain/matchLabels';
import { joinDetails } from '../../domain/text';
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
}

function describeMatch({ match, teamId }: TeamMatchRowProps): string {
  return joinDetails(
    formatRound(match),
    match.status === 'scheduled' && formatTime(match.startsAt),
    match.status === 'forfeit' ? 'Forfeit' : match.homeTeam.id === teamId ? 'Home' : 'Away',
    match.shootoutWinnerId !== null && 'Shoot-out',
  );
}

/** A match from the side of the school's team `teamId`. It opens Match Detail. */
export function TeamMatchRow({ match, teamId }: TeamMatchRowProps) {
  const navigation = useNavigation();
  if (!match.awayTeam) {
    return (
      <Row
        leading={<DateBadge value={match.startsAt} />}
        title="Bye"
        subtitle={`${formatRound(match)} · No match`}
      />
    );
  }

  const opponent = match.homeTeam.id === teamId ? match.awayTeam : match.homeTeam;
  const score = getTeamScore(match, teamId);
  const isPending = match.status === 'scheduled' || match.status === 'live';
  return (
    <Row
      leading={<DateBadge value={match.startsAt} tone={isPending ? 'water_polo' : 'neutral'} />}
      title={`v ${opponent.squadName ?? opponent.name}`}
      subtitle={describeMatch({ match, teamId })}
      trailing={
        match.status !== 'scheduled' && (
          <>
            {score && <Text variant="figure">{`${score.goalsFor}–${score.goalsAgainst}`}</Text>}
            {score && match.status !== 'live' ? (
              <Pill {...RESULT_PILLS[score.result]} />
            ) : (
              <MatchStatusPill status={match.status} />
            )}
          </>
        )
      }
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
    />
  );
}
