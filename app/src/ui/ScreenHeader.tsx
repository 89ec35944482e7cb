import { mdiChevronLeft } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '@/platform/language';
import { Button, IconButton } from './Button';
import { Column, Row } from './layout';
import { leaveScreen } from './moves';
import type { Action } from './Tappable';
import { Text } from './Text';
import { margin } from './theme';
import { words } from './words';

export interface HeaderProps {
  title: string;
  /** `tab`: a large title and no way back. `bare`: only the way back, above content that has its own heading. */
  kind: 'tab' | 'titled' | 'bare';
  actions?: ReactNode;
}

export function ScreenHeader({ title, kind, actions }: HeaderProps): ReactNode {
  return (
    <Row gap={0} style={[styles.header, kind === 'tab' && styles.tabHeader]}>
      {kind !== 'tab' && <BackButton />}
      <Column fill>
        {kind !== 'bare' && (
          <Text kind={kind === 'tab' ? 'title' : 'heading'} level={1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </Column>
      <Row gap={0} style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

export function BackButton(): ReactNode {
  return <IconButton icon={mdiChevronLeft} label={useTranslate()(words.back)} onPress={leaveScreen} />;
}

/** A worded action in a screen's header. An `IconButton` goes there as it is. */
export function HeaderButton(action: Action): ReactNode {
  return (
    <View style={{ flexShrink: 1, paddingHorizontal: 10 }}>
      <Button kind="text" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: 8 },
  tabHeader: { minHeight: 72, paddingTop: 8, paddingLeft: margin },
  actions: { flexShrink: 1, maxWidth: '45%', marginRight: 2 },
});
