import { IconButton } from '../../../components/IconButton';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
import { OnlineButton } from '../../../components/OnlineButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatDateRange } from '../../../domain/dates';
import { formatCount, formatList, joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useCompetitionsQuery } from '../../../services/api/competitions';
import type { Schema } from '../../../services/api/types';

function CompetitionDetails({ competition }: { competition: Schema<'CompetitionSummary'> }) {
  const { squadNames, teamCount, startDate, endDate, missingResultCount, isArchived } = competition;
  return (
    <>
      <Text variant="caption">{joinDetails(formatList(squadNames), formatCount(teamCount, 'team'))}</Text>
      <Text variant="caption">{formatDateRange(startDate, endDate)}</Text>
      {missingResultCount > 0 && !isArchived && (
        <Text variant="caption" weight="bold" color="warning">
          {formatCount(missingResultCount, 'result')} to enter
        </Text>
      )}
    </>
  );
}

export function CompetitionsScreen({ navigation }: ScreenProps<'Competitions'>) {
  const query = useCompetitionsQuery();
  return (
    <ListScreen
      eyebrow="Water polo"
      title="Competitions"
      actions={<IconButton icon="map-marker-outline" label="Venues" onPress={() => navigation.navigate('Venues')} />}
      query={query}
      items={listPageItems(query.data)}
      getKey={(competition) => competition.id}
      getSectionTitle={(competition) => (competition.isArchived ? 'Archived' : 'Current')}
      renderItem={(competition) => (
        <Row
          icon="trophy-outline"
          tone={competition.isArchived ? 'neutral' : 'water_polo'}
          title={competition.name}
          subtitle={<CompetitionDetails competition={competition} />}
          onPress={() => navigation.navigate('Competition', { competitionId: competition.id })}
        />
      )}
      emptyState={{
        icon: 'trophy-outline',
        title: 'No competitions yet',
        message: 'Add one for each grade the school plays in. It holds the rules, the teams and the draw.',
      }}
      footer={<OnlineButton label="New competition" icon="plus" onPress={() => navigation.navigate('CompetitionEditor')} />}
    />
  );
}
