import { Card, RowGroup } from '../../../components/Card';
import { DetailRow } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { formatAgeRange } from '../../../domain/ageRange';
import { formatDateRange } from '../../../domain/dates';
import { formatShortMoney } from '../../../domain/money';
import type { ScreenProps } from '../../../navigation/types';
import { useCatalogueClassQuery } from '../../../services/api/catalogue';
import type { Schema } from '../../../services/api/types';
import { getTimeStatistic, getWeekdayStatistic } from '../enrolment/offering';
import { SessionDates } from '../enrolment/SessionDates';
import { ItemList } from './ItemList';
import { OfferingDetailScreen } from './OfferingDetailScreen';
import { OfferingSummary } from './OfferingSummary';

type ClassProps = { classDetail: Schema<'CatalogueClassDetail'> };

function ClassSummary({ classDetail }: ClassProps) {
  const { term, weekday, pricePerSessionCents } = classDetail;
  return (
    <OfferingSummary
      activity={classDetail.discipline}
      title={formatAgeRange(classDetail)}
      subtitle={term.name}
      availability={classDetail.availability}
      statistics={[
        getWeekdayStatistic(weekday),
        getTimeStatistic(classDetail),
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
  const query = useCatalogueClassQuery(route.params.classId);
  return (
    <OfferingDetailScreen
      query={query}
      eyebrow={query.data?.programName}
      title={query.data?.name ?? 'Class'}
      params={route.params}
      onChildChange={(childId) => navigation.setParams({ childId })}
      getStartDate={({ term }) => term.startDate}
      renderSummary={(classDetail) => <ClassSummary classDetail={classDetail} />}
      renderInformation={(classDetail) => <ClassInformation classDetail={classDetail} />}
    />
  );
}
