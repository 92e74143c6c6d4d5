import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { DetailRow } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { formatAgeRange } from '../../../domain/ageRange';
import { countDaysBetween, formatDate, formatDateRange, formatTime } from '../../../domain/dates';
import { formatShortMoney } from '../../../domain/money';
import { formatCount } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useCatalogueCampQuery } from '../../../services/api/catalogue';
import type { Schema } from '../../../services/api/types';
import { EnrolmentAction } from '../enrolment/EnrolmentAction';
import { ChildPicker, selectChild } from './ChildPicker';
import { ItemList } from './ItemList';
import { OfferingSummary } from './OfferingSummary';

type CampProps = { camp: Schema<'CatalogueCampDetail'> };

function CampSummary({ camp }: CampProps) {
  const dayCount = countDaysBetween(camp.startDate, camp.endDate) + 1;
  return (
    <OfferingSummary
      activity="camp"
      title={formatAgeRange(camp)}
      subtitle={formatDateRange(camp.startDate, camp.endDate)}
      availability={camp.availability}
      statistics={[
        { value: formatCount(dayCount, 'day'), label: 'Length' },
        { value: formatTime(camp.startTime), label: `To ${formatTime(camp.endTime)}` },
        { value: formatShortMoney(camp.priceCents), label: 'In total' },
      ]}
    />
  );
}

function CampInformation({ camp }: CampProps) {
  return (
    <>
      <SectionHeader title={`About ${camp.title}`} />
      <RowGroup>
        {camp.details ? <Text className="py-3">{camp.details}</Text> : null}
        <DetailRow label="Starts" value={formatDate(camp.startDate, 'long')} />
        <DetailRow label="Ends" value={formatDate(camp.endDate, 'long')} />
        {camp.coachName ? <DetailRow label="Coach" value={camp.coachName} /> : null}
        <DetailRow label="Group" value={`Up to ${camp.availability.capacity}`} />
      </RowGroup>
      <ItemList title="What to bring" items={camp.whatToBring} icon="check-circle" tone="camp" />
    </>
  );
}

export function CampDetailScreen({ navigation, route }: ScreenProps<'CampDetail'>) {
  const { campId, childId } = route.params;
  const query = useCatalogueCampQuery(campId);
  return (
    <QueryScreen
      query={query}
      eyebrow={query.data?.programName}
      title={query.data?.title ?? 'Camp'}
      renderFooter={({ eligibilities }) => {
        const selected = selectChild(eligibilities, childId);
        return (
          selected && (
            <EnrolmentAction
              eligibility={selected}
              target={{ childId: selected.child.id, campId }}
            />
          )
        );
      }}
    >
      {(camp) => (
        <>
          {camp.isCancelled && <Banner tone="danger" title="This camp is cancelled" />}
          <CampSummary camp={camp} />
          <ChildPicker
            eligibilities={camp.eligibilities}
            startDate={camp.startDate}
            minAge={camp.minAge}
            childId={childId}
            onChange={(id) => navigation.setParams({ childId: id })}
          />
          <CampInformation camp={camp} />
        </>
      )}
    </QueryScreen>
  );
}
