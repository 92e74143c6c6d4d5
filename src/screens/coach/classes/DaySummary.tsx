import { Pill } from '../../../components/Pill';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { countDaysBetween, formatDate, formatRelativeDay, formatTime } from '../../../domain/dates';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';

type Session = Schema<'ScheduledSession'>;

interface DaySummaryProps {
  date: string;
  today: string;
  /** In order of start time. */
  sessions: Session[];
}

export function DaySummary({ date, today, sessions }: DaySummaryProps) {
  const runningSessions = sessions.filter((session) => !session.isCancelled);
  const [firstSession] = runningSessions;
  if (!firstSession) return null;

  const { discipline, startTime } = firstSession;
  const hasOneDiscipline = runningSessions.every((session) => session.discipline === discipline);
  const icon = hasOneDiscipline ? activityIcons[discipline] : 'pool';
  const isNearToday = Math.abs(countDaysBetween(today, date)) <= 1;
  const sumCounts = (name: 'rosterCount' | 'reportedAbsenceCount') =>
    runningSessions.reduce((total, session) => total + session[name], 0);

  return (
    <SummaryCard tone={hasOneDiscipline ? discipline : 'neutral'} watermark={icon}>
      <SummaryHeader
        icon={icon}
        title={formatDate(date, 'long')}
        subtitle={`First class at ${formatTime(startTime)}`}
        trailing={isNearToday && <Pill tone="accent" label={formatRelativeDay(date, today)} />}
      />
      <StatisticPanel
        statistics={[
          {
            label: runningSessions.length === 1 ? 'Class' : 'Classes',
            value: runningSessions.length,
          },
          { label: 'Enrolled', value: sumCounts('rosterCount') },
          { label: 'Reported away', value: sumCounts('reportedAbsenceCount') },
        ]}
      />
    </SummaryCard>
  );
}
