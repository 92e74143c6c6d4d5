import { useIsFocused } from '@react-navigation/native';
import { IconButton } from '../../../components/IconButton';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import type { ScreenProps } from '../../../navigation/types';
import { useMatchQuery } from '../../../services/api/matchDay';
import type { Schema } from '../../../services/api/types';
import { ChildCard } from './ChildCard';
import { MatchFacts } from './MatchFacts';
import { getMatchHeading } from './matchHeading';
import { MatchSummary } from './MatchSummary';
import { SquadActions } from './SquadActions';
import { SquadReplies } from './SquadReplies';

function MatchContent({ match }: { match: Schema<'MatchDetail'> }) {
  const isScheduled = match.status === 'scheduled';
  return (
    <>
      <MatchSummary match={match} />
      {isScheduled &&
        match.children.map((child) => (
          <ChildCard key={child.childId} match={match} child={child} />
        ))}
      {match.squads.map((squad) => (
        <SquadActions key={squad.teamId} match={match} squad={squad} />
      ))}
      {isScheduled &&
        match.squads.map((squad) => (
          <SquadReplies key={squad.teamId} match={match} squad={squad} />
        ))}
      <MatchFacts match={match} />
    </>
  );
}

export function MatchDetailScreen({ route, navigation }: ScreenProps<'MatchDetail'>) {
  const { matchId } = route.params;
  const query = useMatchQuery(matchId, { isPolling: useIsFocused() });
  const match = query.data;

  return (
    <QueryScreen
      query={query}
      {...(match ? getMatchHeading(match) : { title: 'Match' })}
      actions={
        match?.actions.canEditMatch && (
          <IconButton
            icon="pencil-outline"
            label="Edit match"
            onPress={() =>
              navigation.navigate('MatchEditor', { competitionId: match.competitionId, matchId })
            }
          />
        )
      }
    >
      {(match) => <MatchContent match={match} />}
    </QueryScreen>
  );
}
