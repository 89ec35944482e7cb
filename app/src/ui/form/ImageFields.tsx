import type { Phrase } from '@coulisses/contract/core/language';
import type { Image } from '@coulisses/contract/uploads';
import { mdiCameraOutline, mdiClose, mdiImageOutline, mdiImagePlusOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslate } from '@/platform/language';
import { Avatar, type Face } from '../Avatar';
import { Button, IconButton } from '../Button';
import { Column, Row } from '../layout';
import { Picture } from '../Picture';
import { radius } from '../theme';
import { words } from '../words';
import { Field, type FieldProps, useField } from './Field';
import { TextField } from './TextField';
import { useUpload } from './use-upload';

const phrases = {
  choose: { en: 'Choose a photo', fr: 'Choisir une photo' },
  add: { en: 'Add images', fr: 'Ajouter des images' },
  describe: { en: 'What image {number} shows', fr: 'Ce que montre l’image {number}' },
  remove: { en: 'Remove image {number}', fr: 'Retirer l’image {number}' },
};

/** A portrait or a logo. `face` says how it will look with a given image. */
export function AvatarField<Values extends FieldValues>({
  form,
  name,
  face,
  ...frame
}: FieldProps<Values> & { face(imageId: string | null): Face }): ReactNode {
  const t = useTranslate();
  const { value, set, error } = useField<string | null | undefined, Values>(form, name);
  const { addPhotos, busy, status } = useUpload(form);
  return (
    <Field {...frame} error={error}>
      <Row wrap gap={16}>
        <Avatar of={face(value ?? null)} size={72} />
        <Button icon={mdiCameraOutline} label={t(phrases.choose)} busy={busy} onPress={() => addPhotos(1, set)} />
        {value ? <Button kind="text" label={t(words.remove)} onPress={() => set(null)} /> : null}
      </Row>
      {status}
    </Field>
  );
}

interface PictureProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'form' | 'name'> {
  wording: Record<'label' | 'choose' | 'describe' | 'remove', Phrase>;
  /** The field that says what this image shows. */
  describedAt(imageId: string): Path<Values>;
}

/** One optional wide picture, such as a poster or a cover. */
export function PictureField<Values extends FieldValues>({
  form,
  name,
  wording,
  describedAt,
}: PictureProps<Values>): ReactNode {
  const t = useTranslate();
  const { value: id, set, error } = useField<string | null, Values>(form, name);
  const { addPhotos, busy, status } = useUpload(form);

  function change(described: string, next: string | null): void {
    form.fields.setValue(describedAt(described), '' as never);
    set(next);
  }

  return (
    <Field optional label={t(wording.label)} error={error}>
      {id ? (
        <>
          <Picture
            id={id}
            size="medium"
            description=""
            style={{ width: '100%', aspectRatio: 3 / 2, borderRadius: radius }}
          />
          <TextField key={id} form={form} name={describedAt(id)} label={t(wording.describe)} />
          <Button kind="text" label={t(wording.remove)} onPress={() => change(id, null)} />
        </>
      ) : (
        <Button
          icon={mdiImageOutline}
          label={t(wording.choose)}
          busy={busy}
          onPress={() => addPhotos(1, (next) => change(next, next))}
        />
      )}
      {status}
    </Field>
  );
}

interface ImageValues {
  imageIds?: string[];
  imageDescriptions?: Record<string, string>;
}

export function imageDefaults(images: Image[] = []): Required<ImageValues> {
  return {
    imageIds: images.map(({ id }) => id),
    imageDescriptions: Object.fromEntries(images.map(({ id, description }) => [id, description])),
  };
}

/** Fills a form's `imageIds` and `imageDescriptions`. */
export function ImagesField<Values extends FieldValues & ImageValues>({
  form,
  most,
  ...frame
}: Omit<FieldProps<Values>, 'name'> & { most: number }): ReactNode {
  const t = useTranslate();
  const idsPath = 'imageIds' as Path<Values>;
  const descriptionPath = (id: string): Path<Values> => `imageDescriptions.${id}` as Path<Values>;
  const { value: ids, set, error } = useField<string[], Values>(form, idsPath);
  const { addPhotos, busy, status } = useUpload(form);

  function append(id: string): void {
    form.fields.setValue(descriptionPath(id), '' as never);
    set([...form.fields.getValues(idsPath), id]);
  }
  function remove(id: string): void {
    form.fields.setValue(descriptionPath(id), '' as never);
    set(ids.filter((kept) => kept !== id));
  }

  return (
    <Field {...frame} error={error}>
      {ids.map((id, at) => (
        <Row key={id} gap={12} style={{ paddingVertical: 4 }}>
          <Picture id={id} size="small" description="" style={{ width: 72, height: 72, borderRadius: radius }} />
          <Column fill>
            <TextField form={form} name={descriptionPath(id)} label={t(phrases.describe, { number: at + 1 })} />
          </Column>
          <IconButton
            icon={mdiClose}
            tone="muted"
            label={t(phrases.remove, { number: at + 1 })}
            onPress={() => remove(id)}
          />
        </Row>
      ))}
      {ids.length < most && (
        <Button
          icon={mdiImagePlusOutline}
          label={t(phrases.add)}
          busy={busy}
          onPress={() => addPhotos(most - ids.length, append)}
        />
      )}
      {status}
    </Field>
  );
}
