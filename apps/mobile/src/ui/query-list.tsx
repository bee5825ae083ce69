import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commonStrings, useStrings } from '../i18n';
import { RowGroupItem, SectionHeader } from './card';
import { VStack } from './layout';
import { QueryContent, RefreshErrorNotice, type QueryState } from './query-content';
import { ScrollContent, useRefreshControl } from './scroll-content';
import { CardListSkeleton, Skeleton } from './skeleton';
import { SIZE, SPACING, useColors } from './theme';

interface QueryListProps<Data, Item> {
  query: QueryState<Data> & { fetchNextPage?: () => void; isFetchingNextPage?: boolean };
  getItems: (data: Data) => Item[];
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  /** `rows` share one card. `cards` are separate surfaces that `renderItem` draws. */
  layout?: 'rows' | 'cards';
  /** Scrolls with the list, and also shows above the empty state. */
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
}

/** A virtualized list with every state of its query. Its `Screen` has `isScrollable={false}`. */
export function QueryList<Data, Item extends { id: string }>(props: QueryListProps<Data, Item>): ReactElement {
  const { query, getItems, renderItem, getSectionTitle, layout = 'rows', header, empty, skeleton } = props;
  const t = useStrings(commonStrings);
  const colors = useColors();
  const refreshControl = useRefreshControl(query.refetch);
  const items = query.data === undefined ? [] : getItems(query.data);

  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        {header}
        <QueryContent query={query} skeleton={skeleton ?? (layout === 'cards' ? <CardListSkeleton /> : <Skeleton />)}>
          {() => empty}
        </QueryContent>
      </ScrollContent>
    );
  }

  function renderListItem({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionTitle = getSectionTitle?.(item);
    const isSectionBoundary = (neighbor: Item | undefined): boolean =>
      !neighbor || getSectionTitle?.(neighbor) !== sectionTitle;
    const isFirst = isSectionBoundary(items[index - 1]);
    const isLast = isSectionBoundary(items[index + 1]);
    return (
      <VStack style={(isLast || layout === 'cards') && styles.spaced}>
        {isFirst && sectionTitle ? <SectionHeader title={sectionTitle} /> : null}
        {layout === 'cards' ? (
          renderItem(item)
        ) : (
          <RowGroupItem isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </RowGroupItem>
        )}
      </VStack>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderListItem}
      onEndReached={query.fetchNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList scrolls past an item that is inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <VStack gap="md">
          <RefreshErrorNotice query={query} />
          {header}
          <View />
        </VStack>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator aria-label={t('loading')} color={colors.primary} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIZE.screenPadding, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  spaced: { paddingBottom: SPACING.md },
});
