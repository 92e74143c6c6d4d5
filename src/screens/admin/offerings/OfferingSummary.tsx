import { Meter } from '../../../components/Meter';
import { Pill } from '../../../components/Pill';
import { StatisticPanel, type Statistic } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { activityIcons } from '../../../theme/tokens';
import { isRunning, STATUS_LABELS, type OfferingDetail } from './offerings';

interface OfferingSummaryProps {
  offering: OfferingDetail;
  activity: keyof typeof activityIcons;
  title: string;
  subtitle: string;
  price: Statistic;
}

export function OfferingSummary({
  offering,
  activity,
  title,
  subtitle,
  price,
}: OfferingSummaryProps) {
  const icon = activityIcons[activity];
  return (
    <SummaryCard tone={isRunning(offering) ? activity : 'neutral'} watermark={icon}>
      <SummaryHeader
        icon={icon}
        title={title}
        subtitle={subtitle}
        trailing={<Pill tone="accent" label={STATUS_LABELS[offering.status]} />}
      />
      <Meter value={offering.roster.length} max={offering.capacity} tone="accent" />
      <StatisticPanel
        statistics={[
          { label: 'Spots taken', value: `${offering.roster.length} of ${offering.capacity}` },
          { label: 'Waiting', value: offering.waitlistCount },
          price,
        ]}
      />
    </SummaryCard>
  );
}
