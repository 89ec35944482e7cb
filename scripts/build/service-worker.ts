import { globSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { root } from '../lib/terminal.mjs';

/**
 * Lets the web app open offline. A screen's page is always asked of the server first, and names its scripts by their
 * content, so the worker cannot hold anyone on an old version.
 */
export async function buildServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,svg,png,woff2}'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
    // Otherwise `/` would be answered from the saved copy.
    directoryIndex: null,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    runtimeCaching: [
      // A megabyte that only a door needs, so it is kept once a door has opened.
      {
        urlPattern: /\/zxing_reader\.wasm$/,
        handler: 'NetworkFirst',
        options: { cacheName: 'door', networkTimeoutSeconds: 3 },
      },
      {
        urlPattern: screenAddresses(),
        handler: 'NetworkOnly',
        options: {
          precacheFallback: { fallbackURL: 'index.html' },
          // Workbox copies these functions into the worker as text, so they can use nothing around them.
          plugins: [
            {
              requestWillFetch: async ({ request }) => new Request(request, { signal: AbortSignal.timeout(3000) }),
              fetchDidSucceed: async ({ response }) => {
                if (response.status >= 500) throw new Error('The server is down');
                return response;
              },
            },
          ],
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** Read from the app's routes, so that the API, the website and whatever the server adds later are left alone. */
function screenAddresses(): RegExp {
  const firstSegments = globSync('**/*.tsx', { cwd: join(root, 'app/src/app') })
    .map((file) => /^(?:\([\w-]+\)\/)*([a-z][\w-]*)/.exec(file.replaceAll('\\', '/'))?.[1])
    .filter((segment) => segment && segment !== 'index');
  return new RegExp(`^https?://[^/]+/((${[...new Set(firstSegments)].sort().join('|')})(/[^?#.]*)?)?([?#]|$)`);
}
