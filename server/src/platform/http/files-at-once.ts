import { tooManyFilesAtOnce } from '@coulisses/contract/uploads';
import { Refusal } from '../refusal.ts';

/** The app sends one at a time. */
export const maxFilesAtOnce = 8;

/** A file is held in memory while it is checked, so each process bounds how many one account has there. */
export function limitFilesAtOnce(): <Result>(accountId: string, receive: () => Promise<Result>) => Promise<Result> {
  const underWay = new Map<string, number>();
  function count(accountId: string, change: 1 | -1): void {
    const total = (underWay.get(accountId) ?? 0) + change;
    if (total > 0) underWay.set(accountId, total);
    else underWay.delete(accountId);
  }
  return (accountId, receive) => {
    if (underWay.get(accountId) === maxFilesAtOnce) throw new Refusal(tooManyFilesAtOnce);
    count(accountId, 1);
    return receive().finally(() => count(accountId, -1));
  };
}
