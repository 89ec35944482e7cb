import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { itemsOf, type PagedResult, useRestart } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Column, Hairline } from './layout';
import { Empty, type EmptyProps, hasContent, Placeholder, ReloadFailure } from './states';
import { useColors } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';
import { words } from './words';

interface Props<Item> {
  pages: PagedResult<Item>;
  /** While it stays the same function, only the rows whose item changes are drawn again. */
  renderItem(item: Item): ReactElement;
  empty: EmptyProps;
  /** Scrolls with the list. */
  header?: ReactElement;
  footer?: ReactElement;
}

function Separator(): ReactNode {
  return <Hairline inset />;
}

/** Every endless list, with its skeleton, its empty, error and offline states, and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  pages,
  renderItem,
  empty,
  header,
  footer,
}: Props<Item>): ReactNode {
  const t = useTranslate();
  const { muted } = useColors();
  const [pulled, setPulled] = useState(false);
  const restart = useRestart(pages);
  const shown = hasContent(pages);
  const loaded = pages.data;
  const items = useMemo(() => (shown ? itemsOf(loaded) : []), [shown, loaded]);
  const renderRow = useCallback(({ item }: { item: Item }) => renderItem(item), [renderItem]);

  function refresh(): void {
    setPulled(true);
    void restart().finally(() => setPulled(false));
  }
  const pull = usePullToRefresh(refresh, pulled && !pages.isPaused);

  return (
    <Column fill {...pull.frame}>
      <ReloadFailure query={pages} />
      {pull.indicator}
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={header}
        ListEmptyComponent={shown ? <Empty {...empty} /> : <Placeholder query={pages} />}
        ListFooterComponent={
          pages.isFetchingNextPage ? (
            <ActivityIndicator aria-label={t(words.loading)} color={muted} style={{ margin: 20 }} />
          ) : (
            footer
          )
        }
        onEndReached={() =>
          pages.hasNextPage && !pages.isPlaceholderData && pages.fetchNextPage({ cancelRefetch: false })
        }
        onEndReachedThreshold={1}
        {...pull.list}
        // New items belong in view at the top, not above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: 24 }}
      />
    </Column>
  );
}
