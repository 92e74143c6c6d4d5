import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { listPageItems, ListScreen } from '../../../components/layout/ListScreen';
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
import { createCountStatistic } from '../createCountStatistic';
import { InviteStaffSheet } from './InviteStaffSheet';

const SECTIONS = {
  invited: { title: 'Invited', tone: 'warning' },
  active: { title: 'On staff', tone: 'brand' },
  deactivated: { title: 'Deactivated', tone: 'neutral' },
} as const;

function StaffSummary({ counts }: { counts: Schema<'StaffCounts'> }) {
  const { schoolName } = useProfile();
  return (
    <SummaryCard tone="neutral" watermark="whistle-outline">
      <SummaryHeader icon="whistle-outline" title="Your team" subtitle={schoolName} />
      <StatisticPanel
        statistics={[
          createCountStatistic(counts.coaches, 'Coach', 'Coaches'),
          createCountStatistic(counts.administrators, 'Admin'),
          { label: 'Invited', value: counts.invited },
        ]}
      />
    </SummaryCard>
  );
}

export function StaffScreen({ navigation }: ScreenProps<'Staff'>) {
  const query = useStaffQuery();
  const profile = useProfile();
  const [isInviting, setIsInviting] = useState(false);
  const counts = query.data?.pages[0]?.counts;

  return (
    <>
      <ListScreen
        eyebrow="Console"
        title="Staff"
        query={query}
        items={listPageItems(query.data)}
        listHeader={counts && <StaffSummary counts={counts} />}
        getKey={(member) => member.id}
        getSectionTitle={(member) => SECTIONS[member.status].title}
        renderItem={(member) => (
          <Row
            leading={<Avatar name={member.fullName} tone={SECTIONS[member.status].tone} />}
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
