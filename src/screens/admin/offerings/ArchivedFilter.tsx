import { FilterSelect } from '../../../components/fields/Select';

const OPTIONS = [
  { value: 'false', label: 'Active' },
  { value: 'true', label: 'Archived' },
];

/** The value is the `isArchived` parameter of a list's query string. */
export function ArchivedFilter(props: { value: string; onChange(value: string): void }) {
  return <FilterSelect label="Show" options={OPTIONS} {...props} />;
}
