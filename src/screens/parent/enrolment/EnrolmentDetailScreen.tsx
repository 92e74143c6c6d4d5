import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { QueryPlaceholder } from '../../../components/layout/QueryPlaceholder';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useOpenTab } from '../../../navigation/tabs';
import type { ScreenProps } from '../../../navigation/types';
import { useCatalogueCampQuery } from '../../../services/api/catalogue';
import { useEnrolmentQuery } from '../../../services/api/enrolments';
import type { Schema } from '../../../services/api/types';
import { DeferredRefundBanner } from '../payments/DeferredRefundBanner';
import { PackingList } from '../programs/PackingList';
import { CancelEnrolmentButton } from './CancelEnrolmentButton';
import { EnrolmentRows } from './EnrolmentRows';
import { canAttend, hasEnded } from './enrolmentStatus';
import { EnrolmentStatusCard } from './EnrolmentStatusCard';
import { getActivity } from './offering';
import { SessionRow } from './SessionRow';

type EnrolmentProps = { enrolment: Schema<'EnrolmentDetail'> };

/** What follows a cancelled or completed enrolment. */
function NextSteps({ enrolment: { child, offering, invoice } }: EnrolmentProps) {
  const openTab = useOpenTab();
  return (
    <>
      {invoice?.status === 'processing' && <DeferredRefundBanner invoiceId={invoice.id} />}
      <Button
        label={`Find another ${offering.kind}`}
        icon="magnify"
        variant="secondary"
        onPress={() =>
          openTab('Programs', { childId: child.id, discipline: getActivity(offering) })
        }
      />
    </>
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

function CampPackingList({ campId }: { campId: string }) {
  const campQuery = useCatalogueCampQuery(campId);
  if (!campQuery.data) return <QueryPlaceholder query={campQuery} hasSummary={false} />;
  return <PackingList items={campQuery.data.whatToBring} />;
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
          <EnrolmentStatusCard enrolment={enrolment} />
          <EnrolmentRows enrolment={enrolment} />
          {enrolment.offering.kind === 'camp' && canAttend(enrolment) && (
            <CampPackingList campId={enrolment.offering.id} />
          )}
          <ComingSessions enrolment={enrolment} />
          {hasEnded(enrolment) && <NextSteps enrolment={enrolment} />}
          {enrolment.canCancel && enrolment.pendingReason !== 'waitlist_offer' && (
            <CancelEnrolmentButton enrolment={enrolment} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
