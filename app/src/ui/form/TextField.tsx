import { parseAmount } from '@coulisses/contract/rules/money';
import { textLength } from '@coulisses/contract/rules/text-length';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { useLanguage } from '@/platform/language';
import { Text } from '../Text';
import { useColors } from '../theme';
import { Field, type FieldProps, type Labelled, useControlStyles, useField } from './Field';
import { maxLengthAt } from './max-length';

type InputOptions = Pick<
  TextInputProps,
  | 'placeholder'
  | 'inputMode'
  | 'autoComplete'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'onSubmitEditing'
  | 'submitBehavior'
> & {
  /** Makes it a box of about this many lines. */
  lines?: number;
};

export const webAddressInput: InputOptions = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false };

interface InputProps extends Labelled, InputOptions {
  value: string;
  onChangeText(text: string): void;
  error?: string;
  limit?: number;
  inputRef?(input: unknown): void;
}

/** Shows only near the limit. */
export function LengthCount({ text, limit }: { text: string; limit: number }): ReactNode {
  const near = limit * 0.8;
  const length = text.length > near ? textLength(text) : 0;
  return length > near && <Text kind="small" tone={length > limit ? 'accent' : 'muted'}>{`${length} / ${limit}`}</Text>;
}

/** A labelled text box. It counts characters near the limit and never cuts what is typed or pasted. */
export function Input({ label, hint, optional, error, limit, lines, inputRef, ...input }: InputProps): ReactNode {
  const styles = useControlStyles();
  const { muted } = useColors();
  const count = limit ? <LengthCount text={input.value} limit={limit} /> : null;
  return (
    <Field label={label} hint={hint} optional={optional} error={error} aside={count}>
      <TextInput
        {...input}
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        multiline={Boolean(lines)}
        placeholderTextColor={muted}
        style={[
          styles.box,
          styles.text,
          lines ? { minHeight: lines * 22 + 26, textAlignVertical: 'top' } : null,
          error ? styles.faulty : null,
        ]}
      />
    </Field>
  );
}

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputOptions {
  /** Sends null for an empty box. */
  nullable?: boolean;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  nullable,
  ...props
}: TextFieldProps<Values>): ReactNode {
  const { value, set, error, ref } = useField<string | null | undefined, Values>(form, name);
  const change = (text: string): void => set(nullable && text.trim() === '' ? null : text);
  return (
    <Input
      {...props}
      value={value ?? ''}
      onChangeText={change}
      error={error}
      limit={maxLengthAt(form.schema, name)}
      inputRef={ref}
    />
  );
}

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputOptions {
  /** Money is typed in units and kept in minor units. Anything else is a whole number. */
  money?: boolean;
}

/** Keeps what was typed on screen, and gives the form a number, null when empty, or NaN when unreadable. */
export function NumberField<Values extends FieldValues>({
  form,
  name,
  money,
  ...props
}: NumberFieldProps<Values>): ReactNode {
  const { value, set, error, ref } = useField<number | null | undefined, Values>(form, name);
  const point = useLanguage() === 'fr' ? ',' : '.';
  const [typed, setTyped] = useState(() => {
    if (value === null || value === undefined || Number.isNaN(value)) return '';
    return money ? (value / 100).toFixed(value % 100 ? 2 : 0).replace('.', point) : String(value);
  });
  function change(text: string): void {
    setTyped(text);
    if (text.trim() === '') set(null);
    else if (money) set(parseAmount(text));
    else set(/^\s*\d+\s*$/.test(text) ? Number(text) : Number.NaN);
  }
  return (
    <Input
      inputMode={money ? 'decimal' : 'numeric'}
      {...props}
      value={typed}
      onChangeText={change}
      error={error}
      inputRef={ref}
    />
  );
}
