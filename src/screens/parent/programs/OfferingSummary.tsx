import { Meter } from '../../../components/Meter';
import { Pill } from '../../../components/Pill';
import { StatisticPanel, type Statistic } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { describeAvailability } from './describeAvailability';

interface OfferingSummaryProps {
  activity: keyof typeof activityIcons;
  title: string;
  subtitle: string;
  availability: Schema<'CatalogueAvailability'>;
  statistics: Statistic[];
}

export function OfferingSummary(props: OfferingSummaryProps) {
  const { activity, title, subtitle, availability, statistics } = props;
  const { status, capacity, remainingCapacity } = availability;
  const { label } = describeAvailability(availability);
  return (
    <SummaryCard tone={activity} watermark={activityIcons[activity]}>
      <SummaryHeader
        icon={activityIcons[activity]}
        title={title}
        subtitle={subtitle}
        trailing={<Pill label={label} tone={status === 'open' ? 'accent' : 'panel'} />}
      />
      <Meter value={capacity - remainingCapacity} max={capacity} tone="accent" />
      <StatisticPanel statistics={statistics} />
    </SummaryCard>
  );
}
