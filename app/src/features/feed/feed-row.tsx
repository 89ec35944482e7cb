import type { getFeed } from '@coulisses/contract/feed';
import type { ReactElement } from 'react';
import { PostCard } from '@/features/posts/PostCard';
import type { ItemOf } from '@/platform/api/hooks';
import { FeedEvent } from './FeedEvent';

export function feedRow(item: ItemOf<typeof getFeed>): ReactElement {
  return item.kind === 'post' ? <PostCard inset post={item} /> : <FeedEvent event={item} />;
}
