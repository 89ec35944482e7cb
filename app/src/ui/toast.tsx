import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { type Action, follow } from './Tappable';
import { Text } from './Text';

const useShown = create<{ toast?: { text: string; action?: Action } }>(() => ({}));

export function toast(text: string, action?: Action): void {
  useShown.setState({ toast: { text, action } });
}

export function dismissToast(): void {
  useShown.setState({ toast: undefined });
}

/** Above the tab bar and any pinned bar, which stay within reach. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const shown = useShown(({ toast }) => toast);
  if (!shown) return null;
  const { text, action } = shown;
  return (
    <Snackbar
      key={text}
      visible
      elevation={0}
      duration={6000}
      onDismiss={dismissToast}
      action={action && { label: action.label, onPress: () => follow(action) }}
      wrapperStyle={{ bottom: bottom + 72, paddingBottom: 0, maxWidth: 520, alignSelf: 'center' }}
    >
      <Text tone="background">{text}</Text>
    </Snackbar>
  );
}
