import type { Phrase } from '@coulisses/contract/core/language';
import type { SearchKind } from '@coulisses/contract/search';
import { projectPhrases } from '@/features/projects/wording';
import { words } from '@/ui/words';

export const kindLabels: Record<SearchKind, Phrase> = {
  people: { en: 'People', fr: 'Personnes' },
  organisations: words.organisations,
  projects: projectPhrases.projects,
  opportunities: words.opportunities,
};
