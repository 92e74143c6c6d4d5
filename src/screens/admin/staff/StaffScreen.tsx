import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { ListScreen } from '../../../components/layout/ListScreen';
import { OnlineButton } from '../../../components/OnlineButton';
import { Row } from '../../../components/Row';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useProfile } from '../../../services/api/profile';
import { useStaffQuery } from '../../../services/api/staff';
import type { Schema } from '../../../services/api/types';
import { ROLE_NAMES } from '../../common/account/PersonCard';
import { InviteStaffSheet } from './InviteStaffSheet';

type StaffMember = Schema<'StaffMember'>;

const SECTIONS = [
  { status: 'invited', title: 'Invited', tone: 'warning' },
  { status: 'active', title: 'On staff', tone: 'brand' },
  { status: 'deactivated', title: 'Deactivated', tone: 'neutral' },
] as const;

function listBySection(members: StaffMember[]) {
  return SECTIONS.flatMap((section) =>
    members
      .filter((member) => member.status === section.status)
      .map((member) => ({ ...member, section })),
  );
}

function StaffSummary({ members }: { members: StaffMember[] }) {
  const { schoolName } = useProfile();
  const countActive = (role: StaffMember['role']) =>
    members.filter((member) => member.status === 'active' && member.role === role).length;
  return (
    <SummaryCard tone="neutral" watermark="whistle-outline">
      <SummaryHeader icon="whistle-outline" title="Your team" subtitle={schoolName} />
      <StatisticPanel
        statistics={[
          { label: 'Coaches', value: countActive('coach') },
          { label: 'Administrators', value: countActive('admin') },
          { label: 'Invited', value: members.filter(({ status }) => status === 'invited').length },
        ]}
      />
    </SummaryCard>
  );
}

export function StaffScreen({ navigation }: ScreenProps<'Staff'>) {
  const query = useStaffQuery();
  const profile = useProfile();
  const [isInviting, setIsInviting] = useState(false);
  const members = query.data?.items;

  return (
    <>
      <ListScreen
        eyebrow="Console"
        title="Staff"
        query={query}
        items={members && listBySection(members)}
        listHeader={members && <StaffSummary members={members} />}
        getKey={(member) => member.id}
        getSectionTitle={(member) => member.section.title}
        renderItem={(member) => (
          <Row
            leading={<Avatar name={member.fullName} tone={member.section.tone} />}
            title={member.fullName}
            subtitle={joinDetails(ROLE_NAMES[member.role], member.id === profile.id && 'You')}
            onPress={() => navigation.navigate('StaffMember', { userId: member.id })}
          />
        )}
        emptyState={{
          icon: 'whistle-outline',
          title: 'No staff yet',
          message: 'Invite a coach to get started.',
        }}
        footer={
          <OnlineButton
            label="Invite staff"
            icon="account-plus-outline"
            onPress={() => setIsInviting(true)}
          />
        }
      />
      {isInviting && <InviteStaffSheet onClose={() => setIsInviting(false)} />}
    </>
  );
}
