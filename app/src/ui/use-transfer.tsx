import type { Phrase } from '@coulisses/contract/core/language';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { messageFor } from '@/platform/api/api-error';
import { useTranslate } from '@/platform/language';
import { ErrorText } from './states';
import { usePaperTheme } from './use-paper-theme';

interface Transfer {
  /** Runs work that picks files and sends them. It is busy from the first share reported. */
  run(work: (onProgress: (share: number) => void) => Promise<unknown>): Promise<void>;
  /** Shows why a file was not sent, until the next run. */
  refuse(reason: string): void;
  busy: boolean;
  /** The progress bar, or the failure. */
  status: ReactNode;
}

export function useTransfer(label: Phrase): Transfer {
  const t = useTranslate();
  const theme = usePaperTheme();
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<string>();
  return {
    async run(work) {
      setFailure(undefined);
      await work(setProgress).catch((error) => setFailure(messageFor(error, t)));
      setProgress(undefined);
    },
    refuse: setFailure,
    busy: progress !== undefined,
    status: (
      <>
        {progress !== undefined && (
          <View style={{ height: 4 }}>
            <ProgressBar theme={theme} aria-label={t(label)} progress={progress} />
          </View>
        )}
        <ErrorText message={failure} />
      </>
    ),
  };
}
