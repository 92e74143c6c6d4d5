import type { PropsWithChildren } from 'react';
import { ChipRow } from '../../components/Chip';
import type { EmptyStateProps } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { FilterSelect } from '../../components/fields/Select';
import { DISCIPLINE_NAMES } from '../../domain/text';
import { useAdminTermsQuery } from '../../services/api/adminTerms';
import type { Schema } from '../../services/api/types';

/** The empty state of a list that a search or a filter has emptied. */
export function getNoMatchState(pluralNoun: string): EmptyStateProps {
  return {
    icon: 'magnify',
    title: `No ${pluralNoun} match`,
    message: 'Try another search or filter.',
  };
}

interface FilterBarProps extends PropsWithChildren {
  searchLabel: string;
  onSearch(text: string): void;
}

/** A search field above `children`, the list's filters. */
export function FilterBar({ searchLabel, onSearch, children }: FilterBarProps) {
  return (
    <>
      <SearchField label={searchLabel} onSearch={onSearch} />
      <ChipRow>{children}</ChipRow>
    </>
  );
}

interface FilterProps<Value> {
  value: Value | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
}

interface ListFilterProps<Value extends string> extends FilterProps<Value> {
  label: string;
  labelsByValue: Record<Value, string | { label: string }>;
  /** The option for no filter. It is "Any status" by default if `label` is "Status". */
  unfilteredLabel?: string;
}

export function ListFilter<Value extends string>({
  label,
  labelsByValue,
  unfilteredLabel = `Any ${label.toLowerCase()}`,
  ...selection
}: ListFilterProps<Value>) {
  const options = Object.entries<string | { label: string }>(labelsByValue).map(([key, entry]) => ({
    value: key as Value,
    label: typeof entry === 'string' ? entry : entry.label,
  }));
  return (
    <FilterSelect<Value | undefined>
      label={label}
      options={[{ value: undefined, label: unfilteredLabel }, ...options]}
      {...selection}
    />
  );
}

export function TermFilter(props: FilterProps<string> & { unfilteredLabel?: string }) {
  const terms = useAdminTermsQuery().data ?? [];
  const namesById = Object.fromEntries(terms.map((term) => [term.id, term.name]));
  return <ListFilter label="Term" labelsByValue={namesById} {...props} />;
}

export function DisciplineFilter(props: FilterProps<Schema<'Discipline'>>) {
  return <ListFilter label="Sport" labelsByValue={DISCIPLINE_NAMES} {...props} />;
}

/** The value is the `isArchived` parameter of a list's query string. */
export function ArchivedFilter(props: FilterProps<'true'>) {
  return (
    <ListFilter
      label="Show"
      labelsByValue={{ true: 'Archived' }}
      unfilteredLabel="Active"
      {...props}
    />
  );
}
