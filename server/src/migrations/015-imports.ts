import type { Schema } from '../platform/db/schema.ts';

export function imports(_schema: Schema): void {}
