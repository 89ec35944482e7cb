import type { Schema } from '../platform/db/schema.ts';

export function projects(_schema: Schema): void {}
