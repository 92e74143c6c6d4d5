import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
import { formatWeekday } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useAdminClassesQuery } from '../../../services/api/adminClasses';
import type { Schema } from '../../../services/api/types';
import {
  ArchivedFilter,
  DisciplineFilter,
  FilterBar,
  getNoMatchState,
  TermFilter,
} from '../ListFilters';
import { OfferingCard } from './OfferingCard';
import { formatClassTime } from './offerings';

export function AdminClassesScreen({ navigation, route }: ScreenProps<'AdminClasses'>) {
  const [termId, setTermId] = useState(route.params.termId);
  const [discipline, setDiscipline] = useState<Schema<'Discipline'>>();
  const [isArchived, setIsArchived] = useState<'true'>();
  const [search, setSearch] = useState('');
  const query = useAdminClassesQuery({ termId, discipline, isArchived, search });
  const isFiltered = Boolean(search || discipline || isArchived);
  const addClass = () => navigation.navigate('ClassEditor', { termId });

  return (
    <ListScreen
      eyebrow="Console"
      title="Classes"
      actions={<IconButton icon="plus" label="Add a class" onPress={addClass} />}
      listHeader={
        <FilterBar searchLabel="Search by class or coach" onSearch={setSearch}>
          <TermFilter unfilteredLabel="Current and coming" value={termId} onChange={setTermId} />
          <DisciplineFilter value={discipline} onChange={setDiscipline} />
          <ArchivedFilter value={isArchived} onChange={setIsArchived} />
        </FilterBar>
      }
      query={query}
      items={listPageItems(query.data)}
      layout="cards"
      getKey={(item) => item.id}
      getSectionTitle={(item) => formatWeekday(item.weekday)}
      renderItem={(item) => (
        <OfferingCard
          offering={item}
          activity={item.discipline}
          title={item.name}
          subtitle={joinDetails(formatClassTime(item), item.coachName, !termId && item.termName)}
          priceCents={item.pricePerSessionCents}
          priceUnit="a session"
          onPress={() => navigation.navigate('AdminClass', { classId: item.id })}
        />
      )}
      emptyState={
        isFiltered
          ? getNoMatchState('classes')
          : {
              icon: 'calendar-clock',
              title: 'No classes yet',
              message: "Add one, or open the term to copy another term's classes.",
              action: { label: 'Add a class', onPress: addClass },
            }
      }
    />
  );
}
