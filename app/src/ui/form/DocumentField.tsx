import { type DocumentSummary, documentTooLarge, isPdf, maxUploadBytes, notPdf } from '@coulisses/contract/uploads';
import { mdiFilePdfBox, mdiPaperclip } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { pickFile } from '@/platform/native/pick-file';
import type { PickedFile } from '@/platform/native/picked-file';
import { Button, RemoveButton } from '../Button';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Field, type FieldProps, useField } from './Field';
import { useUpload } from './use-upload';

const attach = { en: 'Attach a PDF', fr: 'Joindre un PDF' };

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** Another way to come by a document, shown above the button that picks one. */
  offer?(onStored: (document: DocumentSummary & { id: string }) => void): ReactNode;
}

export function DocumentField<Values extends FieldValues>({ form, name, offer, ...frame }: Props<Values>): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { value, set, error } = useField<string | null | undefined, Values>(form, name);
  const [chosen, setChosen] = useState<DocumentSummary>();
  const { add, busy, status } = useUpload(form);

  // The server checks too. Checking here spares sending megabytes only to have them refused.
  async function pick(): Promise<PickedFile[] | string> {
    const file = await pickFile('application/pdf');
    if (!file) return [];
    if (file.size > maxUploadBytes.document) return t(documentTooLarge.message);
    if (!isPdf(file.head)) return t(notPdf.message);
    setChosen(file);
    return [file];
  }

  return (
    <Field {...frame} error={error}>
      {value && chosen ? (
        <ListRow
          title={chosen.name}
          detail={format.fileSize(chosen.size)}
          start={<Icon path={mdiFilePdfBox} size={32} tone="accent" />}
          end={<RemoveButton name={chosen.name} onPress={() => set(null)} />}
        />
      ) : (
        <>
          {!busy &&
            offer?.((document) => {
              setChosen(document);
              set(document.id);
            })}
          <Button icon={mdiPaperclip} label={t(attach)} busy={busy} onPress={() => add('document', pick, set)} />
        </>
      )}
      {status}
    </Field>
  );
}
