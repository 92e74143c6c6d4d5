import { Banner } from '../../../components/Banner';
import { Card, RowGroup } from '../../../components/Card';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { DetailRow } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { formatAgeRange } from '../../../domain/ageRange';
import { formatDateRange, formatTime } from '../../../domain/dates';
import { formatShortMoney } from '../../../domain/money';
import type { ScreenProps } from '../../../navigation/types';
import { useCatalogueClassQuery } from '../../../services/api/catalogue';
import type { Schema } from '../../../services/api/types';
import { EnrolmentAction } from '../enrolment/EnrolmentAction';
import { getWeekdayStatistic } from '../enrolment/offeringSchedule';
import { SessionDates } from '../enrolment/SessionDates';
import { ChildPicker, selectChild } from './ChildPicker';
import { ItemList } from './ItemList';
import { OfferingSummary } from './OfferingSummary';

type ClassProps = { classDetail: Schema<'CatalogueClassDetail'> };

function ClassSummary({ classDetail }: ClassProps) {
  const { term, weekday, startTime, durationMin, pricePerSessionCents } = classDetail;
  return (
    <OfferingSummary
      activity={classDetail.discipline}
      title={formatAgeRange(classDetail)}
      subtitle={term.name}
      availability={classDetail.availability}
      statistics={[
        getWeekdayStatistic(weekday),
        { value: formatTime(startTime), label: `${durationMin} minutes` },
        { value: formatShortMoney(pricePerSessionCents), label: 'A session' },
      ]}
    />
  );
}

function ClassInformation({ classDetail }: ClassProps) {
  const { term, discipline, coachName, levelName, description, sessions } = classDetail;
  return (
    <>
      <SectionHeader
        title="Sessions"
        note={`${classDetail.remainingSessionCount} of ${classDetail.sessionCount} left`}
      />
      <Card>
        <SessionDates
          tone={discipline}
          dates={sessions.map(({ date }) => date)}
          includedDates={sessions
            .filter(({ status }) => status === 'remaining')
            .map(({ date }) => date)}
        />
        <Text variant="caption">You only pay for the sessions that are left.</Text>
      </Card>
      <SectionHeader title={`About ${classDetail.name}`} />
      <RowGroup>
        {description ? <Text className="py-3">{description}</Text> : null}
        {coachName ? <DetailRow label="Coach" value={coachName} /> : null}
        {levelName ? <DetailRow label="Level" value={levelName} /> : null}
        <DetailRow label="Term" value={formatDateRange(term.startDate, term.endDate)} />
      </RowGroup>
      <ItemList
        title="What they'll work on"
        items={classDetail.skillNames}
        icon="star-four-points"
        tone={discipline}
      />
    </>
  );
}

export function ClassDetailScreen({ navigation, route }: ScreenProps<'ClassDetail'>) {
  const { classId, childId } = route.params;
  const query = useCatalogueClassQuery(classId);
  return (
    <QueryScreen
      query={query}
      eyebrow={query.data?.programName}
      title={query.data?.name ?? 'Class'}
      renderFooter={({ eligibilities }) => {
        const selected = selectChild(eligibilities, childId);
        return (
          selected && (
            <EnrolmentAction
              eligibility={selected}
              target={{ childId: selected.child.id, classId }}
            />
          )
        );
      }}
    >
      {(classDetail) => (
        <>
          {classDetail.isCancelled && <Banner tone="danger" title="This class is cancelled" />}
          <ClassSummary classDetail={classDetail} />
          <ChildPicker
            eligibilities={classDetail.eligibilities}
            startDate={classDetail.term.startDate}
            minAge={classDetail.minAge}
            childId={childId}
            onChange={(id) => navigation.setParams({ childId: id })}
          />
          <ClassInformation classDetail={classDetail} />
        </>
      )}
    </QueryScreen>
  );
}
