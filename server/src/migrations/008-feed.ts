import type { Schema } from '../platform/db/schema.ts';

export function feed(_schema: Schema): void {}
