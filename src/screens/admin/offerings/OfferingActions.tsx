import { useState } from 'react';
import { RowGroup } from '../../../components/Card';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { OnlineButton } from '../../../components/OnlineButton';
import { useToast } from '../../../components/Toast';
import { formatCount } from '../../../domain/text';
import type { useClassMutations } from '../../../services/api/adminClasses';
import { useIsOnline } from '../../../services/offline/connectivity';
import { ArchiveButton } from '../ArchiveButton';
import { IrreversibleBanner } from '../IrreversibleBanner';
import { ReasonSheet } from '../ReasonSheet';
import type { OfferingDetail } from './offerings';

interface OfferingActionsProps {
  recordName: 'class' | 'camp';
  offering: OfferingDetail;
  mutations: ReturnType<typeof useClassMutations>;
}

/** The actions that the server allows on a class or camp, other than editing. */
export function OfferingActions({ recordName, offering, mutations }: OfferingActionsProps) {
  const toast = useToast();
  const isOnline = useIsOnline();
  const [isCancelling, setIsCancelling] = useState(false);
  const { actions } = offering;
  const isClosed = actions.includes('reopen');
  const isArchived = actions.includes('restore');

  return (
    <>
      {(isClosed || actions.includes('close')) && (
        <RowGroup>
          <SwitchRow
            title="Taking enrolments"
            subtitle={
              isClosed
                ? 'Reopening offers any free spots to the waitlist.'
                : 'Closing keeps everyone who is enrolled.'
            }
            value={!isClosed}
            isDisabled={mutations.close.isPending || !isOnline}
            onChange={(isOpen) => mutations.close.mutate(!isOpen, { onError: toast.showError })}
          />
        </RowGroup>
      )}
      {(isArchived || actions.includes('archive')) && (
        <ArchiveButton
          recordName={recordName}
          isArchived={isArchived}
          effect="Families and coaches no longer see it."
          mutation={mutations.archive}
        />
      )}
      {actions.includes('cancel') && (
        <OnlineButton
          label={`Cancel ${recordName}`}
          icon="cancel"
          variant="danger"
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && (
        <ReasonSheet
          title={`Cancel this ${recordName}?`}
          reasonHint="The coach is told, and it's kept in the activity log."
          submitLabel={`Cancel the ${recordName}`}
          submitVariant="danger"
          successMessage="Cancelled"
          submit={mutations.cancel.mutateAsync}
          onClose={() => setIsCancelling(false)}
        >
          <IrreversibleBanner
            effect={`This ends ${formatCount(offering.heldCount, 'enrolment')} and clears the waitlist. Families are told, and refunded for what hasn't run.`}
          />
        </ReasonSheet>
      )}
    </>
  );
}
