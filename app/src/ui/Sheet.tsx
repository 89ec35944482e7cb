import { mdiClose } from '@mdi/js';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/platform/language';
import { IconButton } from './Button';
import { Row } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { margin, themedStyles, useIsWide } from './theme';
import { words } from './words';

interface Props extends PropsWithChildren {
  title: string;
  /** Takes the whole height, for content with a text field that the keyboard must not cover. */
  tall?: boolean;
  onClose(): void;
}

/** Shown while it is rendered. A native modal, because text fields inside Paper's portal misplace the caret. */
export function Sheet({ title, tall, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const wide = useIsWide();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Overlay transparent aria-label={title} onRequestClose={onClose}>
      <View
        style={[
          styles.backdrop,
          { paddingTop: top + 16, paddingLeft: left, paddingRight: right },
          wide && styles.centred,
        ]}
      >
        <View style={[styles.sheet, { paddingBottom: bottom + 8 }, tall && styles.tall, wide && styles.dialog]}>
          <Row spread style={styles.header}>
            <Text kind="heading" level={2}>
              {title}
            </Text>
            <IconButton icon={mdiClose} label={t(words.close)} onPress={onClose} />
          </Row>
          {children}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(20, 18, 17, 0.55)' },
  centred: { justifyContent: 'center', alignItems: 'center', paddingBottom: 16 },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
  tall: { flex: 1 },
  dialog: { width: 480, maxHeight: 640, borderRadius: 16 },
  header: { paddingLeft: margin, paddingRight: 8, paddingVertical: 8 },
}));
