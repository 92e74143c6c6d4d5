import { useState } from 'react';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { CheckRow } from '../../../components/fields/CheckRow';
import { SearchField } from '../../../components/fields/SearchField';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
import { OnlineButton } from '../../../components/OnlineButton';
import { Pill } from '../../../components/Pill';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useToast } from '../../../components/Toast';
import { formatCount, getFullName } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import {
  useAddTeamMembersMutation,
  useTeamCandidatesQuery,
  useTeamMembersQuery,
  type CandidateScope,
} from '../../../services/api/teamMembers';

const SCOPE_OPTIONS = [
  { value: 'linked_classes', label: "Team's classes" },
  { value: 'all_classes', label: 'All water polo' },
] as const;

const EMPTY_MESSAGES = {
  linked_classes:
    "No other child is enrolled in this team's classes. An administrator can link another class or add any water polo player.",
  all_classes: 'Every child enrolled in water polo is already in this team.',
};

export function AddTeamMembersScreen({ route, navigation }: ScreenProps<'AddTeamMembers'>) {
  const { teamId } = route.params;
  const toast = useToast();
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState<CandidateScope>('linked_classes');
  const [childIds, setChildIds] = useState<string[]>([]);
  const team = useTeamMembersQuery(teamId).data;
  const query = useTeamCandidatesQuery(teamId, { search, scope });
  const addition = useAddTeamMembersMutation(teamId);
  const countText = formatCount(childIds.length, 'player');

  function toggleChild(childId: string) {
    setChildIds(
      childIds.includes(childId) ? childIds.filter((id) => id !== childId) : [...childIds, childId],
    );
  }

  function addMembers() {
    const onSuccess = () => {
      toast.showSuccess(`${countText} added`);
      navigation.goBack();
    };
    addition.mutate({ childIds }, { onSuccess });
  }

  return (
    <ListScreen
      query={query}
      eyebrow={team?.squadName}
      title="Add players"
      listHeader={
        <>
          {team?.canAddFromAnyClass && (
            <SegmentedControl<CandidateScope>
              options={SCOPE_OPTIONS}
              value={scope}
              onChange={setScope}
            />
          )}
          <SearchField label="Search by name" onSearch={setSearch} />
        </>
      }
      items={listPageItems(query.data)}
      getKey={(child) => child.id}
      renderItem={(child) => (
        <CheckRow
          label={getFullName(child)}
          description={`Playing age ${child.age}`}
          trailing={child.isOverAge && <Pill tone="danger" label="Over age" />}
          isChecked={childIds.includes(child.id)}
          onPress={() => toggleChild(child.id)}
        />
      )}
      emptyState={
        search === ''
          ? {
              icon: 'account-check-outline',
              title: 'Nobody to add',
              message: EMPTY_MESSAGES[scope],
            }
          : { icon: 'magnify', title: 'No one by that name', message: 'Try another spelling.' }
      }
      footer={
        <>
          <ErrorBanner error={addition.error} />
          <OnlineButton
            label={childIds.length === 0 ? 'Choose players to add' : `Add ${countText}`}
            isDisabled={childIds.length === 0}
            isLoading={addition.isPending}
            onPress={addMembers}
          />
        </>
      }
    />
  );
}
