import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { requestConfirmation } from '../../../components/confirm';
import { EmptyState } from '../../../components/EmptyState';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { OnlineButton } from '../../../components/OnlineButton';
import { Row } from '../../../components/Row';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { useToast } from '../../../components/Toast';
import { formatDate } from '../../../domain/dates';
import { formatStandDown } from '../../../domain/matchDay';
import { getFullName } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import {
  useRemoveTeamMemberMutation,
  useTeamMembersQuery,
} from '../../../services/api/teamMembers';
import type { Schema } from '../../../services/api/types';
import { SafetyDetailsRow } from '../SafetyDetailsRow';

interface MemberProps {
  teamId: string;
  team: Schema<'TeamMembers'>;
  member: Schema<'TeamMember'>;
}

function MemberSummary({ team, member }: Omit<MemberProps, 'teamId'>) {
  const { standDownEndDate, isOverAge } = member;
  const eligibility = isOverAge ? 'Over the age limit' : 'Eligible to play';
  return (
    <SummaryCard
      tone={standDownEndDate || isOverAge ? 'warning' : 'water_polo'}
      watermark="water-polo"
    >
      <SummaryHeader
        icon={standDownEndDate ? 'bandage' : 'water-polo'}
        title={standDownEndDate ? formatStandDown(standDownEndDate) : eligibility}
        subtitle={team.competitionName}
      />
      <StatisticPanel
        statistics={[
          { label: 'Matches played', value: member.playedMatchCount },
          { label: `Age on ${formatDate(team.ageCutoffDate)}`, value: member.age },
        ]}
      />
    </SummaryCard>
  );
}

function RemoveButton({ teamId, team, member }: MemberProps) {
  const navigation = useNavigation();
  const toast = useToast();
  const mutation = useRemoveTeamMemberMutation({ teamId, childId: member.id });

  async function removeMember() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${member.firstName} from ${team.squadName}?`,
      message: `${member.firstName} comes off any team sheet for a coming match. Past matches and classes don't change.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mutation.mutateAsync();
    toast.showSuccess(`${member.firstName} is removed`);
    navigation.goBack();
  }

  return (
    <OnlineButton
      label="Remove from team"
      variant="danger"
      isLoading={mutation.isPending}
      onPress={() => void removeMember().catch(toast.showError)}
    />
  );
}

function MemberContent({ teamId, team, member }: MemberProps) {
  const navigation = useNavigation();
  const isStoodDown = member.standDownEndDate !== null;
  const standDownParams = { teamId, childId: member.id, firstName: member.firstName, isStoodDown };

  return (
    <>
      <MemberSummary team={team} member={member} />
      {member.isOverAge && (
        <Banner
          tone="warning"
          message={`Players must be ${team.maxAge} or under, so ${member.firstName} can't be selected.`}
        />
      )}
      <RowGroup>
        <SafetyDetailsRow child={member} />
        <Row
          icon="bandage"
          tone="warning"
          title={isStoodDown ? 'Change stand-down' : 'Stand down'}
          subtitle={
            isStoodDown ? 'See the reason, or clear to play' : 'For an injury or concussion'
          }
          onPress={() => navigation.navigate('StandDown', standDownParams)}
        />
      </RowGroup>
      <RemoveButton teamId={teamId} team={team} member={member} />
    </>
  );
}

export function TeamMemberScreen({ route }: ScreenProps<'TeamMember'>) {
  const { teamId, childId } = route.params;
  const query = useTeamMembersQuery(teamId);
  const member = query.data?.members.find((member) => member.id === childId);

  return (
    <QueryScreen
      query={query}
      eyebrow={query.data?.squadName}
      title={member ? getFullName(member) : 'Player'}
      actions={member && <Avatar name={getFullName(member)} size="medium" />}
    >
      {(team) =>
        member ? (
          <MemberContent teamId={teamId} team={team} member={member} />
        ) : (
          <EmptyState
            icon="account-off-outline"
            title="Not in this team"
            message={`This player is no longer in ${team.squadName}.`}
          />
        )
      }
    </QueryScreen>
  );
}
