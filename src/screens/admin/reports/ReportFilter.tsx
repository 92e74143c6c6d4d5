import { FilterSelect } from '../../../components/fields/Select';
import { useAdminTermsQuery } from '../../../services/api/adminTerms';

interface ReportFilterProps<Value extends string> {
  /** Such as "Status", which makes the first option "Any status". */
  label: string;
  labelsByValue: Record<Value, string | { label: string }>;
  value: Value | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
}

export function ReportFilter<Value extends string>(props: ReportFilterProps<Value>) {
  const { label, labelsByValue, value, onChange } = props;
  const options = Object.entries<string | { label: string }>(labelsByValue).map(([key, entry]) => ({
    value: key as Value,
    label: typeof entry === 'string' ? entry : entry.label,
  }));
  return (
    <FilterSelect<Value | undefined>
      label={label}
      options={[{ value: undefined, label: `Any ${label.toLowerCase()}` }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}

export function TermFilter(props: Pick<ReportFilterProps<string>, 'value' | 'onChange'>) {
  const terms = useAdminTermsQuery().data ?? [];
  const namesById = Object.fromEntries(terms.map((term) => [term.id, term.name]));
  return <ReportFilter label="Term" labelsByValue={namesById} {...props} />;
}
