/** A run of calendar days, as `YYYY-MM-DD`, with both ends included. */
export interface Period {
  from: string;
  to: string;
}

export const dayMs = 86_400_000;

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * dayMs).toISOString().slice(0, 10);
}

export function overlap(one: Period, other: Period): boolean {
  return one.from <= other.to && other.from <= one.to;
}

export function includesDay(periods: Period[], day: string): boolean {
  return periods.some(({ from, to }) => from <= day && day <= to);
}

/** The same days, in order, in as few periods as can hold them. */
export function mergePeriods(periods: Period[]): Period[] {
  const merged: Period[] = [];
  for (const { from, to } of [...periods].sort((one, other) => Date.parse(one.from) - Date.parse(other.from))) {
    const last = merged[merged.length - 1];
    if (!last || from > addDays(last.to, 1)) merged.push({ from, to });
    else if (to > last.to) last.to = to;
  }
  return merged;
}

/** The days of `periods` that are in none of `removed`. */
export function withoutPeriods(periods: Period[], removed: Period[]): Period[] {
  const cut = (period: Period, gap: Period): Period[] =>
    overlap(period, gap)
      ? [
          { from: period.from, to: addDays(gap.from, -1) },
          { from: addDays(gap.to, 1), to: period.to },
        ].filter(({ from, to }) => from <= to)
      : [period];
  return removed.reduce((left, gap) => left.flatMap((period) => cut(period, gap)), mergePeriods(periods));
}
