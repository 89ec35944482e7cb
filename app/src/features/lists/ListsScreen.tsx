import { listTalentLists } from '@coulisses/contract/talent-lists';
import { mdiFormatListBulleted, mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { usePages } from '@/platform/api/hooks';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations } from '@/platform/session/use-me';
import { IconButton } from '@/ui/Button';
import { ActionRow } from '@/ui/ListRow';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { listPhrases } from './wording';

const phrases = {
  none: { en: 'Keep the people you would call again', fr: 'Gardez les personnes que vous rappelleriez' },
  organisation: { en: 'Create an organisation', fr: 'Créer une structure' },
};

export function ListsScreen(): ReactNode {
  const t = useTranslate();
  const isAdmin = useManagedOrganisations().length > 0;
  const create = { label: t(listPhrases.create), href: '/lists/new' };
  return (
    <Screen title={t(listPhrases.lists)} actions={isAdmin && <IconButton icon={mdiPlus} {...create} />}>
      <PagedList
        pages={usePages(listTalentLists)}
        renderItem={({ id, name, organisation, size }) => (
          <ActionRow
            inset
            icon={mdiFormatListBulleted}
            label={name}
            detail={dotted(t(listPhrases.size, { count: size }), organisation.name)}
            href={`/lists/${id}`}
          />
        )}
        empty={{
          icon: mdiFormatListBulleted,
          title: t(phrases.none),
          text: t(listPhrases.privacy),
          action: isAdmin ? create : { label: t(phrases.organisation), href: '/organisations/new' },
        }}
      />
    </Screen>
  );
}
