import { getFeed, listSuggestions } from '@coulisses/contract/feed';
import {
  type FollowState,
  follow,
  getFollowState,
  listFollowers,
  listFollowing,
  unfollow,
} from '@coulisses/contract/follows';
import { useQueryClient } from '@tanstack/react-query';
import { call } from '@/platform/api/client';
import { keyOf, useRead } from '@/platform/api/hooks';
import { useMe } from '@/platform/session/use-me';
import { type Shown, useSwitch } from '@/ui/use-switch';

interface Following extends Shown {
  /** Undefined until it is loaded. */
  state: FollowState | undefined;
  toggle(): void;
}

/** Whether the viewer follows a person, an organisation or a project, and how many do. */
export function useFollow(id: string, { enabled = true } = {}): Following {
  const cache = useQueryClient();
  const request = { params: { id } };
  const ownRequest = { params: { id: useMe().id } };
  const { data: state } = useRead(getFollowState, { ...request, enabled });

  async function send(on: boolean): Promise<FollowState> {
    const reply = await call(on ? follow : unfollow, request);
    const changed = [
      keyOf(getFeed),
      keyOf(getFollowState, ownRequest),
      keyOf(listFollowers, request),
      keyOf(listFollowing, ownRequest),
    ];
    for (const queryKey of changed) void cache.invalidateQueries({ queryKey });
    // Not at once: the person just followed would vanish from under the finger.
    void cache.invalidateQueries({ queryKey: keyOf(listSuggestions), refetchType: 'none' });
    return reply;
  }

  const shown = useSwitch(
    { key: `follow/${id}`, send, store: (reply) => cache.setQueryData(keyOf(getFollowState, request), reply) },
    { on: state?.viewerFollows ?? false, count: state?.followerCount ?? 0 },
  );
  return { ...shown, state };
}
