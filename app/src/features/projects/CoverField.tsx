import type { BodyInput } from '@coulisses/contract/core/endpoint';
import type { createProject } from '@coulisses/contract/projects';
import { mdiImageOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Field, useField } from '@/ui/form/Field';
import { TextField } from '@/ui/form/TextField';
import type { FormFor } from '@/ui/form/use-form';
import { useUpload } from '@/ui/form/use-upload';
import { Picture } from '@/ui/Picture';
import { radius } from '@/ui/theme';

const phrases = {
  cover: { en: 'Cover', fr: 'Couverture' },
  choose: { en: 'Choose a cover', fr: 'Choisir une couverture' },
  describe: { en: 'What the cover shows', fr: 'Ce que montre la couverture' },
  remove: { en: 'Remove the cover', fr: 'Retirer la couverture' },
};

export function CoverField({ form }: { form: FormFor<typeof createProject> }): ReactNode {
  const t = useTranslate();
  const { value: id, set, error } = useField<string | null, BodyInput<typeof createProject>>(form, 'coverId');
  const { addPhotos, busy, status } = useUpload(form);

  function change(next: string | null): void {
    form.fields.setValue(`imageDescriptions.${next ?? id}`, '');
    set(next);
  }

  return (
    <Field optional label={t(phrases.cover)} error={error}>
      {id ? (
        <>
          <Picture
            id={id}
            size="medium"
            description=""
            style={{ width: '100%', aspectRatio: 3 / 2, borderRadius: radius }}
          />
          <TextField key={id} form={form} name={`imageDescriptions.${id}`} label={t(phrases.describe)} />
          <Button kind="text" label={t(phrases.remove)} onPress={() => change(null)} />
        </>
      ) : (
        <Button icon={mdiImageOutline} label={t(phrases.choose)} busy={busy} onPress={() => addPhotos(1, change)} />
      )}
      {status}
    </Field>
  );
}
