import { serverError } from '@coulisses/contract/core/problem';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { ErrorBoundaryProps } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/platform/language';
import { Screen } from '@/ui/Screen';
import { Empty } from '@/ui/states';
import { ThemeProvider } from '@/ui/ThemeProvider';
import { useColors } from '@/ui/theme';
import { words } from '@/ui/words';

/** Stands in for a screen that threw. The rest of the app carries on. */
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
      <Ground>
        <Breakdown {...props} />
      </Ground>
    </ThemeProvider>
  );
}

function Ground({ children }: PropsWithChildren): ReactNode {
  return <View style={{ flex: 1, justifyContent: 'center', backgroundColor: useColors().background }}>{children}</View>;
}

function Breakdown({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useTranslate();
  const action = { label: t(words.retry), onPress: retry };
  return <Empty icon={mdiAlertCircleOutline} title={t(serverError.message)} action={action} />;
}
