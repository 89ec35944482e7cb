import type { BodyInput } from '@coulisses/contract/core/endpoint';
import { fieldLabels } from '@coulisses/contract/fields';
import { createProject, getProject, type Project, projectLimits, replaceProject } from '@coulisses/contract/projects';
import { router, useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations, useMe } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { Choices, optionsFrom } from '@/ui/Choices';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { Field, useField } from '@/ui/form/Field';
import { FormBody } from '@/ui/form/FormBody';
import { ImagesField, imageDefaults } from '@/ui/form/ImageFields';
import { DateField, SelectField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import { type FormFor, useForm } from '@/ui/form/use-form';
import { Hairline } from '@/ui/layout';
import { Fresh, goBack, Screen } from '@/ui/Screen';
import { Gone } from '@/ui/states';
import { words } from '@/ui/words';
import { CoverField } from './CoverField';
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
      <Fields form={form}>{managed.length > 0 && <OwnerField form={form} />}</Fields>
    </Screen>
  );
}

function OwnerField({ form }: { form: ProjectForm }): ReactNode {
  const label = useTranslate()(phrases.owner);
  const { profile } = useMe();
  const { value, set, error } = useField<string | null, BodyInput<typeof createProject>>(form, 'orgId');
  const options = [
    { value: profile.id, label: profile.displayName },
    ...useManagedOrganisations().map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Field label={label} error={error}>
      <Choices
        label={label}
        options={options}
        chosen={value ?? profile.id}
        onPick={(id) => set(id === profile.id ? null : id)}
      />
    </Field>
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
      <CoverField form={form} />
      <ImagesField optional form={form} most={projectLimits.gallery} label={t(phrases.gallery)} />
    </FormBody>
  );
}
