import { hasErrorCode } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useIsOnline } from '../../services/offline/connectivity';
import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';
import type { ScreenQuery } from './screenQuery';

interface QueryPlaceholderProps {
  query: ScreenQuery;
  hasSummary?: boolean;
}

/** The offline, error or loading state of a query that has no data to show. */
export function QueryPlaceholder({ query, hasSummary }: QueryPlaceholderProps) {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="You're offline"
        message="This isn't saved on your phone. It will load by itself when you reconnect."
      />
    );
  }
  if (!query.error) return <Skeleton hasSummary={hasSummary} />;
  return (
    <EmptyState
      icon="lifebuoy"
      title={hasErrorCode(query.error, 'not_found') ? 'Nothing here' : "That didn't load"}
      message={getErrorMessage(query.error)}
      action={{
        label: 'Retry',
        icon: 'refresh',
        isLoading: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}
