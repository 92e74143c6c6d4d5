import { StatisticPanel, type Statistic } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { describeStatus, listExpectedSessions } from './enrolmentStatus';
import { getTimeStatistic, listCampStatistics } from './offering';
import { PendingAction } from './PendingAction';

type Enrolment = Schema<'EnrolmentDetail'>;

/** Null unless the enrolment is active and has something still to attend. */
function listStatistics(enrolment: Enrolment): Statistic[] | null {
  const { status, pendingReason, offering } = enrolment;
  if (status !== 'active' || pendingReason) return null;
  if (offering.kind === 'camp') return listCampStatistics(offering);
  const sessions = listExpectedSessions(enrolment);
  const [nextSession] = sessions;
  if (!nextSession) return null;
  return [
    { value: formatDate(nextSession.date), label: 'Next session' },
    getTimeStatistic(offering),
    { value: sessions.length, label: 'To go' },
  ];
}

export function EnrolmentStatusCard({ enrolment }: { enrolment: Enrolment }) {
  const { tone, icon, title, message } = describeStatus(enrolment);
  const { periodName, coachName } = enrolment.offering;
  const statistics = listStatistics(enrolment);
  return (
    <SummaryCard tone={tone} watermark={icon}>
      <SummaryHeader icon={icon} title={title} subtitle={joinDetails(periodName, coachName)} />
      {statistics ? (
        <StatisticPanel statistics={statistics} />
      ) : (
        <Text color="white">{message}</Text>
      )}
      <PendingAction enrolment={enrolment} />
    </SummaryCard>
  );
}
