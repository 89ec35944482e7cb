import type { Problem } from '@coulisses/contract/core/problem';
import { mdiFileImportOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { pickFile } from '@/platform/native/pick-file';
import type { PickedFile } from '@/platform/native/picked-file';
import { Button } from './Button';
import { Column } from './layout';
import { Text } from './Text';
import { useTransfer } from './use-transfer';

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
  const { run, refuse, busy, status } = useTransfer(phrases.reading);

  async function choose(onProgress: (share: number) => void): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    if (file.size > maxBytes) return refuse(t(tooLarge.message));
    onProgress(0);
    await send(file, onProgress);
  }

  return (
    <Column gap={8}>
      <Button
        kind="filled"
        icon={mdiFileImportOutline}
        label={t(phrases.choose)}
        busy={busy}
        onPress={() => run(choose)}
      />
      {status}
      <Text kind="small" tone="muted">
        {hint}
      </Text>
    </Column>
  );
}
