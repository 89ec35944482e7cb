import { fieldLabels } from '@coulisses/contract/fields';
import { createProject, getProject, type Project, projectLimits, replaceProject } from '@coulisses/contract/projects';
import { router, useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations, useMe } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { optionsFrom } from '@/ui/Choices';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { FormBody } from '@/ui/form/FormBody';
import { ImagesField, imageDefaults, PictureField } from '@/ui/form/ImageFields';
import { ActingAsField } from '@/ui/form/OrganisationFields';
import { DateField, SelectField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import { type FormFor, useForm } from '@/ui/form/use-form';
import { Hairline } from '@/ui/layout';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';
import { Gone } from '@/ui/states';
import { words } from '@/ui/words';
import { projectPhrases, statusLabels } from './wording';

const phrases = {
  edit: { en: 'Edit the project', fr: 'Modifier le projet' },
  owner: { en: 'Led by', fr: 'Porté par' },
  summary: { en: 'Summary', fr: 'Résumé' },
  status: { en: 'Status', fr: 'Avancement' },
  startsOn: { en: 'Start', fr: 'Début' },
  endsOn: { en: 'End', fr: 'Fin' },
  gallery: { en: 'Gallery', fr: 'Galerie' },
};

const coverWording = {
  label: { en: 'Cover', fr: 'Couverture' },
  choose: { en: 'Choose a cover', fr: 'Choisir une couverture' },
  describe: { en: 'What the cover shows', fr: 'Ce que montre la couverture' },
  remove: { en: 'Remove the cover', fr: 'Retirer la couverture' },
};

type ProjectForm = FormFor<typeof createProject>;

export function NewProjectScreen(): ReactNode {
  const t = useTranslate();
  const { orgId } = useLocalSearchParams();
  const { profile } = useMe();
  const managed = useManagedOrganisations();
  const form = useForm(createProject, {
    defaults: {
      orgId: managed.find(({ id }) => id === orgId)?.id ?? null,
      title: '',
      summary: '',
      status: 'active',
      field: profile.fields[0],
      coverId: null,
      ...imageDefaults(),
    },
    onSaved: ({ id }) => router.replace(`/projects/${id}`),
  });
  return (
    <Screen title={t(projectPhrases.create)}>
      <Fields form={form}>
        <ActingAsField form={form} name="orgId" label={t(phrases.owner)} />
      </Fields>
    </Screen>
  );
}

export function EditProjectScreen(): ReactNode {
  const query = useRead(getProject, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(phrases.edit)}>
      <Fresh query={query}>{(project) => (project.viewerRuns ? <Editor project={project} /> : <Gone />)}</Fresh>
    </Screen>
  );
}

function Editor({ project: { id, cover, gallery, ...content } }: { project: Project }): ReactNode {
  const { imageDescriptions } = imageDefaults(cover ? [cover, ...gallery] : gallery);
  const form = useForm(replaceProject, {
    params: { id },
    defaults: { ...content, ...imageDefaults(gallery), imageDescriptions },
    onSaved: goBack,
  });
  return <Fields form={form as unknown as ProjectForm} />;
}

function Fields({ form, children }: PropsWithChildren<{ form: ProjectForm }>): ReactNode {
  const t = useTranslate();
  return (
    <FormBody form={form}>
      {children}
      <TextField form={form} name="title" label={t(words.title)} />
      <SelectField form={form} name="field" label={t(words.field)} options={optionsFrom(fieldLabels, t)} />
      <TextField optional form={form} name="summary" label={t(phrases.summary)} lines={4} />
      <ChoiceField form={form} name="status" label={t(phrases.status)} options={optionsFrom(statusLabels, t)} />
      <DateField optional form={form} name="startsOn" label={t(phrases.startsOn)} />
      <DateField optional form={form} name="endsOn" label={t(phrases.endsOn)} />
      <Hairline />
      <PictureField
        form={form}
        name="coverId"
        wording={coverWording}
        describedAt={(id) => `imageDescriptions.${id}` as const}
      />
      <ImagesField optional form={form} most={projectLimits.gallery} label={t(phrases.gallery)} />
    </FormBody>
  );
}
