import type { Problem } from '@coulisses/contract/core/problem';
import { mdiFileImportOutline } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { messageFor } from '@/platform/api/api-error';
import { useTranslate } from '@/platform/language';
import { pickFile } from '@/platform/native/pick-file';
import type { PickedFile } from '@/platform/native/picked-file';
import { Button } from './Button';
import { Column } from './layout';
import { ErrorText } from './states';
import { Text } from './Text';

const phrases = {
  choose: { en: 'Choose a file', fr: 'Choisir un fichier' },
  reading: { en: 'Reading the file', fr: 'Lecture du fichier' },
};

interface Props {
  hint: string;
  maxBytes: number;
  tooLarge: Problem;
  send(file: PickedFile, onProgress: (share: number) => void): Promise<unknown>;
}

/** Picks a file for the server to read, and shows the progress or the refusal. */
export function FileButton({ hint, maxBytes, tooLarge, send }: Props): ReactNode {
  const t = useTranslate();
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<string>();

  async function choose(): Promise<void> {
    setFailure(undefined);
    try {
      const file = await pickFile();
      if (!file) return;
      if (file.size > maxBytes) return setFailure(t(tooLarge.message));
      setProgress(0);
      await send(file, setProgress);
    } catch (error) {
      setFailure(messageFor(error, t));
    } finally {
      setProgress(undefined);
    }
  }

  return (
    <Column gap={8}>
      <Button
        kind="filled"
        icon={mdiFileImportOutline}
        label={t(phrases.choose)}
        busy={progress !== undefined}
        onPress={choose}
      />
      {progress !== undefined && (
        <View style={{ height: 4 }}>
          <ProgressBar aria-label={t(phrases.reading)} progress={progress} />
        </View>
      )}
      <ErrorText message={failure} />
      <Text kind="small" tone="muted">
        {hint}
      </Text>
    </Column>
  );
}
