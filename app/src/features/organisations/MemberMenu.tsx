import { type Member, removeMember, setMemberRole, transferRights } from '@coulisses/contract/memberships';
import { mdiAccountMinusOutline, mdiAccountSwitchOutline, mdiKeyOutline, mdiKeyRemove } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import type { Question } from '@/ui/confirm';
import { Menu } from '@/ui/Menu';
import type { Action } from '@/ui/Tappable';
import { useAction } from '@/ui/use-action';
import { transferPhrases } from './wording';

const changes = {
  promote: {
    label: { en: 'Make admin', fr: 'Donner les droits d’admin' },
    text: {
      en: 'They will be able to read applications, change the team and delete the organisation.',
      fr: 'Cette personne pourra lire les candidatures, modifier l’équipe et supprimer la structure.',
    },
  },
  demote: {
    label: { en: 'Remove admin rights', fr: 'Retirer les droits d’admin' },
    text: { en: 'Only an admin can give these rights back.', fr: 'Seul un admin pourra rendre ces droits.' },
  },
  transfer: transferPhrases,
  remove: {
    label: { en: 'Remove from the team', fr: 'Retirer de l’équipe' },
    text: { en: 'They are told, and keep their credits.', fr: 'Cette personne est prévenue et garde ses crédits.' },
  },
};

/** What an admin can do about someone in the team, themselves included. */
export function MemberMenu({
  orgId,
  member: { id: userId, displayName, role },
}: {
  orgId: string;
  member: Member;
}): ReactNode {
  const t = useTranslate();
  const other = userId !== useMe().id;
  const [setRole, transfer, remove] = [useAction(setMemberRole), useAction(transferRights), useAction(removeMember)];
  const params = { id: orgId, userId };

  function asking({ label, text }: (typeof changes)['remove'], run: (question: Question) => unknown): Action {
    return { label: t(label), onPress: () => run({ title: displayName, text: t(text), action: t(label) }) };
  }

  return (
    <Menu
      title={displayName}
      items={[
        role === 'member'
          ? {
              icon: mdiKeyOutline,
              ...asking(changes.promote, (question) => setRole.run({ params, body: { role: 'admin' } }, question)),
            }
          : {
              icon: mdiKeyRemove,
              ...asking(changes.demote, (question) => setRole.run({ params, body: { role: 'member' } }, question)),
            },
        other && {
          icon: mdiAccountSwitchOutline,
          ...asking(changes.transfer, (question) => transfer.run({ params, body: { userId } }, question)),
        },
        other && {
          icon: mdiAccountMinusOutline,
          destroys: true,
          ...asking(changes.remove, (question) => remove.run({ params }, question)),
        },
      ]}
    />
  );
}
