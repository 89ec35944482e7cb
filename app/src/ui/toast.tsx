import { mdiClose } from '@mdi/js';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useTranslate } from '@/platform/language';
import { IconButton } from './Button';
import { Row } from './layout';
import { type Action, follow, Tappable } from './Tappable';
import { Text } from './Text';
import { radius, themedStyles, touchTarget } from './theme';
import { words } from './words';

const shownMs = 8000;

const useShown = create<{ toast?: { text: string; action?: Action } }>(() => ({}));

export function toast(text: string, action?: Action): void {
  useShown.setState({ toast: { text, action } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function dismissToast(): void {
  useShown.setState({ toast: undefined });
}

/** Above the tab bar and any pinned bar, which stay within reach. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { bottom } = useSafeAreaInsets();
  const shown = useShown(({ toast }) => toast);
  useEffect(() => {
    const timer = shown && setTimeout(dismissToast, shownMs);
    return () => clearTimeout(timer);
  }, [shown]);

  function act(action: Action): void {
    dismissToast();
    follow(action);
  }
  const action = shown?.action;
  return (
    <View role="status" style={[styles.place, { bottom: bottom + 80 }]}>
      {shown && (
        <Row gap={4} style={styles.toast}>
          <Text tone="background" style={styles.text}>
            {shown.text}
          </Text>
          {action && (
            <Tappable onPress={() => act(action)} style={styles.action}>
              <Text kind="strong" tone="background">
                {action.label}
              </Text>
            </Tappable>
          )}
          <IconButton icon={mdiClose} tone="background" label={t(words.close)} onPress={dismissToast} />
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', left: 12, right: 12, alignItems: 'center', pointerEvents: 'box-none' },
  toast: { width: '100%', maxWidth: 520, paddingLeft: 16, borderRadius: radius, backgroundColor: colors.ink },
  text: { flex: 1, paddingVertical: 12 },
  action: { minHeight: touchTarget, justifyContent: 'center', paddingHorizontal: 8 },
}));
