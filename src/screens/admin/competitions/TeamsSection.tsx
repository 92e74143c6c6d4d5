import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { OnlineButton } from '../../../components/OnlineButton';
import { Row } from '../../../components/Row';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

export function TeamsSection({ competition }: { competition: Schema<'CompetitionDetail'> }) {
  const navigation = useNavigation();
  const openEditor = (teamId?: string) =>
    navigation.navigate('TeamEditor', { competitionId: competition.id, teamId });
  const addButton = <OnlineButton label="Add team" icon="plus" onPress={() => openEditor()} />;

  if (competition.teams.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title="No teams yet"
        message="Add the school's team with its coach. Importing the draw adds the other schools."
      >
        {addButton}
      </EmptyState>
    );
  }
  return (
    <>
      <RowGroup>
        {competition.teams.map(({ id, name, squadName, coachName }) => (
          <Row
            key={id}
            leading={<Avatar name={name} tone={squadName ? 'water_polo' : 'neutral'} />}
            title={name}
            subtitle={joinDetails(squadName, coachName)}
            onPress={() => openEditor(id)}
          />
        ))}
      </RowGroup>
      {addButton}
    </>
  );
}
