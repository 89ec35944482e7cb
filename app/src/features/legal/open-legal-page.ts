import type { LegalPageName } from '@coulisses/contract/legal';
import { currentLanguage } from '@/platform/language';
import { openPage } from '@/platform/native/browser';
import { serverOrigin } from '@/platform/native/server-origin';

/** The server fills these pages from its operator's settings, so the app holds no copy. */
export function openLegalPage(name: LegalPageName): Promise<void> {
  return openPage(`${serverOrigin}/${name}?lang=${currentLanguage()}`);
}
