import { listForYou, listSavedOpportunities, nearbyKm } from '@coulisses/contract/saved';
import { mdiBellOutline, mdiBookmarkOutline, mdiBriefcaseSearchOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { OpportunityRow } from '@/features/opportunities/OpportunityRow';
import { foundOpportunity } from '@/features/search/Results';
import { usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { ActionRow } from '@/ui/ListRow';
import { Column, Hairline } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Text } from '@/ui/Text';
import { savedPhrases } from './wording';

const phrases = {
  order: {
    en: 'In your trades. Those within {km} km of {city} come first.',
    fr: 'Dans vos métiers. D’abord à moins de {km} km de {city}.',
  },
  noneForYou: { en: 'Nothing open in your trades for now', fr: 'Aucune offre dans vos métiers pour le moment' },
  widen: {
    en: 'Add the other trades that you practise to see more.',
    fr: 'Ajoutez vos autres métiers pour en voir davantage.',
  },
  trades: { en: 'Edit my trades', fr: 'Modifier mes métiers' },
  noneSaved: { en: 'No saved opportunities', fr: 'Aucune offre en favori' },
  howToSave: {
    en: 'Open an opportunity and tap the bookmark to keep it here.',
    fr: 'Ouvrez une offre et touchez le signet pour la retrouver ici.',
  },
};

export function ForYou(): ReactNode {
  const t = useTranslate();
  const { city } = useMe().profile;
  return (
    <PagedList
      pages={usePages(listForYou)}
      header={
        <Column inset style={{ paddingTop: 12 }}>
          <Text kind="small" tone="muted">
            {t(phrases.order, { km: nearbyKm, city: city.name })}
          </Text>
        </Column>
      }
      renderItem={foundOpportunity}
      empty={{
        icon: mdiBriefcaseSearchOutline,
        title: t(phrases.noneForYou),
        text: t(phrases.widen),
        action: { label: t(phrases.trades), href: '/profile/trades' },
      }}
    />
  );
}

export function SavedOpportunities(): ReactNode {
  const t = useTranslate();
  return (
    <PagedList
      pages={usePages(listSavedOpportunities)}
      header={
        <>
          <ActionRow inset icon={mdiBellOutline} label={t(savedPhrases.searches)} href="/searches" />
          <Hairline inset />
        </>
      }
      renderItem={(opportunity) => <OpportunityRow inset opportunity={opportunity} />}
      empty={{ icon: mdiBookmarkOutline, title: t(phrases.noneSaved), text: t(phrases.howToSave) }}
    />
  );
}
