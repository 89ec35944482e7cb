import type { Endpoint, Request } from '@coulisses/contract/core/endpoint';
import { messageFor } from '@/platform/api/api-error';
import { useWrite, type WriteOptions } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { confirm, type Question } from './confirm';
import { toast } from './toast';

interface Action<E extends Endpoint> {
  /** With a question, it asks first. */
  run(request: Request<E>, question?: Question): Promise<void>;
  busy: boolean;
}

/** A write behind a button, where there is no form to show a failure in. */
export function useAction<E extends Endpoint>(endpoint: E, onSuccess?: WriteOptions<E>['onSuccess']): Action<E> {
  const t = useTranslate();
  const write = useWrite(endpoint, { onSuccess, onError: (error) => toast(messageFor(error, t)) });
  return {
    async run(request, question) {
      if (!question || (await confirm(question))) write.mutate(request);
    },
    busy: write.isPending,
  };
}
