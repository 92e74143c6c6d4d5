import { Card, Divider } from '../../../components/Card';
import { ChargeTotal } from '../../../components/cards/ChargeTotal';
import { StatisticPanel, type Statistic } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatDateRange } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { getActivity, getTimeStatistic, getWeekdayStatistic, listCampStatistics } from './offering';
import { SessionDates } from './SessionDates';

type Quote = Schema<'EnrolmentQuote'>;

function listStatistics({ offering, pastDates, chargedDates }: Quote): Statistic[] {
  if (offering.weekday === null) return listCampStatistics(offering);
  const sessionCount = pastDates.length + chargedDates.length;
  return [
    getWeekdayStatistic(offering.weekday),
    getTimeStatistic(offering),
    { value: `${chargedDates.length} of ${sessionCount}`, label: 'Sessions' },
  ];
}

export function QuoteSummary({ quote }: { quote: Quote }) {
  const { offering, pastDates, chargedDates, amountCents } = quote;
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
        <ChargeTotal charge={{ ...quote, isCamp }} />
      </Card>
    </>
  );
}
