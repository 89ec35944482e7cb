import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Screen } from '@/ui/Screen';
import { useColors, useIsWide } from '@/ui/theme';
import { words } from '@/ui/words';
import { ConversationPane } from './ConversationPane';
import { MessagesScreen } from './MessagesScreen';

export function ConversationScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useRouteId();
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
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
