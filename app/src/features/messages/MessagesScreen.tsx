import { mdiMessageOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/states';
import { words } from '@/ui/words';

const none = { en: 'No conversations yet', fr: 'Aucune conversation pour l’instant' };

export function MessagesScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t(words.messages)} header="tab">
      <Empty icon={mdiMessageOutline} title={t(none)} />
    </Screen>
  );
}
