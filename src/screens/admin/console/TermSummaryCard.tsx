import { useNavigation } from '@react-navigation/native';
import { Pill } from '../../../components/Pill';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { formatDate } from '../../../domain/dates';
import { formatShortMoney } from '../../../domain/money';
import type { Schema } from '../../../services/api/types';

type ConsoleTerm = NonNullable<Schema<'ConsoleSummary'>['term']>;

function describeProgress({ weekNumber, weekCount, hasEnded, startDate, endDate }: ConsoleTerm) {
  if (weekNumber !== null) return `Week ${weekNumber} of ${weekCount}`;
  return hasEnded
    ? `Ended ${formatDate(endDate, 'medium')}`
    : `Starts ${formatDate(startDate, 'medium')}`;
}

export function TermSummaryCard({ term }: { term: ConsoleTerm }) {
  const navigation = useNavigation();
  const wholeDollarCents = term.collectedCents - (term.collectedCents % 100);
  return (
    <SummaryCard
      tone="neutral"
      watermark="chart-line"
      onPress={() => navigation.navigate('AdminTerm', { termId: term.id })}
    >
      <SummaryHeader
        icon="calendar-range"
        title={term.name}
        subtitle={describeProgress(term)}
        trailing={
          term.percentFull !== null && <Pill tone="accent" label={`${term.percentFull}% full`} />
        }
      />
      <StatisticPanel
        statistics={[
          { label: 'Enrolled', value: term.enrolledCount },
          { label: 'Waiting', value: term.waitingCount },
          { label: 'Collected', value: formatShortMoney(wholeDollarCents) },
        ]}
      />
    </SummaryCard>
  );
}
