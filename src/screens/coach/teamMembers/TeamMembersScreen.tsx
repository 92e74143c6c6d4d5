import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { OnlineButton } from '../../../components/OnlineButton';
import { Row } from '../../../components/Row';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dates';
import { formatStandDown } from '../../../domain/matchDay';
import { formatCount, getFullName, joinDetails, preventLineBreaks } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useTeamMembersQuery } from '../../../services/api/teamMembers';
import type { Schema } from '../../../services/api/types';
import { MedicalNoteFlag } from '../roster/MedicalNoteFlag';

function TeamSummary({ team }: { team: Schema<'TeamMembers'> }) {
  const { members } = team;
  const standDownCount = members.filter((member) => member.standDownEndDate).length;
  const eligibleMembers = members.filter((member) => !member.standDownEndDate && !member.isOverAge);
  return (
    <SummaryCard tone="water_polo" watermark="account-group">
      <SummaryHeader
        icon="water-polo"
        title={team.competitionName}
        subtitle={`Aged ${team.maxAge} or under on ${preventLineBreaks(formatDate(team.ageCutoffDate, 'withYear'))}`}
      />
      <StatisticPanel
        statistics={[
          { label: 'In the team', value: members.length },
          { label: 'Eligible', value: eligibleMembers.length },
          { label: 'Stood down', value: standDownCount },
        ]}
      />
    </SummaryCard>
  );
}

function MemberDetails({ member }: { member: Schema<'TeamMember'> }) {
  const flags = joinDetails(
    member.standDownEndDate && formatStandDown(member.standDownEndDate),
    member.isOverAge && 'Over the age limit',
  );
  return (
    <>
      <Text variant="caption">
        {formatCount(member.playedMatchCount, 'match', 'matches')} played
      </Text>
      {flags !== '' && (
        <Text variant="caption" weight="bold" color="danger">
          {flags}
        </Text>
      )}
      {member.hasMedicalNotes && <MedicalNoteFlag />}
    </>
  );
}

export function TeamMembersScreen({ route, navigation }: ScreenProps<'TeamMembers'>) {
  const { teamId } = route.params;
  const query = useTeamMembersQuery(teamId);
  const team = query.data;
  const hasMembers = team !== undefined && team.members.length > 0;
  const addAction = {
    label: 'Add players',
    icon: 'account-plus-outline',
    onPress: () => navigation.navigate('AddTeamMembers', { teamId }),
  } as const;

  return (
    <ListScreen
      query={query}
      eyebrow={team?.squadName}
      title="Players"
      actions={
        hasMembers && (
          <IconButton
            icon="bullhorn-outline"
            label="Send a notice"
            onPress={() => navigation.navigate('SendNotice', { teamId })}
          />
        )
      }
      footer={hasMembers && <OnlineButton {...addAction} />}
      listHeader={hasMembers && <TeamSummary team={team} />}
      items={team?.members}
      getKey={(member) => member.id}
      renderItem={(member) => (
        <Row
          leading={<Avatar name={getFullName(member)} tone="water_polo" />}
          title={getFullName(member)}
          subtitle={<MemberDetails member={member} />}
          onPress={() => navigation.navigate('TeamMember', { teamId, childId: member.id })}
        />
      )}
      emptyState={{
        icon: 'account-group',
        title: 'No players yet',
        message: 'Add children from the classes that this team trains in.',
        action: addAction,
      }}
    />
  );
}
