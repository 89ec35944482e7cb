import { type RawBuilder, type SqlBool, sql } from 'kysely';
import { facetToken } from './tokens.ts';

// A radius is searched in two steps: the index gives the entries of the grid's nearby cells, and SQL measures each.

const earthRadiusKm = 6371;
/** Cells to a degree, in a fine grid and a coarse one. */
const grids = [5, 1];
const mostFineCells = 60;

export interface Point {
  latitude: number;
  longitude: number;
}

export interface Area extends Point {
  radiusKm: number;
}

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function onSphere({ latitude, longitude }: Point): Record<'x' | 'y' | 'z', number> {
  const [north, east] = [radians(latitude), radians(longitude)];
  return { x: Math.cos(north) * Math.cos(east), y: Math.cos(north) * Math.sin(east), z: Math.sin(north) };
}

export function distanceKm(from: Point, to: Point): number {
  const [a, b] = [onSphere(from), onSphere(to)];
  return earthRadiusKm * Math.acos(Math.min(1, a.x * b.x + a.y * b.y + a.z * b.z));
}

function cellToken(grid: number, row: number, column: number): string {
  const columns = 360 * grid;
  return facetToken('cell', `${grid}_${row}_${(column + columns) % columns}`);
}

export function cellsAt({ latitude, longitude }: Point): string[] {
  return grids.map((grid) => cellToken(grid, Math.floor(latitude * grid), Math.floor(longitude * grid)));
}

export function cellsCovering({ latitude, longitude, radiusKm }: Area): string[] {
  const height = radiusKm / earthRadiusKm / radians(1);
  const width = height / Math.cos(radians(Math.min(Math.abs(latitude) + height, 85)));
  const [fine = [], coarse = []] = grids.map((grid) => {
    const span = (centre: number, reach: number): number[] => {
      const first = Math.floor((centre - reach) * grid);
      return Array.from({ length: Math.floor((centre + reach) * grid) - first + 1 }, (_, step) => first + step);
    };
    return span(latitude, height).flatMap((row) =>
      span(longitude, width).map((column) => cellToken(grid, row, column)),
    );
  });
  return fine.length <= mostFineCells ? fine : coarse;
}

/** An area as SQL measures it: the points of the unit sphere whose product with its centre reaches `rim`. */
export type Cap = Record<'x' | 'y' | 'z' | 'rim', number>;

export function capOf(area: Area): Cap {
  return { ...onSphere(area), rim: Math.cos(area.radiusKm / earthRadiusKm) };
}

/** A condition on a row of `searchEntries`. */
export function liesIn({ x, y, z, rim }: Cap): RawBuilder<SqlBool> {
  return sql`x * ${x} + y * ${y} + z * ${z} >= ${rim}`;
}

/** For a list with an order of its own: the thing whose id is in this column is in the area. */
export function isInArea(column: string, cap: Cap): RawBuilder<SqlBool> {
  return sql`exists (select 1 from "searchEntries" entry where entry.id = ${sql.ref(column)} and ${liesIn(cap)})`;
}
