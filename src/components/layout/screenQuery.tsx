import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { hasErrorCode } from '../../services/api/ApiError';
import { useIsOnline } from '../../services/offline/connectivity';
import { colors } from '../../theme/tokens';

export type ScreenQuery<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'dataUpdatedAt' | 'isFetching' | 'isStale'
> & { refetch(options?: { cancelRefetch: boolean }): Promise<unknown> };

/** Cached data is shown after a failed refetch, unless the server says that it is gone. */
export function getVisibleData<Data>({ data, error }: ScreenQuery<Data>): Data | undefined {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden') ? undefined : data;
}

/** Refetches stale data when the screen regains focus. */
export function useRefetchOnFocus(query: ScreenQuery): void {
  const queryRef = useRef(query);
  useEffect(() => {
    queryRef.current = query;
  });
  useFocusEffect(
    useCallback(() => {
      if (queryRef.current.isStale) void queryRef.current.refetch({ cancelRefetch: false });
    }, []),
  );
}

/** Refetches stale data when the screen regains focus, and returns its pull-to-refresh control. */
export function useRefreshControl(query: ScreenQuery) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useRefetchOnFocus(query);

  async function refresh() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={colors.link}
      colors={[colors.link]}
      onRefresh={() => void refresh()}
    />
  );
}
