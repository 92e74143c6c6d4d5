import type { EmptyStateProps } from '../../../components/EmptyState';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
import { formatDate, formatDateRange, formatWeekday } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import type { ProgramsFilter } from '../../../navigation/areas/enrolment';
import type { ScreenProps } from '../../../navigation/types';
import {
  useCatalogueCampsQuery,
  useCatalogueClassesQuery,
  useCatalogueQuery,
} from '../../../services/api/catalogue';
import { useChildrenQuery } from '../../../services/api/progress';
import { activityIcons } from '../../../theme/tokens';
import { isClass, OfferingCard, type CatalogueOffering } from './OfferingCard';
import { ProgramFilters } from './ProgramFilters';
import { resolveFilter } from './resolveFilter';
import { TermSelect } from './TermSelect';

const CLEARED_FILTER: ProgramsFilter = {
  childId: undefined,
  levelId: undefined,
  weekday: undefined,
};

function getSectionTitle(offering: CatalogueOffering): string {
  if (isClass(offering)) return formatWeekday(offering.weekday);
  return formatDate(offering.startDate, 'month');
}

export function ProgramsScreen({ navigation, route }: ScreenProps<'Programs'>) {
  const catalogueQuery = useCatalogueQuery();
  const children = useChildrenQuery().data;
  const filter = resolveFilter(route.params ?? {}, catalogueQuery.data, children);
  const { discipline, childId, levelId, weekday, termId } = filter;
  const isCamps = discipline === 'camp';

  const classFilter = { ...filter, discipline: isCamps ? undefined : discipline };
  const classesQuery = useCatalogueClassesQuery(classFilter, !isCamps);
  const campsQuery = useCatalogueCampsQuery(childId, isCamps);
  const listQuery = isCamps ? campsQuery : classesQuery;

  const { terms = [], programs = [] } = catalogueQuery.data ?? {};
  const term = terms.find(({ id }) => id === termId) ?? terms.at(0);
  const hasTermSelect = !isCamps && terms.length > 1;
  const termText =
    term && joinDetails(!hasTermSelect && term.name, formatDateRange(term.startDate, term.endDate));

  const changeFilter = (change: ProgramsFilter) => navigation.setParams({ discipline, ...change });

  function getEmptyState(): EmptyStateProps {
    const noun = isCamps ? 'camps' : 'classes';
    const isFiltered = Boolean(childId || (!isCamps && (levelId || weekday)));
    if (!isFiltered) {
      const message = `New ${noun} appear here as soon as enrolments open.`;
      return { icon: activityIcons[discipline], title: `No ${noun} right now`, message };
    }
    return {
      icon: 'magnify',
      title: `No ${noun} match`,
      message: 'Try another program above, or clear the filters.',
      action: { label: 'Clear filters', onPress: () => changeFilter(CLEARED_FILTER) },
    };
  }

  function openOffering(offering: CatalogueOffering) {
    if (isClass(offering)) navigation.navigate('ClassDetail', { classId: offering.id, childId });
    else navigation.navigate('CampDetail', { campId: offering.id, childId });
  }

  return (
    <ListScreen
      eyebrow={isCamps ? 'Holidays and clinics' : (termText ?? 'Classes and camps')}
      title="Programs"
      actions={
        hasTermSelect &&
        term && (
          <TermSelect
            terms={terms}
            termId={term.id}
            onChange={(id) => changeFilter({ termId: id })}
          />
        )
      }
      query={{
        ...listQuery,
        refetch: (options) =>
          Promise.all([listQuery.refetch(options), catalogueQuery.refetch(options)]),
      }}
      items={listPageItems<CatalogueOffering>(listQuery.data)}
      layout="cards"
      getKey={({ id }) => id}
      getSectionTitle={getSectionTitle}
      renderItem={(offering) => (
        <OfferingCard offering={offering} onPress={() => openOffering(offering)} />
      )}
      listHeader={
        <ProgramFilters
          filter={filter}
          programs={programs}
          familyChildren={children ?? []}
          onChange={changeFilter}
        />
      }
      emptyState={getEmptyState()}
    />
  );
}
