import { mdiClose, mdiMenuDown } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useTranslate } from '@/platform/language';
import { Chip } from '../Chip';
import { words } from '../words';
import type { PickerProps } from './OptionList';

interface Props<Value extends string> {
  name: string;
  /** The label of the filter's value, when it has one. */
  shown: string | undefined;
  onChange(value: Value | undefined): void;
  picker(props: PickerProps<Value>): ReactNode;
}

/** A tap opens the picker, or removes the filter once it is set. */
export function FilterChip<Value extends string>({ name, shown, onChange, picker }: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  if (shown) return <SetFilter label={shown} onRemove={() => onChange(undefined)} />;
  function pick(value: Value): void {
    setOpen(false);
    onChange(value);
  }
  return (
    <>
      <Chip label={name} endIcon={mdiMenuDown} onPress={() => setOpen(true)} />
      {open && picker({ title: name, onPick: pick, onClose: () => setOpen(false) })}
    </>
  );
}

export function SetFilter({ label, onRemove }: { label: string; onRemove(): void }): ReactNode {
  const spoken = useTranslate()(words.removeNamed, { name: label });
  return <Chip selected label={label} aria-label={spoken} endIcon={mdiClose} onPress={onRemove} />;
}
