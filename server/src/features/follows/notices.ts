import type { Phrase } from '@coulisses/contract/core/language';
import type { Source } from '@coulisses/contract/follows';
import { nameOf } from '@coulisses/contract/summaries';
import type { Notice } from '../notifications/notify.ts';

const bodies: Record<Source['kind'], Phrase> = {
  person: { en: '{name} now follows you.', fr: '{name} vous suit désormais.' },
  organisation: { en: '{name} now follows {followed}.', fr: '{name} suit désormais {followed}.' },
  project: { en: '{name} now follows “{followed}”.', fr: '{name} suit désormais « {followed} ».' },
};

export function newFollower(
  follower: { id: string; displayName: string },
  source: Source,
): Notice & { actorId: string } {
  return {
    type: 'follower',
    title: { en: 'New follower', fr: 'Nouvel abonnement' },
    body: bodies[source.kind],
    values: { name: follower.displayName, followed: source.kind === 'project' ? source.title : nameOf(source) },
    targetId: source.id,
    path: `/people/${follower.id}`,
    actorId: follower.id,
  };
}
