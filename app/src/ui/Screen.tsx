import { mdiChevronLeft, mdiCloudOffOutline } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/platform/connectivity';
import { useTranslate } from '@/platform/language';
import { usePageTitle } from '@/platform/native/page-title';
import { Button, IconButton } from './Button';
import { useBottomInset } from './bottom-inset';
import { Column, Row } from './layout';
import { Status } from './Status';
import { hasContent, Placeholder, ReloadFailure } from './states';
import type { Action } from './Tappable';
import { Text } from './Text';
import { columnWidth, margin, themedStyles } from './theme';
import { words } from './words';

export interface ScreenProps extends PropsWithChildren {
  title: string;
  /** `tab`: a large title and no way back. `bare`: only the way back, above content that has its own heading. */
  header?: 'tab' | 'titled' | 'bare' | 'none';
  actions?: ReactNode;
  /** For a list beside its detail. */
  wide?: boolean;
}

/** A screen opened by its link has nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({ title, header = 'titled', actions, wide, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const online = useIsOnline();
  const { top, left, right } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <View
      role="main"
      {...{ inert: !useIsFocused() }}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {!online && (
        <View role="status" style={styles.offline}>
          <Status icon={mdiCloudOffOutline} label={t(words.offline)} tone="background" />
        </View>
      )}
      <View style={[styles.column, wide && styles.wide]}>
        {header !== 'none' && (
          <Row gap={0} style={[styles.header, header === 'tab' && styles.tabHeader]}>
            {header !== 'tab' && <IconButton icon={mdiChevronLeft} label={t(words.back)} onPress={goBack} />}
            <Column fill>
              {header !== 'bare' && (
                <Text
                  kind={header === 'tab' ? 'title' : 'heading'}
                  level={1}
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.4}
                >
                  {title}
                </Text>
              )}
            </Column>
            <Row gap={0} style={styles.actions}>
              {actions}
            </Row>
          </Row>
        )}
        {children}
      </View>
    </View>
  );
}

/** A worded action in a screen's header. An `IconButton` goes there as it is. */
export function HeaderButton(action: Action): ReactNode {
  return (
    <View style={{ flexShrink: 1, paddingHorizontal: 10 }}>
      <Button kind="text" {...action} />
    </View>
  );
}

/** A screen's scrolling content, within the margins. */
export function Body({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom: 40 + useBottomInset() }]}
    >
      {children}
    </ScrollView>
  );
}

/** Stays at the foot of a screen while its content scrolls. */
export function PinnedBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const bottom = useBottomInset();
  return (
    <Surface mode="flat" elevation={0} style={[styles.pinned, { paddingBottom: 12 + bottom }]}>
      {children}
    </Surface>
  );
}

/** Shows a query's data, or the state that explains why there is none. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  if (!hasContent(query)) return <Placeholder query={query} />;
  return (
    <>
      <ReloadFailure query={query} />
      {children(query.data as Data)}
    </>
  );
}

/** Like `Loaded`, for an editor: a form filled from an old cached copy would undo what changed since. */
export const Fresh: typeof Loaded = ({ query, children }) => {
  const [opened, setOpened] = useState<typeof query.data>();
  if (!opened && hasContent(query) && !query.isFetching) setOpened(query.data);
  // Once open, the form stays whatever a reload brings, so that nothing typed is lost.
  return opened ? children(query.data ?? opened) : <Placeholder query={query} />;
};

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: columnWidth, alignSelf: 'center' },
  wide: { maxWidth: 1100 },
  offline: { alignItems: 'center', paddingVertical: 4, backgroundColor: colors.ink },
  header: { minHeight: 56, paddingHorizontal: 8 },
  tabHeader: { minHeight: 72, paddingTop: 8, paddingLeft: margin },
  actions: { flexShrink: 1, maxWidth: '45%', marginRight: 2 },
  body: { gap: 24, paddingHorizontal: margin, paddingTop: 4 },
  pinned: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: margin,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
}));
