import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ScrollStateContext } from '../../context/ScrollStateContext';
import { useAction } from '../../hooks/useAction';
import { FLOATING_BUTTON_CLEARANCE, GAP, SCREEN_MARGIN } from '../../theme/metrics';
import { Button } from '../buttons/Button';
import { RowGroupItem } from '../layout/Card';
import { Column } from '../layout/Flex';
import { KeyboardSpacer } from '../layout/KeyboardSpacer';
import { ListCell } from './ListCell';
import { isEmptinessConfirmed, QueryFallback, type QueryProgress } from './QueryFallback';

export type PagedQuery = QueryProgress & {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
};

type PagedListProps<Item> = Pick<
  FlashListProps<Item>,
  'viewabilityConfig' | 'onViewableItemsChanged'
> & {
  query: PagedQuery;
  items: Item[];
  getKey(item: Item, index: number): string;
  renderItem(item: Item, index: number): ReactElement;
  /** `rows` joins the items into one card. `cards` and `plain` leave their styling to `renderItem`. */
  layout: 'rows' | 'cards' | 'plain';
  empty: ReactElement | null;
  header?: ReactNode;
  /** Shown below the last page. */
  footer?: ReactElement;
  /** Keeps the visible items in position when others are inserted above them. */
  keepsScrollPosition?: boolean;
  listRef?: Ref<FlashListRef<Item>>;
};

const Separator = () => <View style={styles.separator} />;

function NextPageIndicator({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  if (query.isFetching) {
    return <ActivityIndicator aria-label={t('states.loading')} style={styles.indicator} />;
  }
  return <Button variant="text" label={t('common.loadMore')} onPress={query.fetchNextPage} />;
}

/** A virtualized list with its loading, empty and error states, refresh and loading on scroll. */
export function PagedList<Item>({
  query,
  items,
  getKey,
  renderItem,
  layout,
  empty,
  header,
  footer,
  keepsScrollPosition,
  listRef,
  viewabilityConfig,
  onViewableItemsChanged,
}: PagedListProps<Item>) {
  const { onScroll } = useContext(ScrollStateContext);
  const refresh = useAction(async () => query.refetch());
  const fallback = <QueryFallback query={query} skeleton={layout === 'cards' ? 'cards' : 'rows'} />;

  function loadNextPage() {
    // FlashList reports the end after each render, so a failed page is retried only by its button.
    if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
  }

  function renderListItem({ item, index }: { item: Item; index: number }) {
    // The key stops a recycled cell from handing its open menu to another item.
    const content = <Fragment key={getKey(item, index)}>{renderItem(item, index)}</Fragment>;
    if (layout !== 'rows') return content;
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
        {content}
      </RowGroupItem>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        renderItem={renderListItem}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={layout === 'cards' ? Separator : null}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListEmptyComponent={isEmptinessConfirmed(query) ? empty : fallback}
        ListFooterComponent={query.hasNextPage ? <NextPageIndicator query={query} /> : footer}
        contentContainerStyle={styles.content}
        onScroll={onScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={layout === 'rows' ? 'on-drag' : 'none'}
        maintainVisibleContentPosition={{ disabled: !keepsScrollPosition }}
        refreshing={refresh.isBusy}
        onRefresh={refresh.run}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        viewabilityConfig={viewabilityConfig}
        onViewableItemsChanged={onViewableItemsChanged}
      />
      <KeyboardSpacer />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  header: { paddingBottom: GAP },
  separator: { height: GAP },
  indicator: { padding: GAP },
});
