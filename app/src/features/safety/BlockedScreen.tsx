import { type Blocked, listBlocked, unblock } from '@coulisses/contract/blocks';
import { mdiCancel, mdiChatOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/use-action';
import { SafetyMenu } from './SafetyMenu';
import { safetyPhrases } from './wording';

const phrases = {
  none: { en: 'You have blocked no one', fr: 'Vous n’avez bloqué personne' },
  how: {
    en: 'To block someone, open the “…” menu on their profile or in your conversation.',
    fr: 'Pour bloquer quelqu’un, ouvrez le menu « … » de son profil ou de votre conversation.',
  },
  history: { en: 'Read your conversation', fr: 'Relire votre conversation' },
  unblock: { en: 'Unblock', fr: 'Débloquer' },
  unblockNamed: { en: 'Unblock {name}', fr: 'Débloquer {name}' },
  question: { en: 'Unblock {name}?', fr: 'Débloquer {name} ?' },
  effects: {
    en: 'They will be able to find you and write to you again. They are not told.',
    fr: 'Cette personne pourra de nouveau vous trouver et vous écrire. Elle n’en sera pas informée.',
  },
};

export function BlockedScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t(safetyPhrases.blocked)}>
      <PagedList
        pages={usePages(listBlocked)}
        empty={{ icon: mdiCancel, title: t(phrases.none), text: t(phrases.how) }}
        renderItem={(person) => <BlockedRow person={person} />}
      />
    </Screen>
  );
}

function BlockedRow({ person }: { person: Blocked }): ReactNode {
  const t = useTranslate();
  const undo = useAction(unblock);
  const { id, displayName: name, conversationId } = person;
  const question = { title: t(phrases.question, { name }), text: t(phrases.effects), action: t(phrases.unblock) };
  const history = { icon: mdiChatOutline, label: t(phrases.history), href: `/messages/${conversationId}` };
  return (
    <ListRow
      inset
      title={name}
      start={<Avatar of={person} />}
      end={
        <Row gap={10} style={{ marginRight: -10 }}>
          <Button
            kind="text"
            label={t(phrases.unblock)}
            spokenLabel={t(phrases.unblockNamed, { name })}
            busy={undo.busy}
            onPress={() => undo.run({ params: { id } }, question)}
          />
          <SafetyMenu title={name} items={[conversationId !== null && history]} report={{ kind: 'profile', id }} />
        </Row>
      }
    />
  );
}
