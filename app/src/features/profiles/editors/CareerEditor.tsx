import {
  addCareerEntry,
  type CareerEntry,
  type CareerKind,
  deleteCareerEntry,
  getProfile,
  replaceCareerEntry,
} from '@coulisses/contract/profiles';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WithdrawDiploma } from '@/features/organisations/DiplomaStanding';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { Button } from '@/ui/Button';
import { FormBody } from '@/ui/form/FormBody';
import { NumberField, TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Columns } from '@/ui/layout';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';
import { Gone } from '@/ui/states';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { sectionTitles } from '../wording';

const labels = {
  work: {
    title: { en: 'Position', fr: 'Poste' },
    employer: { en: 'Employer or production', fr: 'Employeur ou production' },
  },
  education: {
    title: { en: 'Diploma or course', fr: 'Diplôme ou formation' },
    employer: { en: 'School', fr: 'École' },
  },
};

const phrases = {
  start: { en: 'First year', fr: 'Année de début' },
  end: { en: 'Last year', fr: 'Année de fin' },
  ongoing: { en: 'Empty if ongoing.', fr: 'Vide si c’est en cours.' },
  askedAgain: {
    en: 'If you change this entry, {school} is asked to confirm it again.',
    fr: 'Si vous modifiez cette formation, {school} devra la confirmer de nouveau.',
  },
  delete: { en: 'Delete this entry?', fr: 'Supprimer cette ligne ?' },
};

export function NewCareerEntryScreen(): ReactNode {
  const t = useTranslate();
  const kind = useLocalSearchParams().kind === 'education' ? 'education' : 'work';
  return (
    <Screen title={t(sectionTitles[kind])}>
      <CareerForm kind={kind} />
    </Screen>
  );
}

export function EditCareerEntryScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useRouteId();
  const profile = useRead(getProfile, { params: { id: useMe().id } });
  const entry = profile.data?.career.find((entry) => entry.id === id);
  return (
    <Screen title={t(sectionTitles[entry?.kind ?? 'work'])}>
      <Fresh query={profile}>{() => (entry ? <CareerForm kind={entry.kind} entry={entry} /> : <Gone />)}</Fresh>
    </Screen>
  );
}

function CareerForm({ kind, entry }: { kind: CareerKind; entry?: CareerEntry }): ReactNode {
  const t = useTranslate();
  const params = entry && { id: entry.id };
  const form = useForm(entry ? replaceCareerEntry : addCareerEntry, {
    params,
    defaults: entry ?? { kind, title: '', employer: '', description: '', startYear: undefined, endYear: null },
    onSaved: goBack,
  });
  const remove = useAction(deleteCareerEntry, () => form.leave(goBack));
  const question = { title: t(phrases.delete), text: t(words.irreversible), action: t(words.delete) };
  return (
    <FormBody form={form}>
      <TextField form={form} name="title" label={t(labels[kind].title)} />
      <TextField form={form} name="employer" label={t(labels[kind].employer)} />
      <Columns>
        <NumberField form={form} name="startYear" label={t(phrases.start)} />
        <NumberField form={form} name="endYear" label={t(phrases.end)} hint={t(phrases.ongoing)} />
      </Columns>
      <TextField optional form={form} name="description" label={t(words.description)} lines={4} />
      {entry?.diploma && (
        <Text kind="small" tone="muted">
          {t(phrases.askedAgain, { school: entry.diploma.school.name })}
        </Text>
      )}
      {entry && <WithdrawDiploma entry={entry} />}
      {params && (
        <Button
          kind="text"
          label={t(words.delete)}
          busy={remove.busy}
          onPress={() => remove.run({ params }, question)}
        />
      )}
    </FormBody>
  );
}
