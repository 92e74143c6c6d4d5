import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { DetailRow } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { formatAgeRange } from '../../../domain/ageRange';
import { formatWeekday } from '../../../domain/dates';
import { formatShortMoney } from '../../../domain/money';
import type { ScreenProps } from '../../../navigation/types';
import { useAdminClassQuery, useClassMutations } from '../../../services/api/adminClasses';
import type { Schema } from '../../../services/api/types';
import { RosterList, Waitlist } from './EnrolmentLists';
import { OfferingActions } from './OfferingActions';
import { formatClassTime, isRunning } from './offerings';
import { OfferingSummary } from './OfferingSummary';
import { SessionList } from './SessionList';

const SEGMENTS = [
  { value: 'roster', label: 'Roster' },
  { value: 'waitlist', label: 'Waitlist' },
  { value: 'sessions', label: 'Dates' },
  { value: 'details', label: 'Details' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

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
      <OfferingActions noun="class" offering={classDetail} mutations={mutations} />
    </>
  );
}

export function AdminClassScreen({ navigation, route }: ScreenProps<'AdminClass'>) {
  const { classId } = route.params;
  const query = useAdminClassQuery(classId);
  const [segment, setSegment] = useState<Segment>('roster');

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
          <SegmentedControl<Segment> options={SEGMENTS} value={segment} onChange={setSegment} />
          {segment === 'roster' && (
            <RosterList enrolments={classDetail.roster} tone={classDetail.discipline} />
          )}
          {segment === 'waitlist' && (
            <Waitlist enrolments={classDetail.waitlist} tone={classDetail.discipline} />
          )}
          {segment === 'sessions' && <SessionList classDetail={classDetail} />}
          {segment === 'details' && <ClassDetails classDetail={classDetail} />}
        </>
      )}
    </QueryScreen>
  );
}
