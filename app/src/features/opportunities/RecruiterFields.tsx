import { createProjectOrganisation } from '@coulisses/contract/organisations';
import { getProject } from '@coulisses/contract/projects';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { organisationPhrases } from '@/features/organisations/wording';
import { ProjectField } from '@/features/projects/ProjectField';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations } from '@/platform/session/use-me';
import { Button } from '@/ui/Button';
import { OrganisationField } from '@/ui/form/OrganisationFields';
import { Hairline } from '@/ui/layout';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import type { OpportunityForm } from './PayFields';

const phrases = {
  needed: {
    en: 'An opportunity is published by an organisation. Your project can become one in a tap.',
    fr: 'Une offre est publiée par une structure. Votre projet peut en devenir une d’un geste.',
  },
  incorporate: { en: 'Create an organisation for “{title}”', fr: 'Créer une structure pour « {title} »' },
};

/** Who recruits, and for which project. A lead with no organisation gets one here, without leaving what they typed. */
export function RecruiterFields({ form }: { form: OpportunityForm }): ReactNode {
  const t = useTranslate();
  const managed = useManagedOrganisations();
  const projectId = useWatch({ control: form.fields.control, name: 'projectId' });
  const project = useRead(getProject, { params: { id: projectId ?? '' }, enabled: Boolean(projectId) }).data;
  const incorporate = useAction(createProjectOrganisation, ({ id }) =>
    form.fields.setValue('orgId', id, { shouldValidate: true }),
  );
  const personal = project?.viewerRuns && project.owner.type === 'user' ? project : undefined;
  return (
    <>
      <ProjectField onlyRun form={form} name="projectId" linked={project} />
      <OrganisationField
        form={form}
        name="orgId"
        label={t(words.organisation)}
        hint={managed.length === 0 ? t(phrases.needed) : undefined}
      />
      {personal && (
        <Button
          label={t(phrases.incorporate, { title: personal.title })}
          busy={incorporate.busy}
          onPress={() => incorporate.run({ params: { id: personal.id } })}
        />
      )}
      {!personal && managed.length === 0 && <Button label={t(organisationPhrases.create)} href="/organisations/new" />}
      <Hairline />
    </>
  );
}
