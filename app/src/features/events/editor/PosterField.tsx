import { mdiImageOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Field, useField } from '@/ui/form/Field';
import { TextField } from '@/ui/form/TextField';
import { useUpload } from '@/ui/form/use-upload';
import { Picture } from '@/ui/Picture';
import { radius } from '@/ui/theme';
import type { EventForm, EventValues } from './event-form';

const phrases = {
  image: { en: 'Image', fr: 'Visuel' },
  choose: { en: 'Choose an image', fr: 'Choisir un visuel' },
  describe: { en: 'What the image shows', fr: 'Ce que montre le visuel' },
  remove: { en: 'Remove the image', fr: 'Retirer le visuel' },
};

export function PosterField({ form }: { form: EventForm }): ReactNode {
  const t = useTranslate();
  const { value: id, set, error } = useField<string | null, EventValues>(form, 'imageId');
  const { addPhotos, busy, status } = useUpload(form);

  function remove(): void {
    form.fields.setValue('imageDescription', '');
    set(null);
  }

  return (
    <Field optional label={t(phrases.image)} error={error}>
      {id ? (
        <>
          <Picture
            id={id}
            size="medium"
            description=""
            style={{ width: '100%', aspectRatio: 3 / 2, borderRadius: radius }}
          />
          <TextField form={form} name="imageDescription" label={t(phrases.describe)} />
          <Button kind="text" label={t(phrases.remove)} onPress={remove} />
        </>
      ) : (
        <Button icon={mdiImageOutline} label={t(phrases.choose)} busy={busy} onPress={() => addPhotos(1, set)} />
      )}
      {status}
    </Field>
  );
}
