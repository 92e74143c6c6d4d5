import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { DetailRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatAgeRange } from '../../../domain/ageRange';
import { formatDateRange, formatTimeRange } from '../../../domain/dates';
import { formatShortMoney } from '../../../domain/money';
import type { ScreenProps } from '../../../navigation/types';
import { useAdminCampQuery, useCampMutations } from '../../../services/api/adminCamps';
import type { Schema } from '../../../services/api/types';
import { OfferingActions } from './OfferingActions';
import { OfferingSegments } from './OfferingSegments';
import { OfferingSummary } from './OfferingSummary';

function CampDetails({ camp }: { camp: Schema<'AdminCampDetail'> }) {
  const mutations = useCampMutations(camp.id);
  return (
    <>
      <RowGroup>
        <DetailRow label="Title" value={camp.title} />
        <DetailRow label="Program" value={camp.programName} />
        <DetailRow label="For" value={formatAgeRange(camp)} />
        <DetailRow label="Coach" value={camp.coachName ?? 'Not chosen yet'} />
        {camp.whatToBring.length > 0 && (
          <DetailRow label="To bring" value={camp.whatToBring.join('\n')} />
        )}
      </RowGroup>
      {camp.details ? <Text>{camp.details}</Text> : null}
      <OfferingActions recordName="camp" offering={camp} mutations={mutations} />
    </>
  );
}

export function AdminCampScreen({ navigation, route }: ScreenProps<'AdminCamp'>) {
  const { campId } = route.params;
  const query = useAdminCampQuery(campId);

  return (
    <QueryScreen
      query={query}
      eyebrow="Camps"
      title={query.data?.title ?? 'Camp'}
      actions={
        query.data?.actions.includes('edit') && (
          <IconButton
            icon="pencil-outline"
            label="Edit camp"
            onPress={() => navigation.navigate('CampEditor', { campId })}
          />
        )
      }
    >
      {(camp) => (
        <>
          <OfferingSummary
            offering={camp}
            activity="camp"
            title={formatDateRange(camp.startDate, camp.endDate)}
            subtitle={formatTimeRange(camp.startTime, camp.endTime)}
            price={{ label: 'Price', value: formatShortMoney(camp.priceCents) }}
          />
          <OfferingSegments
            offering={camp}
            tone="camp"
            otherSegments={[{ label: 'Details', content: <CampDetails camp={camp} /> }]}
          />
        </>
      )}
    </QueryScreen>
  );
}
