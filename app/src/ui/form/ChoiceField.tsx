import { mdiCheckboxBlankOutline, mdiCheckboxMarked } from '@mdi/js';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Switch } from 'react-native-paper';
import { Choices, type Option } from '../Choices';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Column } from '../layout';
import { ErrorText } from '../states';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { touchTarget } from '../theme';
import { usePaperTheme } from '../use-paper-theme';
import { Field, type FieldProps, type Labelled, useField } from './Field';

/** One option, or several when the field holds a list. An optional one is unset by a second tap. */
export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  options,
  ...frame
}: FieldProps<Values> & { options: Option[] }): ReactNode {
  const { value, set, error } = useField<string | string[] | null, Values>(form, name);
  function pick(picked: string): void {
    if (Array.isArray(value))
      set(value.includes(picked) ? value.filter((item) => item !== picked) : [...value, picked]);
    else set(frame.optional && value === picked ? null : picked);
  }
  return (
    <Field {...frame} error={error}>
      <Choices label={frame.label} options={options} chosen={value} onPick={pick} />
    </Field>
  );
}

interface CheckRowProps {
  label: string;
  detail?: string;
  checked: boolean;
  onPress(): void;
}

export function CheckRow({ label, detail, checked, onPress }: CheckRowProps): ReactNode {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      style={{ flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: touchTarget }}
    >
      <Icon path={checked ? mdiCheckboxMarked : mdiCheckboxBlankOutline} tone={checked ? 'accent' : 'muted'} />
      <Column fill>
        <Text>{label}</Text>
        {detail && (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
    </Tappable>
  );
}

export function CheckField<Values extends FieldValues>({ form, name, label }: FieldProps<Values>): ReactNode {
  const { value, set, error } = useField<boolean, Values>(form, name);
  return (
    <Column>
      <CheckRow label={label} checked={value} onPress={() => set(!value)} />
      <ErrorText message={error} />
    </Column>
  );
}

export function Toggle({
  label,
  hint,
  value,
  onChange,
}: Labelled & { value: boolean; onChange(value: boolean): void }): ReactNode {
  return (
    <ListRow
      title={label}
      detail={hint}
      end={<Switch theme={usePaperTheme()} aria-label={label} value={value} onValueChange={onChange} />}
    />
  );
}

export function ToggleField<Values extends FieldValues>({ form, name, ...labels }: FieldProps<Values>): ReactNode {
  const { value, set } = useField<boolean | undefined, Values>(form, name);
  return <Toggle {...labels} value={value ?? false} onChange={set} />;
}
