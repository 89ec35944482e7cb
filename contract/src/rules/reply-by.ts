import { addDays } from './periods.ts';

/** Three weeks after the last day for applying. Both are `YYYY-MM-DD`. */
export function defaultReplyBy(lastDay: string): string {
  return addDays(lastDay, 21);
}
