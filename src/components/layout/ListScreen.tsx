import type { InfiniteData } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { RowGroupItem } from '../Card';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { SectionHeader } from '../SectionHeader';
import { QueryPlaceholder } from './QueryPlaceholder';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './ScreenFrame';
import { getVisibleData, useRefreshControl, type ScreenQuery } from './screenQuery';
import { StaleDataBanner } from './StaleDataBanner';

/** In screen heights. Every mounted row renders again when a page loads; the default mounts 21. */
const WINDOW_SIZE = 5;

interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): Promise<unknown>;
}

interface ListScreenProps<Item> extends ScreenFrameProps {
  /** An infinite query also loads its next page near the end of the list. */
  query: ScreenQuery & Partial<Paging>;
  items: readonly Item[] | undefined;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** `rows` are joined into one card for each section; `cards` are separate. */
  layout?: 'rows' | 'cards';
  /** Consecutive items with the same title form a section. */
  getSectionTitle?(item: Item): string;
  /** Above the items in every state, such as filters or a summary card. */
  listHeader?: ReactNode;
  /** Below the items or the empty state. */
  listFooter?: ReactNode;
  emptyState: EmptyStateProps;
  offlineNote?: string;
}

/** The items of all loaded pages of an infinite query. */
export function listPageItems<Item>(data: InfiniteData<{ items: Item[] }> | undefined) {
  return data?.pages.flatMap((page) => page.items);
}

/** A virtualised list with the loading, empty, error and offline states of `query`. */
export function ListScreen<Item>({
  query,
  items = [],
  getKey,
  renderItem,
  layout = 'rows',
  getSectionTitle,
  listHeader,
  listFooter,
  emptyState,
  offlineNote,
  ...frame
}: ListScreenProps<Item>) {
  const refreshControl = useRefreshControl(query);
  const padding = useContentPadding(Boolean(frame.footer));
  const hasData = getVisibleData(query) !== undefined;

  function isSectionBoundary(item: Item, neighbour: Item | undefined): boolean {
    return neighbour === undefined || getSectionTitle?.(item) !== getSectionTitle?.(neighbour);
  }

  function renderEntry({ item, index }: { item: Item; index: number }) {
    const isFirst = isSectionBoundary(item, items[index - 1]);
    const isLast = isSectionBoundary(item, items[index + 1]);
    return (
      <View className={`gap-gap ${isLast || layout === 'cards' ? 'pb-gap' : ''}`}>
        {isFirst && getSectionTitle && <SectionHeader title={getSectionTitle(item)} />}
        {layout === 'cards' ? (
          renderItem(item)
        ) : (
          <RowGroupItem isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </RowGroupItem>
        )}
      </View>
    );
  }

  return (
    <ScreenFrame {...frame}>
      <FlatList
        data={hasData ? items : []}
        keyExtractor={getKey}
        renderItem={renderEntry}
        initialNumToRender={14}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={padding}
        onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage?.()}
        ListHeaderComponent={
          // The empty View adds a gap after the last element, and none when there is no element.
          <View className="gap-gap">
            {hasData && <StaleDataBanner query={query} offlineNote={offlineNote} />}
            {listHeader}
            <View />
          </View>
        }
        ListEmptyComponent={
          hasData ? (
            <EmptyState {...emptyState} />
          ) : (
            <QueryPlaceholder query={query} hasSummary={false} />
          )
        }
        ListFooterComponent={
          <>
            {query.isFetchingNextPage && (
              <ActivityIndicator aria-label="Loading more" color={colors.link} />
            )}
            {listFooter}
          </>
        }
      />
    </ScreenFrame>
  );
}
