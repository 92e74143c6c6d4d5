import { useState } from 'react';
import { RowGroup } from '../../../components/Card';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Row } from '../../../components/Row';
import { getFirstName } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useStaffMemberQuery } from '../../../services/api/staff';
import type { Schema } from '../../../services/api/types';
import { PersonCard, ROLE_NAMES } from '../../common/account/PersonCard';
import { CallButton } from '../CallButton';
import { AssignmentList } from './AssignmentList';
import { ChangeRoleSheet } from './ChangeRoleSheet';
import { ChangeStatusSheet } from './ChangeStatusSheet';
import { InvitationActions } from './InvitationActions';

const STATUS_NOTES = { active: undefined, invited: 'Invited', deactivated: 'Deactivated' };

function AccessActions({ member }: { member: Schema<'StaffDetail'> }) {
  const [openSheet, setOpenSheet] = useState<'role' | 'deactivate' | 'reactivate' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const hasAssignments = member.assignments.length > 0;

  return (
    <>
      <RowGroup>
        <Row
          icon="account-key-outline"
          tone="brand"
          title="Change role"
          subtitle={ROLE_NAMES[member.role]}
          onPress={() => setOpenSheet('role')}
        />
        {member.status === 'active' && (
          <Row
            icon="account-off-outline"
            tone={hasAssignments ? 'neutral' : 'danger'}
            title="Deactivate"
            subtitle={
              hasAssignments
                ? 'First give everything below to another coach'
                : 'Stop them signing in'
            }
            onPress={hasAssignments ? undefined : () => setOpenSheet('deactivate')}
          />
        )}
        {member.status === 'deactivated' && (
          <Row
            icon="account-check-outline"
            tone="success"
            title="Reactivate"
            subtitle="Let them sign in again"
            onPress={() => setOpenSheet('reactivate')}
          />
        )}
      </RowGroup>
      {openSheet === 'role' && <ChangeRoleSheet member={member} onClose={closeSheet} />}
      {openSheet !== null && openSheet !== 'role' && (
        <ChangeStatusSheet member={member} action={openSheet} onClose={closeSheet} />
      )}
    </>
  );
}

export function StaffMemberScreen({ route }: ScreenProps<'StaffMember'>) {
  const query = useStaffMemberQuery(route.params.userId);

  return (
    <QueryScreen
      eyebrow="Staff"
      title={query.data ? getFirstName(query.data.fullName) : 'Staff member'}
      query={query}
      actions={
        query.data && <CallButton name={query.data.fullName} phoneNumber={query.data.mobile} />
      }
    >
      {(member) => (
        <>
          <PersonCard person={member} tone="neutral" note={STATUS_NOTES[member.status]} />
          {member.status === 'invited' && <InvitationActions member={member} />}
          <AccessActions member={member} />
          {member.status !== 'deactivated' && <AssignmentList assignments={member.assignments} />}
        </>
      )}
    </QueryScreen>
  );
}
