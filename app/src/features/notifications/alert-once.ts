import { translate } from '@coulisses/contract/core/language';
import { currentLanguage } from '@/platform/language';
import { accountStorage } from '@/platform/session/account-storage';
import { currentSession } from '@/platform/session/session';
import { toast } from '@/ui/toast';

const view = { en: 'View', fr: 'Voir' };

/** Says whether this device has yet to show news this recent, and notes that it now has. `mark` sorts by time. */
export async function claim(key: 'alertedUpTo' | 'messageAlertedUpTo', mark: string): Promise<boolean> {
  const storage = accountStorage(currentSession());
  if (mark <= ((await storage.getItem(key)) ?? '')) return false;
  await storage.setItem(key, mark);
  return true;
}

export function showAlert(text: string, href: string): void {
  toast(text, { label: translate(view, currentLanguage()), href });
}
