import { RowGroup } from '../../../components/Card';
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
import { OfferingDetailScreen } from './OfferingDetailScreen';
import { OfferingSummary } from './OfferingSummary';
import { PackingList } from './PackingList';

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
      <PackingList items={camp.whatToBring} />
    </>
  );
}

export function CampDetailScreen({ navigation, route }: ScreenProps<'CampDetail'>) {
  const query = useCatalogueCampQuery(route.params.campId);
  return (
    <OfferingDetailScreen
      query={query}
      eyebrow={query.data?.programName}
      title={query.data?.title ?? 'Camp'}
      params={route.params}
      onChildChange={(childId) => navigation.setParams({ childId })}
      getStartDate={(camp) => camp.startDate}
      renderSummary={(camp) => <CampSummary camp={camp} />}
      renderInformation={(camp) => <CampInformation camp={camp} />}
    />
  );
}
