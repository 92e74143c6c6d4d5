import { useState } from 'react';
import { View } from 'react-native';
import { CheckRow } from '../../../components/fields/CheckRow';
import { PickerField } from '../../../components/fields/Field';
import { SearchField } from '../../../components/fields/SearchField';
import { getInputErrorMessage, type FieldProps } from '../../../components/fields/useForm';
import { QueryPlaceholder } from '../../../components/layout/QueryPlaceholder';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useNoticeGroupsQuery, type NoticeGroupType } from '../../../services/api/notices';
import type { Schema } from '../../../services/api/types';

type Group = Schema<'NoticeGroup'>;

const LABELS = { program: 'Program', class: 'Class', team: 'Team' };

interface GroupSheetProps {
  type: NoticeGroupType;
  selectedId: string | null;
  onSelect(group: Group): void;
  onClose(): void;
}

function GroupSheet({ type, selectedId, onSelect, onClose }: GroupSheetProps) {
  const [search, setSearch] = useState('');
  const groupsQuery = useNoticeGroupsQuery(type, search);
  const groups = groupsQuery.data;
  return (
    <Sheet title={LABELS[type]} onClose={onClose}>
      {type === 'class' && <SearchField label="Search by name or day" onSearch={setSearch} />}
      {!groups && <QueryPlaceholder query={groupsQuery} hasSummary={false} />}
      {groups?.items.length === 0 && (
        <Text>
          {search ? 'Nothing matches that search.' : `There's no current ${type} to send to.`}
        </Text>
      )}
      <View>
        {groups?.items.map((group) => (
          <CheckRow
            key={group.id}
            role="radio"
            label={group.name}
            description={group.caption}
            isChecked={group.id === selectedId}
            onPress={() => onSelect(group)}
          />
        ))}
      </View>
      {groups?.hasMore && <Text variant="caption">Search to find the others.</Text>}
    </Sheet>
  );
}

/** A choice among the programs, classes or teams that the user may send a notice to. */
export function GroupField({
  type,
  value,
  onChange,
  error,
}: FieldProps<string> & { type: NoticeGroupType }) {
  const [isOpen, setIsOpen] = useState(false);
  const [group, setGroup] = useState<Group>();
  return (
    <PickerField
      label={LABELS[type]}
      text={group?.name}
      hint={group?.caption}
      placeholder="Choose"
      icon="chevron-down"
      errorMessage={getInputErrorMessage(error)}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <GroupSheet
          type={type}
          selectedId={value}
          onClose={() => setIsOpen(false)}
          onSelect={(selectedGroup) => {
            setIsOpen(false);
            setGroup(selectedGroup);
            onChange(selectedGroup.id);
          }}
        />
      )}
    </PickerField>
  );
}
