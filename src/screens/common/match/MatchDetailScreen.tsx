import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { hasResult } from '../../../domain/matches';
import { formatUnsentNote } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useMatchQuery } from '../../../services/api/matchDay';
import { useScoringPrefetch } from '../../../services/api/scoring';
import type { Schema } from '../../../services/api/types';
import { ChildCard } from './ChildCard';
import { FreezeOnBlur } from './FreezeOnBlur';
import { LiveMatch } from './LiveMatch';
import { MatchFacts } from './MatchFacts';
import { getMatchHeading } from './matchHeading';
import { MatchSummary } from './MatchSummary';
import { SquadActions } from './SquadActions';
import { SquadReplies } from './SquadReplies';

function MatchContent({ match }: { match: Schema<'MatchDetail'> }) {
  if (match.status === 'live' || match.status === 'final') {
    return (
      <>
        <LiveMatch matchId={match.id}>
          {match.squads.map((squad) => (
            <SquadActions key={squad.teamId} match={match} squad={squad} />
          ))}
        </LiveMatch>
        <MatchFacts match={match} />
      </>
    );
  }

  const isScheduled = match.status === 'scheduled';
  return (
    <>
      <MatchSummary match={match} />
      {isScheduled &&
        match.children.map((child) => (
          <ChildCard key={child.childId} match={match} child={child} />
        ))}
      {match.squads.map((squad) => (
        <Fragment key={squad.teamId}>
          <SquadActions match={match} squad={squad} />
          {isScheduled && <SquadReplies match={match} squad={squad} />}
        </Fragment>
      ))}
      <MatchFacts match={match} />
    </>
  );
}

function ResultButtons({ match }: { match: Schema<'MatchDetail'> }) {
  const navigation = useNavigation();
  const params = { matchId: match.id };

  return (
    <View className="flex-row gap-2">
      <Button
        label={hasResult(match) ? 'Correct the result' : 'Enter result'}
        variant="secondary"
        className="flex-1"
        onPress={() => navigation.navigate('ResultEntry', params)}
      />
      {match.actions.canScore && (
        <Button
          label={match.status === 'live' ? 'Open scoring' : 'Score match'}
          className="flex-1"
          onPress={() => navigation.navigate('Scoring', params)}
        />
      )}
    </View>
  );
}

export function MatchDetailScreen({ route, navigation }: ScreenProps<'MatchDetail'>) {
  const { matchId } = route.params;
  const query = useMatchQuery(matchId, { isPolling: useIsFocused() });
  const match = query.data;
  useScoringPrefetch(matchId, match?.actions.canScore ?? false);

  return (
    <FreezeOnBlur>
      <QueryScreen
        query={query}
        {...(match ? getMatchHeading(match) : { title: 'Match' })}
        offlineNote={formatUnsentNote(query.unsentScoringCount, 'change')}
        renderFooter={(match) => match.actions.canEnterResult && <ResultButtons match={match} />}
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
    </FreezeOnBlur>
  );
}
