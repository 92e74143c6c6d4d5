import { SelectField } from '../../../components/fields/Select';
import type { FieldProps } from '../../../components/fields/useForm';
import { formatDateRange } from '../../../domain/dates';
import { DISCIPLINE_NAMES } from '../../../domain/text';
import { useAdminProgramQuery, useAdminProgramsQuery } from '../../../services/api/adminPrograms';
import { useAdminTermsQuery } from '../../../services/api/adminTerms';
import { getErrorMessage } from '../../../services/api/errorMessages';

// Each field lists the records that can be chosen, and the current value even if it is archived.

type ReferenceFieldProps = FieldProps<string | null>;

function getEmptyMessage(query: { data: unknown; error: unknown }, recordName: string): string {
  if (query.data) return `Add a ${recordName} from the Console first.`;
  return query.error ? getErrorMessage(query.error) : 'Loading…';
}

export function TermField(props: ReferenceFieldProps) {
  const query = useAdminTermsQuery();
  const options = (query.data ?? [])
    .filter(({ id, status }) => status === 'current' || status === 'upcoming' || id === props.value)
    .map(({ id, name, startDate, endDate }) => ({
      value: id,
      label: name,
      description: formatDateRange(startDate, endDate),
    }))
    .reverse();
  return (
    <SelectField
      label="Term"
      options={options}
      emptyMessage={getEmptyMessage(query, 'term')}
      {...props}
    />
  );
}

export function ProgramField(props: ReferenceFieldProps) {
  const query = useAdminProgramsQuery();
  const options = (query.data ?? [])
    .filter(({ id, isArchived }) => !isArchived || id === props.value)
    .map(({ id, name, discipline }) => ({
      value: id,
      label: name,
      description: DISCIPLINE_NAMES[discipline],
    }));
  return (
    <SelectField
      label="Program"
      options={options}
      emptyMessage={getEmptyMessage(query, 'program')}
      {...props}
    />
  );
}

export function LevelField({ programId, ...props }: ReferenceFieldProps & { programId: string }) {
  const options = (useAdminProgramQuery(programId).data?.levels ?? [])
    .filter(({ id, isArchived }) => !isArchived || id === props.value)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectField
      label="Level"
      options={[{ value: null, label: 'Any level' }, ...options]}
      {...props}
    />
  );
}
