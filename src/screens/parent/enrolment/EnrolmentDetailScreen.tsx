import { RowGroup } from '../../../components/Card';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { SectionHeader } from '../../../components/SectionHeader';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useEnrolmentQuery } from '../../../services/api/enrolments';
import type { Schema } from '../../../services/api/types';
import { CancelEnrolmentButton } from './CancelEnrolmentButton';
import { EnrolmentRows } from './EnrolmentRows';
import { describeStatus } from './enrolmentStatus';
import { PendingAction } from './PendingAction';
import { SessionRow } from './SessionRow';

type EnrolmentProps = { enrolment: Schema<'EnrolmentDetail'> };

function StatusCard({ enrolment }: EnrolmentProps) {
  const { tone, icon, title, message } = describeStatus(enrolment);
  const { periodName, coachName } = enrolment.offering;
  return (
    <SummaryCard tone={tone} watermark={icon}>
      <SummaryHeader icon={icon} title={title} subtitle={joinDetails(periodName, coachName)} />
      <Text color="white">{message}</Text>
      <PendingAction enrolment={enrolment} />
    </SummaryCard>
  );
}

function ComingSessions({ enrolment }: EnrolmentProps) {
  const sessions = enrolment.sessions.filter(({ hasStarted }) => !hasStarted);
  if (!enrolment.canCancel || sessions.length === 0) return null;
  return (
    <>
      <SectionHeader title="Coming up" />
      <Text variant="caption" className="-mt-2">
        Missing one? Tell the coach. The fee stays the same.
      </Text>
      <RowGroup>
        {sessions.map((session) => (
          <SessionRow key={session.id} enrolment={enrolment} session={session} />
        ))}
      </RowGroup>
    </>
  );
}

export function EnrolmentDetailScreen({ route }: ScreenProps<'EnrolmentDetail'>) {
  const query = useEnrolmentQuery(route.params.enrolmentId);
  return (
    <QueryScreen
      query={query}
      eyebrow={query.data?.child.firstName}
      title={query.data?.offering.name ?? 'Enrolment'}
      offlineNote="Reconnect to make changes."
    >
      {(enrolment) => (
        <>
          <StatusCard enrolment={enrolment} />
          <EnrolmentRows enrolment={enrolment} />
          <ComingSessions enrolment={enrolment} />
          {enrolment.canCancel && enrolment.pendingReason !== 'waitlist_offer' && (
            <CancelEnrolmentButton enrolment={enrolment} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
