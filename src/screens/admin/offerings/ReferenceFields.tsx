import { useState } from 'react';
import { SearchField } from '../../../components/fields/SearchField';
import { SelectField } from '../../../components/fields/Select';
import type { FieldProps } from '../../../components/fields/useForm';
import { listPageItems } from '../../../components/layout/ListScreen';
import { formatDateRange } from '../../../domain/dates';
import { DISCIPLINE_NAMES, joinDetails } from '../../../domain/text';
import { useAdminProgramQuery, useAdminProgramsQuery } from '../../../services/api/adminPrograms';
import { useAdminTermsQuery } from '../../../services/api/adminTerms';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { useStaffMemberQuery, useStaffQuery } from '../../../services/api/staff';

// Each field lists the records that can be chosen, and the current value even if it is archived.

type ReferenceFieldProps = FieldProps<string | null> & { hint?: string };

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

export function CoachField({
  isOptional,
  ...props
}: ReferenceFieldProps & { isOptional?: boolean }) {
  const [search, setSearch] = useState('');
  const query = useStaffQuery(search);
  const selectedMember = useStaffMemberQuery(props.value).data;
  const members = listPageItems(query.data) ?? [];
  const isSelectedListed = members.some(({ id }) => id === props.value);
  const options = (selectedMember && !isSelectedListed ? [selectedMember, ...members] : members)
    .filter(({ id, status }) => status !== 'deactivated' || id === props.value)
    .map(({ id, fullName, role, status }) => ({
      value: id,
      label: fullName,
      description: joinDetails(
        role === 'admin' && 'Administrator',
        status === 'invited' && 'Invited',
      ),
    }));
  return (
    <SelectField
      label="Coach"
      options={isOptional ? [{ value: null, label: 'Not chosen yet' }, ...options] : options}
      emptyMessage={search ? 'Nobody matches that search.' : getEmptyMessage(query, 'coach')}
      sheetHeader={
        (query.hasNextPage || query.isPlaceholderData || search !== '') && (
          <SearchField label="Search all staff" onSearch={setSearch} />
        )
      }
      {...props}
    />
  );
}
