import type { TradeForm } from '@coulisses/contract/trades/catalogue';
import { mdiCalendarBlankOutline, mdiChevronDown } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { RemoveButton } from '../Button';
import type { Option } from '../Choices';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { CityPicker, useCityName } from '../pickers/CityPicker';
import { DatePicker } from '../pickers/DatePicker';
import { OptionPicker, type PickerProps } from '../pickers/OptionList';
import { TradePicker } from '../pickers/TradePicker';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Field, type FieldProps, useControlStyles, useField } from './Field';

const choose = { en: 'Choose', fr: 'Choisir' };

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  describe(value: string): string | undefined;
  picker(props: PickerProps): ReactNode;
  icon?: string;
}

/** A value that is picked and never typed. */
export function PickerField<Values extends FieldValues>({
  form,
  name,
  describe,
  picker,
  icon = mdiChevronDown,
  ...frame
}: Props<Values>): ReactNode {
  const styles = useControlStyles();
  const t = useTranslate();
  const { value, set, error } = useField<string | null | undefined, Values>(form, name);
  const [open, setOpen] = useState(false);
  const shown = (value && describe(value)) || t(choose);
  function pick(picked: string): void {
    setOpen(false);
    set(picked);
  }
  return (
    <Field {...frame} error={error}>
      <Row gap={0}>
        <Tappable
          aria-label={`${frame.label}, ${shown}`}
          onPress={() => setOpen(true)}
          style={[styles.box, { flex: 1 }, error ? styles.faulty : null]}
        >
          <Row spread>
            <Text tone={value ? 'ink' : 'muted'}>{shown}</Text>
            <Icon path={icon} size={20} tone="muted" />
          </Row>
        </Tappable>
        {frame.optional && value ? <RemoveButton name={shown} onPress={() => set(null)} /> : null}
      </Row>
      {open && picker({ title: frame.label, chosen: value, onPick: pick, onClose: () => setOpen(false) })}
    </Field>
  );
}

export function SelectField<Values extends FieldValues>({
  options,
  ...props
}: FieldProps<Values> & { options: Option[] }): ReactNode {
  const describe = (chosen: string): string | undefined => options.find(({ value }) => value === chosen)?.label;
  return (
    <PickerField {...props} describe={describe} picker={(picking) => <OptionPicker {...picking} options={options} />} />
  );
}

export function TradeField<Values extends FieldValues>({
  tradeForm,
  ...props
}: FieldProps<Values> & { tradeForm?: TradeForm }): ReactNode {
  const format = useFormat();
  return (
    <PickerField
      {...props}
      describe={(id) => format.trade(id, tradeForm)}
      picker={(picking) => <TradePicker {...picking} />}
    />
  );
}

export function CityField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const name = useCityName(useField<string | undefined, Values>(props.form, props.name).value);
  return <PickerField {...props} describe={() => name} picker={(picking) => <CityPicker {...picking} />} />;
}

export function DateField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return (
    <PickerField
      {...props}
      icon={mdiCalendarBlankOutline}
      describe={useFormat().date}
      picker={(picking) => <DatePicker {...picking} />}
    />
  );
}
