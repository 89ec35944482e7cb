import type { Schema } from '../platform/db/schema.ts';

export function ownData(_schema: Schema): void {}
