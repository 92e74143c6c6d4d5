import { View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { StatisticPanel, type Statistic } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatDate, formatDateRange, formatTime } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatCount, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { getActivity, getWeekdayStatistic } from './offeringSchedule';
import { SessionDates } from './SessionDates';

type Quote = Schema<'EnrolmentQuote'>;

function listStatistics({ offering, pastDates, chargedDates }: Quote): Statistic[] {
  if (offering.weekday === null) {
    return [
      { value: formatDate(offering.startDate), label: 'First day' },
      { value: formatTime(offering.startTime), label: 'Drop-off' },
      { value: formatTime(offering.endTime), label: 'Pick-up' },
    ];
  }
  const sessionCount = pastDates.length + chargedDates.length;
  return [
    getWeekdayStatistic(offering.weekday),
    { value: formatTime(offering.startTime), label: `${offering.durationMin} minutes` },
    { value: `${chargedDates.length} of ${sessionCount}`, label: 'Sessions left' },
  ];
}

export function QuoteSummary({ quote }: { quote: Quote }) {
  const { offering, pastDates, chargedDates, unitPriceCents, amountCents, gstCents } = quote;
  const activity = getActivity(offering);
  const isCamp = offering.kind === 'camp';
  const dateRange = formatDateRange(offering.startDate, offering.endDate);
  return (
    <>
      <SummaryCard tone={activity} watermark={activityIcons[activity]}>
        <SummaryHeader
          icon={activityIcons[activity]}
          title={offering.name}
          subtitle={joinDetails(!isCamp && offering.periodName, dateRange)}
        />
        <StatisticPanel statistics={listStatistics(quote)} />
      </SummaryCard>
      <Card>
        <Text variant="rowTitle">
          {amountCents > 0 ? "You're paying for these dates" : "You're booking these dates"}
        </Text>
        <SessionDates
          tone={activity}
          dates={[...pastDates, ...chargedDates]}
          includedDates={chargedDates}
        />
        <Divider />
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text color="ink">
              {isCamp
                ? `${chargedDates.length}-day camp`
                : `${formatCount(chargedDates.length, 'session')} × ${formatMoney(unitPriceCents)}`}
            </Text>
            <Text variant="caption">
              {gstCents > 0 ? `Includes ${formatMoney(gstCents)} GST` : 'GST-free'}
            </Text>
          </View>
          <Text variant="title">{amountCents > 0 ? formatMoney(amountCents) : 'Free'}</Text>
        </View>
      </Card>
    </>
  );
}
