import { useState } from 'react';
import type { EmptyStateProps } from '../../../components/EmptyState';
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
import { useDiscardConfirmation } from '../useDiscardConfirmation';

const SCOPE_OPTIONS = [
  { value: 'linked_classes', label: "Team's classes" },
  { value: 'all_classes', label: 'All water polo' },
] as const;

export function AddTeamMembersScreen({ route }: ScreenProps<'AddTeamMembers'>) {
  const { teamId } = route.params;
  const toast = useToast();
  const [search, setSearch] = useState('');
  const [scope, setScope] = useState<CandidateScope>('linked_classes');
  const [childIds, setChildIds] = useState<string[]>([]);
  const team = useTeamMembersQuery(teamId).data;
  const query = useTeamCandidatesQuery(teamId, { search, scope });
  const mutation = useAddTeamMembersMutation(teamId);
  const { goBackAfterSave } = useDiscardConfirmation(childIds.length > 0);
  const candidates = listPageItems(query.data);
  const countText = formatCount(childIds.length, 'player');

  function toggleChild(childId: string) {
    setChildIds(
      childIds.includes(childId) ? childIds.filter((id) => id !== childId) : [...childIds, childId],
    );
  }

  function addMembers() {
    const onSuccess = () => {
      toast.showSuccess(`${countText} added`);
      goBackAfterSave();
    };
    mutation.mutate({ childIds }, { onSuccess });
  }

  function getEmptyState(): EmptyStateProps {
    if (search !== '') {
      return { icon: 'magnify', title: 'No one by that name', message: 'Try another spelling.' };
    }
    const heading = { icon: 'account-check-outline', title: 'Nobody to add' } as const;
    if (scope === 'all_classes') {
      return { ...heading, message: 'Every child enrolled in water polo is already in this team.' };
    }
    const message = "No other child is enrolled in this team's classes.";
    if (!team?.canAddFromAnyClass) {
      return { ...heading, message: `${message} An administrator can add any water polo player.` };
    }
    const action = { label: 'Show all water polo', onPress: () => setScope('all_classes') };
    return { ...heading, message, action };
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
      items={candidates}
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
      emptyState={getEmptyState()}
      footer={
        (childIds.length > 0 || Boolean(candidates?.length)) && (
          <>
            <ErrorBanner error={mutation.error} />
            <OnlineButton
              label={childIds.length === 0 ? 'Choose players to add' : `Add ${countText}`}
              isDisabled={childIds.length === 0}
              isLoading={mutation.isPending}
              onPress={addMembers}
            />
          </>
        )
      }
    />
  );
}
