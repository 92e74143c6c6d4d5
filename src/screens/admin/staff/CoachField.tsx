import { useState } from 'react';
import { View } from 'react-native';
import { CheckRow } from '../../../components/fields/CheckRow';
import { PickerField } from '../../../components/fields/Field';
import { SearchField } from '../../../components/fields/SearchField';
import { getInputErrorMessage, type FieldProps } from '../../../components/fields/useForm';
import { listPageItems } from '../../../components/layout/ListScreen';
import { QueryPlaceholder } from '../../../components/layout/QueryPlaceholder';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../domain/text';
import { useStaffMemberQuery, useStaffQuery } from '../../../services/api/staff';
import type { Schema } from '../../../services/api/types';

type Member = Schema<'StaffMember'>;

const NO_COACH_LABEL = 'Not chosen yet';

interface CoachSheetProps {
  selectedId: string | null;
  /** Listed first if the first page does not have it. */
  selectedMember: Member | undefined;
  isOptional?: boolean;
  onSelect(member: Member | null): void;
  onClose(): void;
}

function CoachSheet({
  selectedId,
  selectedMember,
  isOptional,
  onSelect,
  onClose,
}: CoachSheetProps) {
  const [search, setSearch] = useState('');
  const query = useStaffQuery(search);
  const members = listPageItems(query.data)?.filter(({ status }) => status !== 'deactivated');
  if (search === '' && selectedMember && !members?.some(({ id }) => id === selectedId)) {
    members?.unshift(selectedMember);
  }
  // `isPlaceholderData` keeps the field mounted between clearing a search and its result.
  const isSearchable = query.hasNextPage || query.isPlaceholderData || search !== '';

  return (
    <Sheet title="Coach" onClose={onClose}>
      {isSearchable && <SearchField label="Search all staff" onSearch={setSearch} />}
      {!members && <QueryPlaceholder query={query} hasSummary={false} />}
      {members?.length === 0 && <Text>Nobody matches that search.</Text>}
      <View>
        {isOptional && search === '' && (
          <CheckRow
            role="radio"
            label={NO_COACH_LABEL}
            isChecked={selectedId === null}
            onPress={() => onSelect(null)}
          />
        )}
        {members?.map((member) => (
          <CheckRow
            key={member.id}
            role="radio"
            label={member.fullName}
            description={joinDetails(
              member.role === 'admin' && 'Administrator',
              member.status === 'invited' && 'Invited',
            )}
            isChecked={member.id === selectedId}
            onPress={() => onSelect(member)}
          />
        ))}
      </View>
      {query.hasNextPage && <Text variant="caption">Search to find the others.</Text>}
    </Sheet>
  );
}

interface CoachFieldProps extends FieldProps<string | null> {
  hint?: string;
  isOptional?: boolean;
}

export function CoachField({ value, onChange, error, hint, isOptional }: CoachFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [pickedMember, setPickedMember] = useState<Member | null>(null);
  const initialMember = useStaffMemberQuery(pickedMember ? null : value).data;
  const selectedMember = pickedMember ?? initialMember;

  return (
    <PickerField
      label="Coach"
      hint={hint}
      text={selectedMember?.fullName}
      placeholder={isOptional && value === null ? NO_COACH_LABEL : 'Choose'}
      icon="chevron-down"
      errorMessage={getInputErrorMessage(error)}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <CoachSheet
          selectedId={value}
          selectedMember={selectedMember}
          isOptional={isOptional}
          onSelect={(member) => {
            setIsOpen(false);
            setPickedMember(member);
            onChange(member?.id ?? null);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}
