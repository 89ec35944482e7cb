/** Gives epoch milliseconds. Nothing else reads the time, so that tests can move it. */
export type Clock = () => number;

export const second = 1000;
export const minute = 60 * second;
export const hour = 60 * minute;
export const day = 24 * hour;

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
