import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Choices, type Option } from '@/ui/Choices';
import { Field } from '@/ui/form/Field';
import type { PickerProps } from '@/ui/pickers/OptionList';
import { Sheet } from '@/ui/Sheet';
import { margin } from '@/ui/theme';

const phrases = {
  hour: { en: 'Hour', fr: 'Heure' },
  minutes: { en: 'Minutes', fr: 'Minutes' },
  choose: { en: 'Choose {time}', fr: 'Choisir {time}' },
};

function dial(length: number, step: number): Option[] {
  return Array.from({ length }, (_, at) => String(at * step).padStart(2, '0')).map((value) => ({
    value,
    label: value,
  }));
}

const hours = dial(24, 1);
const minutes = dial(12, 5);

/** Values are `HH:mm`, in no time zone. */
export function TimePicker({ title, chosen, onPick, onClose }: PickerProps & { chosen: string }): ReactNode {
  const t = useTranslate();
  const [hour, setHour] = useState(chosen.slice(0, 2));
  const [minute, setMinute] = useState(chosen.slice(3));
  const time = `${hour}:${minute}`;
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={{ gap: 16, paddingHorizontal: margin, paddingBottom: 12 }}>
        <Field label={t(phrases.hour)}>
          <Choices label={t(phrases.hour)} options={hours} chosen={hour} onPick={setHour} />
        </Field>
        <Field label={t(phrases.minutes)}>
          <Choices label={t(phrases.minutes)} options={minutes} chosen={minute} onPick={setMinute} />
        </Field>
        <Button kind="filled" label={t(phrases.choose, { time })} onPress={() => onPick(time)} />
      </ScrollView>
    </Sheet>
  );
}
