import type { Page } from '@coulisses/contract/core/endpoint';
import { getFeed } from '@coulisses/contract/feed';
import {
  type BravoState,
  getPost,
  giveBravo,
  listBravos,
  listPosts,
  type Post,
  withdrawBravo,
} from '@coulisses/contract/posts';
import { type InfiniteData, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { call } from '@/platform/api/client';
import { keyOf } from '@/platform/api/hooks';
import { type Shown, useSwitch } from '@/ui/use-switch';

type Item = { id: string };
type Cached = Item | InfiniteData<Page<Item>>;

/** Changes every cached copy of a post, so that each screen shows the same count. */
function storeBravo(cache: QueryClient, id: string, state: BravoState): void {
  const change = (item: Item): Item => (item.id === id ? { ...item, ...state } : item);
  const holds = (page: Page<Item>): boolean => page.items.some((item) => item.id === id);
  const keys = [keyOf(getFeed), keyOf(listPosts), keyOf(getPost, { params: { id } })];
  for (const query of keys.flatMap((queryKey) => cache.getQueryCache().findAll({ queryKey }))) {
    const data = query.state.data as Cached | undefined;
    // Not `setQueryData`, which would pass a stale list for fresh.
    if (data && 'id' in data) query.setState({ data: change(data) });
    else if (data?.pages.some(holds)) {
      query.setState({
        data: { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(change) })) },
      });
    }
  }
}

export function useBravo({ id, viewerGaveBravo, bravoCount }: Post): Shown & { toggle(): void } {
  const cache = useQueryClient();
  async function send(on: boolean): Promise<BravoState> {
    const reply = await call(on ? giveBravo : withdrawBravo, { params: { id } });
    void cache.invalidateQueries({ queryKey: keyOf(listBravos, { params: { id } }) });
    return reply;
  }
  return useSwitch(
    { key: `bravo/${id}`, send, store: (reply) => storeBravo(cache, id, reply) },
    { on: viewerGaveBravo, count: bravoCount },
  );
}
