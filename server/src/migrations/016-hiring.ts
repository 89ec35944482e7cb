import type { Schema } from '../platform/db/schema.ts';

export function hiring(_schema: Schema): void {}
