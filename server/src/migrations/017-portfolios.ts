import type { Schema } from '../platform/db/schema.ts';

export function portfolios(_schema: Schema): void {}
