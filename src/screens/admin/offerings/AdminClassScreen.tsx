import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { DetailRow } from '../../../components/Row';
import { formatAgeRange } from '../../../domain/ageRange';
import { formatWeekday } from '../../../domain/dates';
import { formatShortMoney } from '../../../domain/money';
import type { ScreenProps } from '../../../navigation/types';
import { useAdminClassQuery, useClassMutations } from '../../../services/api/adminClasses';
import type { Schema } from '../../../services/api/types';
import { OfferingActions } from './OfferingActions';
import { formatClassTime, isRunning } from './offerings';
import { OfferingSegments } from './OfferingSegments';
import { OfferingSummary } from './OfferingSummary';
import { SessionList } from './SessionList';

function ClassDetails({ classDetail }: { classDetail: Schema<'AdminClassDetail'> }) {
  const navigation = useNavigation();
  const mutations = useClassMutations(classDetail.id);
  return (
    <>
      <RowGroup>
        <DetailRow label="Name" value={classDetail.name} />
        <DetailRow label="Program" value={classDetail.programName} />
        <DetailRow label="Level" value={classDetail.levelName ?? 'Any level'} />
        <DetailRow label="For" value={formatAgeRange(classDetail)} />
        <DetailRow label="Coach" value={classDetail.coachName} />
      </RowGroup>
      {isRunning(classDetail) && (
        <Button
          label="Send a notice"
          icon="bullhorn-outline"
          variant="secondary"
          onPress={() => navigation.navigate('SendNotice', { classId: classDetail.id })}
        />
      )}
      <OfferingActions recordName="class" offering={classDetail} mutations={mutations} />
    </>
  );
}

export function AdminClassScreen({ navigation, route }: ScreenProps<'AdminClass'>) {
  const { classId } = route.params;
  const query = useAdminClassQuery(classId);

  return (
    <QueryScreen
      query={query}
      eyebrow={query.data?.termName}
      title={query.data?.name ?? 'Class'}
      actions={
        query.data?.actions.includes('edit') && (
          <IconButton
            icon="pencil-outline"
            label="Edit class"
            onPress={() => navigation.navigate('ClassEditor', { classId })}
          />
        )
      }
    >
      {(classDetail) => (
        <>
          <OfferingSummary
            offering={classDetail}
            activity={classDetail.discipline}
            title={`${formatWeekday(classDetail.weekday)}s`}
            subtitle={formatClassTime(classDetail)}
            price={{
              label: 'A session',
              value: formatShortMoney(classDetail.pricePerSessionCents),
            }}
          />
          <OfferingSegments
            offering={classDetail}
            tone={classDetail.discipline}
            otherSegments={[
              { label: 'Dates', content: <SessionList classDetail={classDetail} /> },
              { label: 'Details', content: <ClassDetails classDetail={classDetail} /> },
            ]}
          />
        </>
      )}
    </QueryScreen>
  );
}
