import type { Schema } from '../platform/db/schema.ts';

export function alerts(_schema: Schema): void {}
