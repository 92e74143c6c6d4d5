import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
import { formatDate, formatDateRange } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useAdminCampsQuery } from '../../../services/api/adminCamps';
import { ArchivedFilter, FilterBar, getNoMatchState } from '../ListFilters';
import { OfferingCard } from './OfferingCard';

export function AdminCampsScreen({ navigation }: ScreenProps<'AdminCamps'>) {
  const [isArchived, setIsArchived] = useState<'true'>();
  const [search, setSearch] = useState('');
  const query = useAdminCampsQuery({ isArchived, search });
  const isFiltered = search !== '' || isArchived !== undefined;
  const addCamp = () => navigation.navigate('CampEditor', {});

  return (
    <ListScreen
      eyebrow="Console"
      title="Camps"
      actions={<IconButton icon="plus" label="Add a camp" onPress={addCamp} />}
      listHeader={
        <FilterBar searchLabel="Search by camp or coach" onSearch={setSearch}>
          <ArchivedFilter value={isArchived} onChange={setIsArchived} />
        </FilterBar>
      }
      query={query}
      items={listPageItems(query.data)}
      layout="cards"
      getKey={(camp) => camp.id}
      getSectionTitle={(camp) => formatDate(camp.endDate, 'month')}
      renderItem={(camp) => (
        <OfferingCard
          offering={camp}
          activity="camp"
          title={camp.title}
          subtitle={joinDetails(formatDateRange(camp.startDate, camp.endDate), camp.coachName)}
          priceCents={camp.priceCents}
          priceUnit="in total"
          onPress={() => navigation.navigate('AdminCamp', { campId: camp.id })}
        />
      )}
      emptyState={
        isFiltered
          ? getNoMatchState('camps')
          : {
              icon: 'tent',
              title: 'No camps yet',
              message: 'A camp runs for set days, and families pay for it once.',
              action: { label: 'Add a camp', onPress: addCamp },
            }
      }
    />
  );
}
