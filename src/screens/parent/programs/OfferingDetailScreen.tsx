import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import type { HeaderProps } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import type { ScreenQuery } from '../../../components/layout/screenQuery';
import type { Schema } from '../../../services/api/types';
import { EnrolmentAction } from '../enrolment/EnrolmentAction';
import { ChildPicker } from './ChildPicker';
import { selectChild } from './selectChild';

interface OfferingDetail {
  isCancelled: boolean;
  minAge: number | null;
  eligibilities: Schema<'ChildEligibility'>[];
}

interface OfferingDetailScreenProps<Offering> extends HeaderProps {
  query: ScreenQuery<Offering>;
  /** The route's params. Without `childId`, `selectChild` chooses the child. */
  params: ({ classId: string } | { campId: string }) & { childId?: string };
  onChildChange(childId: string): void;
  /** The date on which the children's ages count. */
  getStartDate(offering: Offering): string;
  renderSummary(offering: Offering): ReactNode;
  renderInformation(offering: Offering): ReactNode;
}

/** A class or camp, with a child picker and the selected child's enrolment action. */
export function OfferingDetailScreen<Offering extends OfferingDetail>({
  params,
  onChildChange,
  getStartDate,
  renderSummary,
  renderInformation,
  ...screen
}: OfferingDetailScreenProps<Offering>) {
  const kind = 'campId' in params ? 'camp' : 'class';

  function renderFooter({ eligibilities }: Offering) {
    const eligibility = selectChild(eligibilities, params.childId);
    if (!eligibility) return null;
    const target = { ...params, childId: eligibility.child.id };
    return <EnrolmentAction eligibility={eligibility} target={target} />;
  }

  return (
    <QueryScreen {...screen} renderFooter={renderFooter}>
      {(offering) => (
        <>
          {offering.isCancelled && <Banner tone="danger" title={`This ${kind} is cancelled`} />}
          {renderSummary(offering)}
          <ChildPicker
            eligibilities={offering.eligibilities}
            startDate={getStartDate(offering)}
            minAge={offering.minAge}
            childId={params.childId}
            onChange={onChildChange}
          />
          {renderInformation(offering)}
        </>
      )}
    </QueryScreen>
  );
}
