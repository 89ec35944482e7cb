import type { UploadKind } from '@coulisses/contract/uploads';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';
import { upload } from '@/platform/api/upload';
import { useTranslate } from '@/platform/language';
import { pickPhotos } from '@/platform/native/pick-photos';
import type { PickedFile } from '@/platform/native/picked-file';
import { Button } from '../Button';
import { Column } from '../layout';
import { Text } from '../Text';
import { useTransfer } from '../use-transfer';
import { words } from '../words';
import type { Form } from './use-form';

const phrases = {
  uploading: { en: 'Uploading', fr: 'Envoi en cours' },
  denied: {
    en: 'Coulisses is not allowed to see your photos. You can carry on without any.',
    fr: 'Coulisses n’a pas accès à vos photos. Vous pouvez continuer sans image.',
  },
  tooMany: {
    en: 'There was room for only {room, number} more.',
    fr: 'Il ne restait de la place que pour {room, number}.',
  },
};

interface Uploader {
  /** Lets the person pick photos, and reports the id of each as it arrives. */
  addPhotos(room: number, onUploaded: (id: string) => void): Promise<void>;
  /** Sends the files that `pick` gives. It may instead give the reason why there are none. */
  add(kind: UploadKind, pick: () => Promise<PickedFile[] | string>, onUploaded: (id: string) => void): Promise<void>;
  busy: boolean;
  /** The progress bar, the failure or the way to the system's settings. */
  status: ReactNode;
}

export function useUpload({ setUploading }: Pick<Form, 'setUploading'>): Uploader {
  const t = useTranslate();
  const transfer = useTransfer(phrases.uploading);
  const [denied, setDenied] = useState(false);

  const add: Uploader['add'] = (kind, pick, onUploaded) =>
    transfer
      .run(async (onProgress) => {
        const files = await pick();
        if (typeof files === 'string') return transfer.refuse(files);
        setUploading(true);
        for (const [at, file] of files.entries()) {
          const report = (share: number): void => onProgress((at + share) / files.length);
          report(0);
          onUploaded((await upload(kind, file, report)).id);
        }
      })
      .then(() => setUploading(false));

  async function photos(room: number): Promise<PickedFile[]> {
    const picked = await pickPhotos(room);
    setDenied(picked === 'denied');
    if (picked === 'denied') return [];
    if (picked.length > room) transfer.refuse(t(phrases.tooMany, { room }));
    return picked.slice(0, room);
  }

  const status = (
    <>
      {transfer.status}
      {denied && (
        <Column style={{ alignItems: 'flex-start' }}>
          <Text role="alert" kind="small" tone="muted">
            {t(phrases.denied)}
          </Text>
          <Button kind="text" label={t(words.systemSettings)} onPress={() => Linking.openSettings()} />
        </Column>
      )}
    </>
  );
  return {
    add,
    addPhotos: (room, onUploaded) => add('image', () => photos(room), onUploaded),
    busy: transfer.busy,
    status,
  };
}
