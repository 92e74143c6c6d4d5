import type { ReactNode } from 'react';
import type { HeaderProps } from './Header';
import { QueryPlaceholder } from './QueryPlaceholder';
import { Screen } from './Screen';
import type { ScreenQuery } from './screenQuery';

interface QueryGateProps<Data> extends HeaderProps {
  query: ScreenQuery<Data>;
  /** Renders the whole screen, such as a FormScreen that starts from `data`. */
  children(data: Data): ReactNode;
}

/** Shows the header and the state of `query` until it has data. */
export function QueryGate<Data>({ query, children, ...header }: QueryGateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen {...header}>
      <QueryPlaceholder query={query} hasSummary={false} />
    </Screen>
  );
}
