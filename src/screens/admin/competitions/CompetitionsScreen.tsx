import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
import { OnlineButton } from '../../../components/OnlineButton';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { formatDateRange } from '../../../domain/dates';
import { formatCount, joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useCompetitionsQuery } from '../../../services/api/competitions';
import type { Schema } from '../../../services/api/types';

function CompetitionCard({ competition }: { competition: Schema<'CompetitionSummary'> }) {
  const navigation = useNavigation();
  const { id, name, squadNames, teamCount, startDate, endDate, missingResultCount, isArchived } =
    competition;
  return (
    <SummaryCard
      tone={isArchived ? 'neutral' : 'water_polo'}
      watermark="trophy-outline"
      onPress={() => navigation.navigate('Competition', { competitionId: id })}
    >
      <SummaryHeader
        icon="trophy-outline"
        title={name}
        subtitle={joinDetails(formatDateRange(startDate, endDate), formatCount(teamCount, 'team'))}
        trailing={<Icon name="chevron-right" color="white" size={28} />}
      />
      <View className="flex-row flex-wrap gap-1.5">
        <Pill
          tone="panel"
          icon="water-polo"
          label={
            squadNames.length > 1
              ? `${squadNames.length} school teams`
              : (squadNames[0] ?? 'No school team yet')
          }
        />
        {isArchived && <Pill tone="panel" label="Archived" />}
        {!isArchived && missingResultCount > 0 && (
          <Pill tone="accent" label={`${formatCount(missingResultCount, 'result')} due`} />
        )}
      </View>
    </SummaryCard>
  );
}

export function CompetitionsScreen({ navigation }: ScreenProps<'Competitions'>) {
  const query = useCompetitionsQuery();
  return (
    <ListScreen
      eyebrow="Water polo"
      title="Competitions"
      listHeader={
        <RowGroup>
          <Row
            icon="map-marker-outline"
            tone="water_polo"
            title="Venues"
            subtitle="Pools and their addresses"
            onPress={() => navigation.navigate('Venues')}
          />
        </RowGroup>
      }
      query={query}
      items={listPageItems(query.data)}
      getKey={(competition) => competition.id}
      layout="cards"
      renderItem={(competition) => <CompetitionCard competition={competition} />}
      emptyState={{
        icon: 'trophy-outline',
        title: 'No competitions yet',
        message:
          'Add one for each grade the school plays in. It holds the rules, the teams and the draw.',
      }}
      footer={
        <OnlineButton
          label="New competition"
          icon="plus"
          onPress={() => navigation.navigate('CompetitionEditor')}
        />
      }
    />
  );
}
