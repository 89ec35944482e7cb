import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { flushSync } from 'react-dom';
import { createRoot, type Root } from 'react-dom/client';
import { Appearance } from 'react-native';
import { SavedFeed } from '@/features/feed/SavedFeed';
import { readSavedCache } from '@/platform/api/QueryCache';
import { restoreLanguage } from '@/platform/language';
import { afterPaint } from '@/platform/native/screen-stage';
import { resumeSession } from '@/platform/session/session';
import { deskWidth, SchemeContext } from '@/ui/theme';

const splash = Object.assign(document.createElement('div'), { id: 'splash', inert: true, ariaHidden: 'true' });
let root: Root | undefined;

/** Starting the router takes a third of a launch, so the top of the saved feed is painted before it. */
export async function showSplash(): Promise<void> {
  // At a desk the side rail would move it.
  if (location.pathname !== '/' || document.hidden || innerWidth >= deskWidth) return;
  const session = await resumeSession();
  if (!session) return;
  onlineManager.setOnline(navigator.onLine);
  const [cache] = await Promise.all([readSavedCache(session), restoreLanguage()]);
  root = createRoot(document.body.appendChild(splash));
  flushSync(() =>
    root?.render(
      <QueryClientProvider client={cache}>
        <SchemeContext value={Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'}>
          <SavedFeed accountId={session.accountId} />
        </SchemeContext>
      </QueryClientProvider>,
    ),
  );
  await new Promise<void>(afterPaint);
}

export function hideSplash(): void {
  splash.remove();
  // React cannot unmount one root while it commits another.
  afterPaint(() => root?.unmount());
}
