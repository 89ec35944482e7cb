import type { Phrase } from '@coulisses/contract/core/language';
import type { PersonSummary } from '@coulisses/contract/summaries';
import type { Notice } from '../notifications/notify.ts';
import type { PostRow } from './tables.ts';

const bodies: Record<PostRow['authorType'], Phrase> = {
  user: { en: '{name} gave your post a Bravo.', fr: '{name} a dit Bravo à votre publication.' },
  org: {
    en: '{name} gave your organisation’s post a Bravo.',
    fr: '{name} a dit Bravo à la publication de votre structure.',
  },
};

export function bravoReceived(giver: PersonSummary, post: PostRow): Notice & { actorId: string } {
  return {
    type: 'bravo',
    title: { en: 'Bravo!', fr: 'Bravo !' },
    body: bodies[post.authorType],
    values: { name: giver.displayName },
    targetId: post.id,
    path: `/posts/${post.id}`,
    actorId: giver.id,
  };
}
