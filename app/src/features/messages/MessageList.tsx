import type { Conversation } from '@coulisses/contract/messages';
import { useMutation } from '@tanstack/react-query';
import { memo, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { ActivityIndicator, FlatList } from 'react-native';
import { useIsOnline } from '@/platform/connectivity';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { margin, useColors } from '@/ui/theme';
import { words } from '@/ui/words';
import { Bubble } from './Bubble';
import { useChat } from './ChatProvider';
import { useUnsent } from './hooks';
import { type Line, linesOf } from './lines';
import { hasOlder, type Thread, withoutRemoved } from './thread';

const phrases = {
  first: { en: 'Write your first message to {name}.', fr: 'Écrivez votre premier message à {name}.' },
  older: { en: 'Show earlier messages', fr: 'Afficher les messages précédents' },
  olderOffline: {
    en: 'Earlier messages will load once you are back online.',
    fr: 'Les messages précédents s’afficheront au retour du réseau.',
  },
};

/** Each new message makes every line anew, and changes two. */
const SteadyBubble = memo(Bubble, (before, after) => JSON.stringify(before) === JSON.stringify(after));

export function MessageList({ conversation, stored }: { conversation: Conversation; stored: Thread }): ReactNode {
  const t = useTranslate();
  const chat = useChat();
  const online = useIsOnline();
  const { muted } = useColors();
  const { id: accountId } = useMe();
  const { id, other, open, removedSeqs } = conversation;
  const name = other?.displayName ?? t(words.deletedUser);
  const unsent = useUnsent(id);
  const lines = useMemo(
    () => linesOf(withoutRemoved(stored, removedSeqs), unsent, accountId).reverse(),
    [stored, removedSeqs, unsent, accountId],
  );
  const older = useMutation({ mutationFn: () => chat.loadOlder(id) });

  const list = useRef<FlatList<Line>>(null);
  const justTyped = unsent.at(-1)?.id;
  useEffect(() => {
    if (justTyped) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justTyped]);

  if (lines.length === 0) {
    return (
      <Column fill inset style={{ justifyContent: 'center' }}>
        <Text tone="muted" centred>
          {open && t(phrases.first, { name })}
        </Text>
      </Column>
    );
  }

  function earlier(): ReactNode {
    if (!online) {
      return (
        <Text kind="small" tone="muted" centred>
          {t(phrases.olderOffline)}
        </Text>
      );
    }
    if (older.isPending) return <ActivityIndicator aria-label={t(words.loading)} color={muted} />;
    return <Button kind="text" label={t(phrases.older)} onPress={() => older.mutate()} />;
  }

  // Inverted, it opens at the newest message and stays there when the keyboard or older pages arrive.
  return (
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={lines}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <SteadyBubble line={item} conversationId={id} otherName={name} />}
      ListFooterComponent={
        hasOlder(stored) ? <Column style={{ minHeight: 56, justifyContent: 'center' }}>{earlier()}</Column> : undefined
      }
      onEndReached={() => online && hasOlder(stored) && !older.isPending && !older.isError && older.mutate()}
      onEndReachedThreshold={1}
      initialNumToRender={20}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: margin, paddingVertical: 4 }}
    />
  );
}
