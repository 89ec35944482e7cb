import { linkedScreens } from '@coulisses/contract/linked-screens';
import { found } from '../platform/refusal.ts';
import { get, type Page } from './visit.ts';

/** The files by which Apple and Google let the phone app open this server's links. */
export const appLinkFiles: Page[] = [
  get('/.well-known/apple-app-site-association', async ({ services }) => {
    const components = linkedScreens.flatMap((name) => [{ '/': `/${name}` }, { '/': `/${name}/*` }]);
    return { applinks: { details: [{ appIDs: [found(services.config.appleAppId)], components }] } };
  }),

  get('/.well-known/assetlinks.json', async ({ services }) => {
    const { name, fingerprints } = found(services.config.androidApp);
    const target = { namespace: 'android_app', package_name: name, sha256_cert_fingerprints: fingerprints };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }),
];
