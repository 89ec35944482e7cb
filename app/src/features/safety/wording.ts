import type { Phrase } from '@coulisses/contract/core/language';
import type { SubjectKind } from '@coulisses/contract/moderation';

export const reportLabels: Record<SubjectKind, Phrase> = {
  profile: { en: 'Report this profile', fr: 'Signaler ce profil' },
  organisation: { en: 'Report this organisation', fr: 'Signaler cette structure' },
  project: { en: 'Report this project', fr: 'Signaler ce projet' },
  post: { en: 'Report this post', fr: 'Signaler cette publication' },
  opportunity: { en: 'Report this opportunity', fr: 'Signaler cette offre' },
  event: { en: 'Report this event', fr: 'Signaler cet événement' },
  message: { en: 'Report a message', fr: 'Signaler un message' },
};

export const safetyPhrases = {
  blocked: { en: 'Blocked people', fr: 'Personnes bloquées' },
  reason: { en: 'Reason', fr: 'Motif' },
} satisfies Record<string, Phrase>;
