import type { Schema } from '../platform/db/schema.ts';

export function moderation(_schema: Schema): void {}
