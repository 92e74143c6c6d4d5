import { formatRecentTime } from '../../domain/dates';
import { useVenueClock } from '../../services/api/useVenueClock';
import { useIsOnline } from '../../services/offline/connectivity';
import { Banner } from '../Banner';
import { LinkButton } from '../LinkButton';
import type { ScreenQuery } from './screenQuery';

interface StaleDataBannerProps {
  query: ScreenQuery;
  /** A second line while offline, such as how many changes are waiting. */
  offlineNote?: string;
}

/** Says how old the data of `query` is while it cannot be refreshed. */
export function StaleDataBanner({ query, offlineNote }: StaleDataBannerProps) {
  const isOnline = useIsOnline();
  const clock = useVenueClock();
  if (isOnline && (!query.error || query.isFetching)) return null;

  const updatedAt = formatRecentTime(clock.toVenueInstant(query.dataUpdatedAt), clock.getNow());
  return (
    <Banner
      tone="warning"
      icon={isOnline ? 'cloud-alert' : 'cloud-off-outline'}
      title={`${isOnline ? "Couldn't refresh" : 'Offline'} – last updated ${updatedAt}`}
      message={isOnline ? undefined : offlineNote}
      action={
        isOnline && (
          <LinkButton label="Retry" color="warning" onPress={() => void query.refetch()} />
        )
      }
    />
  );
}
