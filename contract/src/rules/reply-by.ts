/** Three weeks after the last day for applying. Both are `YYYY-MM-DD`. */
export function defaultReplyBy(lastDay: string): string {
  return new Date(Date.parse(lastDay) + 21 * 24 * 3600 * 1000).toISOString().slice(0, 10);
}
