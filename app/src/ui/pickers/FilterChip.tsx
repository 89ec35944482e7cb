import { type Field, fieldLabels } from '@coulisses/contract/fields';
import { mdiClose, mdiMenuDown } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Chip } from '../Chip';
import { optionsFrom } from '../Choices';
import { words } from '../words';
import { CityPicker, useCityName } from './CityPicker';
import { OptionPicker, type PickerProps } from './OptionList';
import { TradePicker } from './TradePicker';

interface Props<Value extends string> {
  name: string;
  /** The label of the filter's value, when it has one. */
  shown: string | undefined;
  onChange(value: Value | undefined): void;
  picker(props: PickerProps<Value>): ReactNode;
}

/** A tap opens the picker, or removes the filter once it is set. */
export function FilterChip<Value extends string>({ name, shown, onChange, picker }: Props<Value>): ReactNode {
  const t = useTranslate();
  const [open, setOpen] = useState(false);
  if (shown) {
    return (
      <Chip
        selected
        label={shown}
        aria-label={t(words.removeNamed, { name: shown })}
        endIcon={mdiClose}
        onPress={() => onChange(undefined)}
      />
    );
  }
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

export interface CommonFilters {
  cityId?: string;
  field?: Field;
  tradeId?: string;
}

/** The city, field and trade filters that searches and listings share. */
export function CommonFilterChips({
  filters,
  onChange,
}: {
  filters: CommonFilters;
  onChange(change: CommonFilters): void;
}): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { cityId, field, tradeId } = filters;
  return (
    <>
      <FilterChip
        name={t(words.city)}
        shown={useCityName(cityId)}
        onChange={(cityId) => onChange({ cityId })}
        picker={(props) => <CityPicker {...props} />}
      />
      <FilterChip<Field>
        name={t(words.field)}
        shown={field && t(fieldLabels[field])}
        onChange={(field) => onChange({ field })}
        picker={(props) => <OptionPicker {...props} options={optionsFrom(fieldLabels, t)} />}
      />
      <FilterChip
        name={t(words.trade)}
        shown={tradeId && format.trade(tradeId)}
        onChange={(tradeId) => onChange({ tradeId })}
        picker={(props) => <TradePicker {...props} />}
      />
    </>
  );
}
