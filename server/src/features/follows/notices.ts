import type { Phrase } from '@coulisses/contract/core/language';
import type { Source } from '@coulisses/contract/follows';
import type { Notice } from '../notifications/notify.ts';

const bodies: Record<Source['kind'], Phrase> = {
  person: { en: '{name} now follows you.', fr: '{name} vous suit désormais.' },
  organisation: { en: '{name} now follows {followed}.', fr: '{name} suit désormais {followed}.' },
  project: { en: '{name} now follows “{followed}”.', fr: '{name} suit désormais « {followed} ».' },
};

function nameOf(source: Source): string {
  if (source.kind === 'person') return source.displayName;
  return source.kind === 'organisation' ? source.name : source.title;
}

export function newFollower(
  follower: { id: string; displayName: string },
  source: Source,
): Notice & { actorId: string } {
  return {
    type: 'follower',
    title: { en: 'New follower', fr: 'Nouvel abonnement' },
    body: bodies[source.kind],
    values: { name: follower.displayName, followed: nameOf(source) },
    targetId: source.id,
    path: `/people/${follower.id}`,
    actorId: follower.id,
  };
}
