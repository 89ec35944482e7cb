import type { Schema } from '../platform/db/schema.ts';

export function finding(_schema: Schema): void {}
