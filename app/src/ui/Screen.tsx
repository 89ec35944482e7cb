import { mdiCloudOffOutline } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/platform/connectivity';
import { useTranslate } from '@/platform/language';
import { usePageTitle } from '@/platform/native/page-title';
import { useBottomInset } from './bottom-inset';
import { type HeaderProps, ScreenHeader } from './ScreenHeader';
import { Status } from './Status';
import { hasContent, Placeholder, ReloadFailure } from './states';
import { columnWidth, margin, themedStyles } from './theme';
import { words } from './words';

export interface ScreenProps extends PropsWithChildren {
  title: string;
  header?: HeaderProps['kind'] | 'none';
  actions?: ReactNode;
  /** For a list beside its detail. */
  wide?: boolean;
}

export function Screen(props: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  usePageTitle(props.title);
  return (
    <View
      role="main"
      {...{ inert: !useIsFocused() }}
      style={[useStyles().screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <ScreenLayout {...props} />
    </View>
  );
}

/** The part of a screen that needs no router. */
export function ScreenLayout({ title, header = 'titled', actions, wide, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  return (
    <>
      {!useIsOnline() && (
        <View role="status" style={styles.offline}>
          <Status icon={mdiCloudOffOutline} label={t(words.offline)} tone="background" />
        </View>
      )}
      <View style={[styles.column, wide && styles.wide]}>
        {header !== 'none' && <ScreenHeader title={title} kind={header} actions={actions} />}
        {children}
      </View>
    </>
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
