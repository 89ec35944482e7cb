import * as z from 'zod';

/** The character limit that the contract sets at a dotted path, so that no screen states it a second time. */
export function maxLengthAt(schema: z.core.$ZodType | undefined, path: string): number | undefined {
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable || schema instanceof z.ZodDefault) {
    return maxLengthAt(schema.unwrap(), path);
  }
  const [key = '', ...rest] = path.split('.');
  if (schema instanceof z.ZodObject) return maxLengthAt(schema.shape[key], rest.join('.'));
  if (schema instanceof z.ZodArray) return maxLengthAt(schema.element, rest.join('.'));
  if (schema instanceof z.ZodRecord) return maxLengthAt(schema.valueType, rest.join('.'));
  return schema instanceof z.ZodString ? (schema.meta()?.maxLength as number | undefined) : undefined;
}
