import { FilterSelect } from '../../../components/fields/Select';
import { formatDate, formatDateRange } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';

interface TermSelectProps {
  terms: Schema<'CatalogueTerm'>[];
  termId: string;
  onChange(termId: string): void;
}

/** The labels have a bounded width, because the select shares the header with the title. */
export function TermSelect({ terms, termId, onChange }: TermSelectProps) {
  const today = useVenueClock().getToday();
  const nextTerm = terms.find(({ startDate }) => startDate > today);

  function getLabel(term: Schema<'CatalogueTerm'>): string {
    if (term.startDate <= today) return 'This term';
    return term === nextTerm ? 'Next term' : formatDate(term.startDate, 'shortMonth');
  }

  const options = terms.map((term) => ({
    value: term.id,
    label: getLabel(term),
    description: joinDetails(term.name, formatDateRange(term.startDate, term.endDate)),
  }));
  return <FilterSelect label="Term" options={options} value={termId} onChange={onChange} />;
}
