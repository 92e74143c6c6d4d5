import type { ReactNode } from 'react';
import { QueryPlaceholder } from './QueryPlaceholder';
import { Screen } from './Screen';
import type { ScreenFrameProps } from './ScreenFrame';
import { getVisibleData, useRefreshControl, type ScreenQuery } from './screenQuery';
import { StaleDataBanner } from './StaleDataBanner';

interface QueryScreenProps<Data> extends Omit<ScreenFrameProps, 'footer'> {
  query: ScreenQuery<Data>;
  offlineNote?: string;
  renderFooter?(data: Data): ReactNode;
  children(data: Data): ReactNode;
}

/** A Screen with the loading, error and offline states of `query`, and pull to refresh. */
export function QueryScreen<Data>(props: QueryScreenProps<Data>) {
  const { query, offlineNote, renderFooter, children, ...header } = props;
  const refreshControl = useRefreshControl(query);
  const data = getVisibleData(query);

  return (
    <Screen
      {...header}
      refreshControl={refreshControl}
      footer={data === undefined ? undefined : renderFooter?.(data)}
    >
      {data === undefined ? (
        <QueryPlaceholder query={query} />
      ) : (
        <>
          <StaleDataBanner query={query} offlineNote={offlineNote} />
          {children(data)}
        </>
      )}
    </Screen>
  );
}
