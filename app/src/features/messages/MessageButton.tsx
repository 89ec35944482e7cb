import type { BodyInput } from '@coulisses/contract/core/endpoint';
import { getConversation, startConversation } from '@coulisses/contract/messages';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { keyOf } from '@/platform/api/hooks';
import { useIsOnline } from '@/platform/connectivity';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { listedConversations } from './summaries';

const phrases = {
  label: { en: 'Message', fr: 'Écrire' },
  offline: {
    en: 'You are offline. Starting a conversation needs the network.',
    fr: 'Vous êtes hors ligne. Il faut du réseau pour ouvrir une conversation.',
  },
};

interface Props {
  /** One of `userId`, `orgId` and, for the opportunity's admins, `applicationId`. */
  to: BodyInput<typeof startConversation>;
  fill?: boolean;
}

export function MessageButton({ to, fill }: Props): ReactNode {
  const t = useTranslate();
  const cache = useQueryClient();
  const online = useIsOnline();
  const start = useAction(startConversation, (conversation) => {
    cache.setQueryData(keyOf(getConversation, { params: { id: conversation.id } }), conversation);
    router.push(`/messages/${conversation.id}`);
  });

  function open(): void {
    const known = listedConversations(cache).find(({ other }) => other && other.id === to.userId);
    if (known) router.push(`/messages/${known.id}`);
    else if (online) void start.run({ body: to });
    else toast(t(phrases.offline));
  }
  return <Button label={t(phrases.label)} fill={fill} busy={start.busy} onPress={open} />;
}
