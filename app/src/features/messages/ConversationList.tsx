import { getConversation, listConversations } from '@coulisses/contract/messages';
import { mdiMessageOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { itemsOf, usePages, useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Column, Hairline } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { words } from '@/ui/words';
import { ConversationRow, type RowChoice } from './ConversationRow';
import { usePolling, useUnlisted } from './hooks';

const phrases = {
  none: { en: 'No conversations yet', fr: 'Aucune conversation pour l’instant' },
  noOther: { en: 'No other conversations', fr: 'Aucune autre conversation' },
  how: {
    en: 'Write to someone from their profile, or to an organisation from its page.',
    fr: 'Écrivez à une personne depuis son profil, ou à une structure depuis sa page.',
  },
};

export function ConversationList(choice: RowChoice): ReactNode {
  const t = useTranslate();
  const pages = usePages(listConversations, usePolling());
  const listed = new Set(itemsOf(pages.data).map(({ id }) => id));
  const unlisted = useUnlisted(listed);
  return (
    <PagedList
      pages={pages}
      header={
        <Column>
          {unlisted.map((id) => (
            <UnlistedRow key={id} id={id} {...choice} />
          ))}
        </Column>
      }
      renderItem={(conversation) => <ConversationRow conversation={conversation} {...choice} />}
      empty={{
        icon: mdiMessageOutline,
        title: t(unlisted.length > 0 ? phrases.noOther : phrases.none),
        text: t(phrases.how),
        action: { label: t(words.findPeople), onPress: () => router.dismissTo('/search') },
      }}
    />
  );
}

/** The server lists no conversation before its first message, which may be the one waiting on this device. */
function UnlistedRow({ id, ...choice }: RowChoice & { id: string }): ReactNode {
  const conversation = useRead(getConversation, { params: { id } }).data;
  if (!conversation) return null;
  return (
    <>
      <ConversationRow conversation={conversation} {...choice} />
      <Hairline inset />
    </>
  );
}
