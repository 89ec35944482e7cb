import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { KeyboardAvoidingView } from '@/platform/native/keyboard';
import { useRouteId } from '@/platform/use-route-id';
import { useBottomInset } from '@/ui/bottom-inset';
import { Screen } from '@/ui/Screen';
import { useColors, useIsWide } from '@/ui/theme';
import { words } from '@/ui/words';
import { ConversationPane } from './ConversationPane';
import { MessagesScreen } from './MessagesScreen';

export function ConversationScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useRouteId();
  const wide = useIsWide();
  const bottom = useBottomInset();
  const { background } = useColors();
  return (
    // The keyboard covers the home bar, for which the composer already leaves room.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1, backgroundColor: background }}
    >
      {wide ? (
        <MessagesScreen openId={id} />
      ) : (
        <Screen title={t(words.messages)} header="none">
          <ConversationPane key={id} id={id} alone />
        </Screen>
      )}
    </KeyboardAvoidingView>
  );
}
