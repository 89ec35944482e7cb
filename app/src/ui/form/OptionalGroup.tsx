import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import { Toggle } from './ChoiceField';
import type { FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps<Values>, PropsWithChildren {
  /** The group's value when it is first switched on. */
  blank: object;
  /** What the endpoint takes for "none". */
  absent: null | undefined;
}

/** Fields behind a switch. Switching off and on again brings back what was typed. */
export function OptionalGroup<Values extends FieldValues>({
  form: { fields },
  name,
  blank,
  absent,
  children,
  ...labels
}: Props<Values>): ReactNode {
  const [on, setOn] = useState(() => Boolean(fields.getValues(name)));
  const setAside = useRef(blank);
  function toggle(next: boolean): void {
    if (!next) setAside.current = { ...fields.getValues(name) };
    fields.unregister(name, { keepDefaultValue: true });
    fields.setValue(name, (next ? setAside.current : absent) as PathValue<Values, Path<Values>>, { shouldDirty: true });
    setOn(next);
  }
  return (
    <>
      <Toggle {...labels} value={on} onChange={toggle} />
      {on && children}
    </>
  );
}
