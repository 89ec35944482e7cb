import { legalTitles } from '@coulisses/contract/legal';
import { mdiLifebuoy, mdiLogout, mdiTrashCanOutline, mdiTrayArrowDown } from '@mdi/js';
import type { ReactNode } from 'react';
import { useSignOut } from '@/features/account/use-sign-out';
import { accountPhrases } from '@/features/account/wording';
import { openLegalPage } from '@/features/legal/open-legal-page';
import { signInPhrases } from '@/features/sessions/wording';
import { useTranslate } from '@/platform/language';
import { ActionRow } from '@/ui/ListRow';
import { Column, Hairline } from '@/ui/layout';

/** What a suspension leaves of Settings. */
export function SuspendedActions(): ReactNode {
  const t = useTranslate();
  const signOut = useSignOut();
  return (
    <Column inset>
      <Hairline />
      <ActionRow icon={mdiLifebuoy} label={t(legalTitles.contact)} onPress={() => openLegalPage('contact')} />
      <ActionRow icon={mdiTrayArrowDown} label={t(accountPhrases.data)} href="/settings/data" />
      <ActionRow icon={mdiLogout} label={t(signInPhrases.signOut)} onPress={signOut} />
      <ActionRow destroys icon={mdiTrashCanOutline} label={t(accountPhrases.deleteAccount)} href="/settings/delete" />
    </Column>
  );
}
