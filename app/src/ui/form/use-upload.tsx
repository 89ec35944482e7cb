import type { UploadKind } from '@coulisses/contract/uploads';
import { type ReactNode, useState } from 'react';
import { Linking, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { messageFor } from '@/platform/api/api-error';
import { upload } from '@/platform/api/upload';
import { useTranslate } from '@/platform/language';
import { pickPhotos } from '@/platform/native/pick-photos';
import type { PickedFile } from '@/platform/native/picked-file';
import { Button } from '../Button';
import { Column } from '../layout';
import { ErrorText } from '../states';
import { Text } from '../Text';
import type { Form } from './use-form';

const phrases = {
  uploading: { en: 'Uploading', fr: 'Envoi en cours' },
  denied: {
    en: 'Coulisses is not allowed to see your photos. You can carry on without any.',
    fr: 'Coulisses n’a pas accès à vos photos. Vous pouvez continuer sans image.',
  },
  settings: { en: 'Open system settings', fr: 'Ouvrir les réglages du système' },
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
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<string>();
  const [denied, setDenied] = useState(false);

  const add: Uploader['add'] = async (kind, pick, onUploaded) => {
    setFailure(undefined);
    try {
      const files = await pick();
      if (typeof files === 'string') return setFailure(files);
      setUploading(true);
      for (const [at, file] of files.entries()) {
        const report = (share: number): void => setProgress((at + share) / files.length);
        report(0);
        onUploaded((await upload(kind, file, report)).id);
      }
    } catch (error) {
      setFailure(messageFor(error, t));
    } finally {
      setProgress(undefined);
      setUploading(false);
    }
  };

  async function photos(room: number): Promise<PickedFile[]> {
    const picked = await pickPhotos(room);
    setDenied(picked === 'denied');
    if (picked === 'denied') return [];
    if (picked.length > room) setFailure(t(phrases.tooMany, { room }));
    return picked.slice(0, room);
  }

  const status = (
    <>
      {progress !== undefined && (
        <View style={{ height: 4 }}>
          <ProgressBar aria-label={t(phrases.uploading)} progress={progress} />
        </View>
      )}
      <ErrorText message={failure} />
      {denied && (
        <Column style={{ alignItems: 'flex-start' }}>
          <Text role="alert" kind="small" tone="muted">
            {t(phrases.denied)}
          </Text>
          <Button kind="text" label={t(phrases.settings)} onPress={() => Linking.openSettings()} />
        </Column>
      )}
    </>
  );
  return {
    add,
    addPhotos: (room, onUploaded) => add('image', () => photos(room), onUploaded),
    busy: progress !== undefined,
    status,
  };
}
