import { useState } from 'react';
import { ChipRow } from '../../../components/Chip';
import { SearchField } from '../../../components/fields/SearchField';
import { FilterSelect, type Option } from '../../../components/fields/Select';
import { IconButton } from '../../../components/IconButton';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
import { formatWeekday } from '../../../domain/dates';
import { DISCIPLINE_NAMES, joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useAdminClassesQuery } from '../../../services/api/adminClasses';
import { useAdminTermsQuery } from '../../../services/api/adminTerms';
import type { Schema } from '../../../services/api/types';
import { listOptions } from '../programs/programs';
import { ArchivedFilter } from './ArchivedFilter';
import { OfferingCard } from './OfferingCard';
import { formatClassTime } from './offerings';

const DISCIPLINE_OPTIONS: Option<Schema<'Discipline'> | null>[] = [
  { value: null, label: 'Any sport' },
  ...listOptions(DISCIPLINE_NAMES),
];

export function AdminClassesScreen({ navigation, route }: ScreenProps<'AdminClasses'>) {
  const [termId, setTermId] = useState(route.params.termId ?? null);
  const [discipline, setDiscipline] = useState<Schema<'Discipline'> | null>(null);
  const [isArchived, setIsArchived] = useState('false');
  const [search, setSearch] = useState('');
  const terms = useAdminTermsQuery().data ?? [];
  const query = useAdminClassesQuery({
    termId: termId ?? undefined,
    discipline: discipline ?? undefined,
    isArchived,
    search,
  });
  const isFiltered = search !== '' || discipline !== null || isArchived === 'true';
  const addClass = () => navigation.navigate('ClassEditor', { termId: termId ?? undefined });

  return (
    <ListScreen
      eyebrow="Console"
      title="Classes"
      actions={<IconButton icon="plus" label="Add a class" onPress={addClass} />}
      listHeader={
        <>
          <SearchField label="Search by class or coach" onSearch={setSearch} />
          <ChipRow>
            <FilterSelect
              label="Term"
              options={[
                { value: null, label: 'Current and coming' },
                ...terms.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={termId}
              onChange={setTermId}
            />
            <FilterSelect
              label="Sport"
              options={DISCIPLINE_OPTIONS}
              value={discipline}
              onChange={setDiscipline}
            />
            <ArchivedFilter value={isArchived} onChange={setIsArchived} />
          </ChipRow>
        </>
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
          onPress={() => navigation.navigate('AdminClass', { classId: item.id })}
        />
      )}
      emptyState={
        isFiltered
          ? { icon: 'magnify', title: 'No classes match', message: 'Try another search or filter.' }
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
