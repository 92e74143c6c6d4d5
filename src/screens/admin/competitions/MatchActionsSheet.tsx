import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { hasResult } from '../../../domain/matches';
import { formatFixture } from '../../../domain/matchLabels';
import type { Schema } from '../../../services/api/types';

interface MatchActionsSheetProps {
  match: Schema<'MatchSummary'>;
  onClose(): void;
}

export function MatchActionsSheet({ match, onClose }: MatchActionsSheetProps) {
  const navigation = useNavigation();
  const { id: matchId, competitionId, homeTeam, awayTeam, status } = match;

  const isSchoolMatch = awayTeam !== null && Boolean(homeTeam.squadName ?? awayTeam.squadName);

  const createPressHandler = (navigate: () => void) => () => {
    onClose();
    navigate();
  };

  return (
    <Sheet title={formatFixture(homeTeam.name, awayTeam?.name)} onClose={onClose}>
      <RowGroup>
        {(hasResult(match) || status === 'scheduled' || status === 'live') && (
          <Row
            icon="scoreboard-outline"
            tone="success"
            title={hasResult(match) ? 'Correct the result' : 'Enter result'}
            subtitle="The score, or a forfeit"
            onPress={createPressHandler(() => navigation.navigate('ResultEntry', { matchId }))}
          />
        )}
        {isSchoolMatch && (
          <Row
            icon="water-polo"
            tone="water_polo"
            title="Open match"
            subtitle="Replies, team sheet and scoring"
            onPress={createPressHandler(() => navigation.navigate('MatchDetail', { matchId }))}
          />
        )}
        <Row
          icon="pencil-outline"
          title="Edit"
          subtitle={
            hasResult(match) || status === 'live'
              ? 'Round, time or venue'
              : 'Change, postpone, cancel or delete'
          }
          onPress={createPressHandler(() =>
            navigation.navigate('MatchEditor', { competitionId, matchId }),
          )}
        />
      </RowGroup>
    </Sheet>
  );
}
