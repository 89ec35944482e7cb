import type { ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

export interface Pull {
  /** For the view around the list. */
  frame?: ViewProps;
  indicator?: ReactNode;
  list: Pick<ScrollViewProps, 'onScroll'> & { onRefresh?(): void; refreshing?: boolean };
}

export function usePullToRefresh(onRefresh: () => void, refreshing: boolean): Pull {
  return { list: { onRefresh, refreshing } };
}
