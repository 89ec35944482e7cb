import { inviteMember } from '@coulisses/contract/memberships';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { optionsFrom } from '@/ui/Choices';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { FormBody } from '@/ui/form/FormBody';
import { PersonField } from '@/ui/form/PersonField';
import { useForm } from '@/ui/form/use-form';
import { goBack } from '@/ui/moves';
import { Screen } from '@/ui/Screen';
import { organisationPhrases, roleLabels } from './wording';

const phrases = {
  person: { en: 'Person', fr: 'Personne' },
  role: { en: 'Role', fr: 'Rôle' },
  roles: {
    en: 'A member appears on the page. An admin also edits it, publishes, reads applications and manages the team.',
    fr: 'Un membre figure sur la page. Un admin peut aussi la modifier, publier, lire les candidatures et gérer l’équipe.',
  },
  submit: { en: 'Send the invitation', fr: 'Envoyer l’invitation' },
};

export function InviteMemberScreen(): ReactNode {
  const t = useTranslate();
  const form = useForm(inviteMember, {
    params: useRouteId(),
    defaults: { userId: '', role: 'member' },
    onSaved: goBack,
  });
  return (
    <Screen title={t(organisationPhrases.invite)}>
      <FormBody disposable form={form} submitLabel={t(phrases.submit)}>
        <PersonField form={form} name="userId" label={t(phrases.person)} />
        <ChoiceField
          form={form}
          name="role"
          label={t(phrases.role)}
          hint={t(phrases.roles)}
          options={optionsFrom(roleLabels, t)}
        />
      </FormBody>
    </Screen>
  );
}
