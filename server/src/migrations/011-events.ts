import type { Schema } from '../platform/db/schema.ts';

export function events(_schema: Schema): void {}
