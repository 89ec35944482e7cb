import type { EventDetail } from '@coulisses/contract/events';
import { exportGuests } from '@coulisses/contract/orders';
import { wallTime } from '@coulisses/contract/rules/venue-time';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { messageFor } from '@/platform/api/api-error';
import { callUntyped } from '@/platform/api/client';
import { useTranslate } from '@/platform/language';
import { saveFile } from '@/platform/native/save-file';
import { toast } from '@/ui/toast';

const fileName = { en: 'guests-{day}.csv', fr: 'public-{day}.csv' };

export function useGuestExport({ id, startsAt, timeZone }: EventDetail): UseMutationResult<void, Error, void> {
  const t = useTranslate();
  return useMutation({
    async mutationFn() {
      // As bytes: decoding would drop the mark by which a spreadsheet knows that the file is UTF-8.
      const request = { params: { id }, responseType: 'arraybuffer' } as const;
      const bytes: unknown = await callUntyped(exportGuests, request);
      const day = wallTime(startsAt, timeZone).slice(0, 10);
      await saveFile(t(fileName, { day }), exportGuests.reply, bytes as ArrayBuffer);
    },
    onError: (error) => toast(messageFor(error, t)),
  });
}
