import type { Schema } from '../platform/db/schema.ts';

export function messages(_schema: Schema): void {}
