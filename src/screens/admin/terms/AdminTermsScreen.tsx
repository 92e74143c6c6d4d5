import { DateBadge } from '../../../components/DateBadge';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Row } from '../../../components/Row';
import { formatDateRange } from '../../../domain/dates';
import { formatCount, joinDetails, preventLineBreaks } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useAdminTermsQuery } from '../../../services/api/adminTerms';
import type { Schema } from '../../../services/api/types';
import type { Tone } from '../../../theme/tokens';
import { TERM_STATUS_LABELS } from './termText';

type Term = Schema<'AdminTerm'>;

const STATUS_ORDER: Term['status'][] = ['current', 'upcoming', 'finished', 'archived'];
const STATUS_TONES: Record<Term['status'], Tone> = {
  current: 'success',
  upcoming: 'brand',
  finished: 'neutral',
  archived: 'neutral',
};

/** Groups `terms`, which are latest first, by status. The term nearest to today leads each group. */
function sortTerms(terms: Term[]): Term[] {
  return STATUS_ORDER.flatMap((status) => {
    const group = terms.filter((term) => term.status === status);
    return status === 'upcoming' ? group.reverse() : group;
  });
}

export function AdminTermsScreen({ navigation }: ScreenProps<'AdminTerms'>) {
  const query = useAdminTermsQuery();
  const addTerm = () => navigation.navigate('TermEditor', {});

  return (
    <ListScreen
      eyebrow="Console"
      title="Terms"
      actions={<IconButton icon="plus" label="Add a term" onPress={addTerm} />}
      query={query}
      items={query.data && sortTerms(query.data)}
      getKey={(term) => term.id}
      getSectionTitle={(term) => TERM_STATUS_LABELS[term.status]}
      renderItem={(term) => (
        <Row
          leading={<DateBadge value={term.startDate} tone={STATUS_TONES[term.status]} />}
          title={term.name}
          subtitle={joinDetails(
            formatDateRange(term.startDate, term.endDate),
            preventLineBreaks(formatCount(term.classCount, 'class', 'classes')),
          )}
          onPress={() => navigation.navigate('AdminTerm', { termId: term.id })}
        />
      )}
      emptyState={{
        icon: 'calendar-range',
        title: 'No terms yet',
        message: 'A term sets the dates that its classes run.',
        action: { label: 'Add a term', onPress: addTerm },
      }}
    />
  );
}
