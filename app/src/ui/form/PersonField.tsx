import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PersonPicker } from '../pickers/PersonPicker';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** Holds the id of someone found by search. It starts empty. */
export function PersonField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const [name, setName] = useState<string>();
  return (
    <PickerField
      {...props}
      describe={() => name}
      picker={({ title, onPick, onClose }) => (
        <PersonPicker
          title={title}
          onClose={onClose}
          onPick={({ id, displayName }) => {
            setName(displayName);
            onPick(id);
          }}
        />
      )}
    />
  );
}
