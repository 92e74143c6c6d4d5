import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { formatDate } from '../../../domain/dates';
import { formatMoney, formatShortMoney } from '../../../domain/money';
import type { Schema } from '../../../services/api/types';

function getHeadline({ processingCents, nextDebit, mandate }: Schema<'BillingSummary'>) {
  if (nextDebit && !mandate.isUsable) {
    return {
      tone: 'warning',
      icon: 'bank-off-outline',
      title: `${formatMoney(nextDebit.amountCents)} is due on ${formatDate(nextDebit.dueDate)}`,
      subtitle: 'Set up a direct debit before then',
    } as const;
  }
  if (processingCents > 0) {
    return {
      tone: 'warning',
      icon: 'timer-sand',
      title: `${formatMoney(processingCents)} is processing`,
      subtitle: 'Settles in 2–4 business days',
    } as const;
  }
  if (nextDebit) {
    return {
      tone: 'brand',
      icon: 'calendar-clock',
      title: `Next debit ${formatMoney(nextDebit.amountCents)}`,
      subtitle: `On ${formatDate(nextDebit.dueDate, 'long')}`,
    } as const;
  }
  return {
    tone: 'success',
    icon: 'check-circle-outline',
    title: "You're all paid up",
    subtitle: 'No debits are coming up',
  } as const;
}

export function BalanceCard({ summary }: { summary: Schema<'BillingSummary'> }) {
  const { tone, ...headline } = getHeadline(summary);
  return (
    <SummaryCard tone={tone} watermark="bank">
      <SummaryHeader {...headline} />
      <StatisticPanel
        statistics={[
          { label: 'Scheduled', value: formatShortMoney(summary.scheduledCents) },
          { label: 'Processing', value: formatShortMoney(summary.processingCents) },
          { label: 'Paid this year', value: formatShortMoney(summary.paidThisYearCents) },
        ]}
      />
    </SummaryCard>
  );
}
