import { proposeCredit } from '@coulisses/contract/credits';
import { getProject, type Project } from '@coulisses/contract/projects';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { FormBody } from '@/ui/form/FormBody';
import { PersonField } from '@/ui/form/PersonField';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { goBack } from '@/ui/moves';
import { Loaded, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { ProjectRow } from './ProjectRow';
import { ownerName, projectPhrases } from './wording';

const phrases = {
  person: { en: 'Person', fr: 'Personne' },
  hint: { en: 'As it appears in the credits.', fr: 'Tel qu’il figure au générique.' },
};

const kinds = {
  invitation: {
    submit: { en: 'Send the invitation', fr: 'Envoyer l’invitation' },
    outcome: {
      en: 'They appear in the team once they accept, with a credit confirmed in your name.',
      fr: 'Cette personne apparaîtra dans l’équipe dès qu’elle aura accepté, avec un crédit confirmé en votre nom.',
    },
  },
  claim: {
    submit: { en: 'Ask for confirmation', fr: 'Demander la confirmation' },
    outcome: {
      en: 'You appear in the team once someone who runs the project confirms it.',
      fr: 'Vous apparaîtrez dans l’équipe dès qu’une personne qui porte le projet l’aura confirmé.',
    },
  },
  own: {
    submit: words.save,
    outcome: {
      en: 'You run this project, so your credit shows at once, without the “Confirmed” mark.',
      fr: 'Vous portez ce projet : votre crédit s’affiche tout de suite, sans la mention « Confirmé ».',
    },
  },
};

export function InviteToProjectScreen(): ReactNode {
  const query = useRead(getProject, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(projectPhrases.invite)}>
      <Loaded query={query}>{(project) => <CreditForm project={project} kind="invitation" />}</Loaded>
    </Screen>
  );
}

export function ClaimCreditScreen(): ReactNode {
  const query = useRead(getProject, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(projectPhrases.claim)}>
      <Loaded query={query}>
        {(project) => <CreditForm project={project} kind={project.viewerRuns ? 'own' : 'claim'} />}
      </Loaded>
    </Screen>
  );
}

function CreditForm({ project, kind }: { project: Project; kind: keyof typeof kinds }): ReactNode {
  const t = useTranslate();
  const me = useMe();
  const form = useForm(proposeCredit, {
    params: { id: project.id },
    defaults: { userId: kind === 'invitation' ? '' : me.id, role: '' },
    onSaved: goBack,
  });
  return (
    <FormBody form={form} submitLabel={t(kinds[kind].submit)}>
      <ProjectRow project={project} byline={ownerName(project)} />
      {kind === 'invitation' && <PersonField form={form} name="userId" label={t(phrases.person)} />}
      <TextField form={form} name="role" label={t(projectPhrases.role)} hint={t(phrases.hint)} />
      <Text tone="muted">{t(kinds[kind].outcome)}</Text>
    </FormBody>
  );
}
