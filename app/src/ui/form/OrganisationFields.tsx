import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useManagedOrganisations, useMe } from '@/platform/session/use-me';
import { Choices, type Option } from '../Choices';
import { ChoiceField } from './ChoiceField';
import { Field, type FieldProps, useField } from './Field';

function useManagedOptions(): Option[] {
  return useManagedOrganisations().map(({ id, name }) => ({ value: id, label: name }));
}

/** One of the organisations that the person runs. */
export function OrganisationField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return <ChoiceField {...props} options={useManagedOptions()} />;
}

/** The same, or null for the person's own name. Someone who runs none is not asked. */
export function ActingAsField<Values extends FieldValues>({ form, name, label }: FieldProps<Values>): ReactNode {
  const { id: ownId, profile } = useMe();
  const managed = useManagedOptions();
  const { value, set, error } = useField<string | null, Values>(form, name);
  if (managed.length === 0) return null;
  return (
    <Field label={label} error={error}>
      <Choices
        label={label}
        options={[{ value: ownId, label: profile.displayName }, ...managed]}
        chosen={value ?? ownId}
        onPick={(id) => set(id === ownId ? null : id)}
      />
    </Field>
  );
}
