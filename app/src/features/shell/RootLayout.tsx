import { type ReactNode, useEffect, useState } from 'react';
import { QueryCache } from '@/platform/api/QueryCache';
import { watchConnectivity } from '@/platform/connectivity';
import { restoreLanguage } from '@/platform/language';
import { loadFonts } from '@/platform/native/fonts';
import { KeyboardProvider } from '@/platform/native/keyboard';
import { prepareOfflineStart } from '@/platform/native/offline-start';
import { restoreSession, useSession } from '@/platform/session/session';
import { ConfirmHost } from '@/ui/confirm';
import { ThemeProvider } from '@/ui/ThemeProvider';
import { ToastHost } from '@/ui/toast';
import { Navigator } from './Navigator';

export function RootLayout(): ReactNode {
  const session = useSession();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([loadFonts(), restoreLanguage(), restoreSession()]).then(() => setReady(true));
    prepareOfflineStart();
    return watchConnectivity();
  }, []);
  if (!ready) return null;
  return (
    <KeyboardProvider>
      <QueryCache session={session}>
        <ThemeProvider>
          <Navigator />
          <ToastHost />
          <ConfirmHost />
        </ThemeProvider>
      </QueryCache>
    </KeyboardProvider>
  );
}
