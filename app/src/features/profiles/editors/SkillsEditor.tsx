import { mdiPlus } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Input } from '@/ui/form/TextField';
import { RemovableChips } from '@/ui/RemovableChips';
import { words } from '@/ui/words';
import { sectionTitles } from '../wording';
import { ProfileEditor, type ProfileForm } from './ProfileEditor';

const phrases = {
  label: {
    en: 'A tool, a technique, a licence or a language',
    fr: 'Un outil, une technique, une habilitation, une langue',
  },
  hint: { en: 'Such as grandMA3, rope access or Italian.', fr: 'Par exemple grandMA3, travail sur corde ou italien.' },
};

export function SkillsEditor(): ReactNode {
  const t = useTranslate();
  return (
    <ProfileEditor title={t(sectionTitles.skills)} pick={({ skills }) => ({ skills })}>
      {(form) => <Skills form={form} />}
    </ProfileEditor>
  );
}

function Skills({ form }: { form: ProfileForm }): ReactNode {
  const t = useTranslate();
  const { field, fieldState } = useController({ control: form.fields.control, name: 'skills' });
  const [added, setAdded] = useState(field.value ?? []);
  const [typed, setTyped] = useState('');

  // The form holds what is still in the box too, so that Save without Add loses nothing.
  function show(chips: string[], text: string): void {
    setAdded(chips);
    setTyped(text);
    field.onChange([...new Set([...chips, text.trim()])].filter(Boolean));
  }
  const add = (): void => show(field.value ?? [], '');
  const fault = [fieldState.error].flat().find(Boolean);

  return (
    <>
      <RemovableChips values={added} onChange={(kept) => show(kept, typed)} />
      <Input
        autoFocus
        label={t(phrases.label)}
        hint={t(phrases.hint)}
        error={fault?.message}
        value={typed}
        onChangeText={(text) => show(added, text)}
        onSubmitEditing={add}
        submitBehavior="submit"
      />
      <Button icon={mdiPlus} label={t(words.add)} disabled={typed.trim() === ''} onPress={add} />
    </>
  );
}
