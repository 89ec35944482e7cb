import { addWork, getWork, profileLimits, replaceWork, type Work } from '@coulisses/contract/profiles';
import type { ReactNode } from 'react';
import { ProjectField } from '@/features/projects/ProjectField';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { FormBody } from '@/ui/form/FormBody';
import { ImagesField, imageDefaults } from '@/ui/form/ImageFields';
import { NumberField, TextField, webAddressInput } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';
import { words } from '@/ui/words';

const phrases = {
  add: { en: 'Add a work', fr: 'Ajouter une réalisation' },
  edit: { en: 'Edit the work', fr: 'Modifier la réalisation' },
  year: { en: 'Year', fr: 'Année' },
  role: { en: 'Your role', fr: 'Votre rôle' },
  images: { en: 'Images', fr: 'Images' },
  link: { en: 'Link to watch, hear or read it', fr: 'Lien pour la voir, l’écouter ou la lire' },
};

export function NewWorkScreen(): ReactNode {
  return (
    <Screen title={useTranslate()(phrases.add)}>
      <WorkForm />
    </Screen>
  );
}

export function EditWorkScreen(): ReactNode {
  const work = useRead(getWork, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(phrases.edit)}>
      <Fresh query={work}>{(loaded) => <WorkForm work={loaded} />}</Fresh>
    </Screen>
  );
}

function WorkForm({ work }: { work?: Work }): ReactNode {
  const t = useTranslate();
  const blank = { title: '', year: new Date().getFullYear(), role: '', description: '', link: null };
  const form = useForm(work ? replaceWork : addWork, {
    params: work && { id: work.id },
    defaults: { ...(work ?? blank), projectId: work?.project?.id ?? null, ...imageDefaults(work?.images) },
    onSaved: goBack,
  });
  return (
    <FormBody form={form}>
      <TextField form={form} name="title" label={t(words.title)} />
      <NumberField form={form} name="year" label={t(phrases.year)} />
      <TextField form={form} name="role" label={t(phrases.role)} />
      <ProjectField form={form} name="projectId" linked={work?.project} />
      <ImagesField optional form={form} most={profileLimits.workImages} label={t(phrases.images)} />
      <TextField optional form={form} name="description" label={t(words.description)} lines={4} />
      <TextField {...webAddressInput} optional nullable form={form} name="link" label={t(phrases.link)} />
    </FormBody>
  );
}
