import type { Endpoint, Params } from '@coulisses/contract/core/endpoint';
import { useMutation } from '@tanstack/react-query';
import { messageFor } from '@/platform/api/api-error';
import { callUntyped } from '@/platform/api/client';
import { useTranslate } from '@/platform/language';
import { saveFile } from '@/platform/native/save-file';
import { toast } from './toast';

interface Download<E extends Endpoint> {
  run(params: Params<E>, fileName: string): void;
  busy: boolean;
}

/** Saves the file that an endpoint answers with. */
export function useDownload<E extends Endpoint & { reply: string }>(endpoint: E): Download<E> {
  const t = useTranslate();
  const { mutate, isPending } = useMutation({
    async mutationFn({ params, fileName }: { params: Params<E>; fileName: string }) {
      // As bytes: decoding would drop the mark by which a spreadsheet knows that the file is UTF-8.
      const bytes: unknown = await callUntyped(endpoint, { params, responseType: 'arraybuffer' });
      await saveFile(fileName, endpoint.reply, bytes as ArrayBuffer);
    },
    onError: (error) => toast(messageFor(error, t)),
  });
  return { run: (params, fileName) => mutate({ params, fileName }), busy: isPending };
}
