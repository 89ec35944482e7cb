import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslate } from '@/platform/language';
import { Column, Row } from '../layout';
import { ErrorText } from '../states';
import { Text } from '../Text';
import { radius, themedStyles, typography } from '../theme';
import type { Form } from './use-form';

const optionalLabel = { en: 'optional', fr: 'facultatif' };

export interface Labelled {
  label: string;
  hint?: string;
  optional?: boolean;
}

export interface FieldProps<Values extends FieldValues> extends Labelled {
  form: Form<Values>;
  name: Path<Values>;
}

interface Binding<Value> {
  value: Value;
  set(value: Value): void;
  error: string | undefined;
  /** Lets the form bring the first faulty field into view. */
  ref(control: unknown): void;
}

export function useField<Value, Values extends FieldValues>(form: Form<Values>, name: Path<Values>): Binding<Value> {
  const { field, fieldState } = useController({ control: form.fields.control, name });
  return { value: field.value as Value, set: field.onChange, error: fieldState.error?.message, ref: field.ref };
}

interface FrameProps extends Labelled, PropsWithChildren {
  error?: string;
  /** At the end of the label's line, such as a count. */
  aside?: ReactNode;
}

/** A control's label above it, and its error or its hint below. */
export function Field({ label, hint, optional, error, aside, children }: FrameProps): ReactNode {
  const t = useTranslate();
  return (
    <Column gap={6}>
      <Row spread>
        <Text kind="smallStrong">
          {label}
          {optional && <Text kind="small" tone="muted">{` · ${t(optionalLabel)}`}</Text>}
        </Text>
        {aside}
      </Row>
      {children}
      <ErrorText message={error} />
      {hint && !error && (
        <Text kind="small" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useControlStyles = themedStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: `${colors.muted}B0`,
    borderRadius: radius,
    backgroundColor: colors.surface,
  },
  // Under 16 px, Safari zooms the page on focus.
  text: { ...typography.body, fontSize: 16, color: colors.ink },
  faulty: { borderColor: colors.accent },
}));
