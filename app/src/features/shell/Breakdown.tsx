import { serverError } from '@coulisses/contract/core/problem';
import { mdiAlertCircleOutline, mdiCloudOffOutline } from '@mdi/js';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useIsOnline } from '@/platform/connectivity';
import { useTranslate } from '@/platform/language';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/states';
import { ThemeProvider } from '@/ui/ThemeProvider';
import { useColors } from '@/ui/theme';
import { words } from '@/ui/words';

const needsNetwork = {
  en: 'This screen needs the network to open.',
  fr: 'Cet écran a besoin du réseau pour s’ouvrir.',
};

/** Stands in for a screen that threw, or whose script a browser could not fetch. The rest of the app carries on. */
export function BrokenScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <Screen title="Coulisses" header="bare">
      <Breakdown {...props} />
    </Screen>
  );
}

/** The same for a layout, with nothing left around it. */
export function BrokenApp(props: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider>
      <View style={{ flex: 1, justifyContent: 'center', backgroundColor: useColors().background }}>
        <Breakdown {...props} />
      </View>
    </ThemeProvider>
  );
}

function Breakdown({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useTranslate();
  const inBrowser = Platform.OS === 'web';
  if (!useIsOnline() && inBrowser) return <Empty icon={mdiCloudOffOutline} title={t(needsNetwork)} />;
  // A page never asks twice for a script that failed, and a new release may have renamed it.
  const onPress = inBrowser ? () => location.reload() : retry;
  return (
    <Empty icon={mdiAlertCircleOutline} title={t(serverError.message)} action={{ label: t(words.retry), onPress }} />
  );
}
