import { removeMember } from '@coulisses/contract/memberships';
import { deleteOrganisation, type Organisation } from '@coulisses/contract/organisations';
import { mdiAccountGroupOutline, mdiEarth, mdiExitToApp, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { publicPage } from '@/features/portfolios/wording';
import { SafetyMenu } from '@/features/safety/SafetyMenu';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { deletionQuestion, organisationPhrases } from './wording';

const phrases = {
  team: { en: 'Manage the team', fr: 'Gérer l’équipe' },
  leave: { en: 'Leave', fr: 'Quitter' },
  leaveQuestion: { en: 'Leave {name}?', fr: 'Quitter {name} ?' },
  leaveText: {
    en: 'Your credits stay. Coming back takes a new invitation.',
    fr: 'Vos crédits restent. Pour revenir, il faudra une nouvelle invitation.',
  },
};

export function OrganisationMenu({
  organisation: { id, name, viewerRole },
}: {
  organisation: Organisation;
}): ReactNode {
  const t = useTranslate();
  const userId = useMe().id;
  const leave = useAction(removeMember);
  const remove = useAction(deleteOrganisation, () => router.dismissTo('/profile'));
  const admin = viewerRole === 'admin';
  const leaving = { title: t(phrases.leaveQuestion, { name }), text: t(phrases.leaveText), action: t(phrases.leave) };
  return (
    <SafetyMenu
      report={!admin && { kind: 'organisation', id }}
      title={name}
      items={[
        admin && { icon: mdiPencilOutline, label: t(organisationPhrases.edit), href: `/organisations/${id}/edit` },
        admin && { icon: mdiAccountGroupOutline, label: t(phrases.team), href: `/organisations/${id}/team` },
        admin && { icon: mdiEarth, label: t(publicPage), href: `/portfolios/${id}` },
        viewerRole !== null && {
          icon: mdiExitToApp,
          label: t(phrases.leave),
          onPress: () => leave.run({ params: { id, userId } }, leaving),
        },
        admin && {
          icon: mdiTrashCanOutline,
          label: t(words.delete),
          destroys: true,
          onPress: () => remove.run({ params: { id } }, deletionQuestion(t, name)),
        },
      ]}
    />
  );
}
