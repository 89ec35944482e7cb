import { mdiCalendarBlankOutline, mdiClockOutline } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Field, useControlStyles } from '@/ui/form/Field';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { DatePicker } from '@/ui/pickers/DatePicker';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { TimePicker } from './TimePicker';

const phrases = {
  choose: { en: 'Choose a day', fr: 'Choisir un jour' },
  time: { en: '{label} at, {time}', fr: '{label} à, {time}' },
};

interface Props {
  label: string;
  /** `YYYY-MM-DDTHH:mm` */
  value: string | undefined;
  error: string | undefined;
  onChange(value: string): void;
}

/** A day and a time of day, both picked. */
export function MomentField({ label, value, error, onChange }: Props): ReactNode {
  const styles = useControlStyles();
  const t = useTranslate();
  const format = useFormat();
  const [picking, setPicking] = useState<'day' | 'time'>();
  const [day, time = '20:00'] = value?.split('T') ?? [];
  const shownDay = day ? format.date(day) : t(phrases.choose);
  const box = [styles.box, error ? styles.faulty : null];
  const sheet = { title: label, onClose: () => setPicking(undefined) };

  function pick(moment: string): void {
    setPicking(undefined);
    onChange(moment);
  }

  return (
    <Field label={label} error={error}>
      <Row>
        <Tappable aria-label={`${label}, ${shownDay}`} onPress={() => setPicking('day')} style={[box, { flex: 1 }]}>
          <Row spread>
            <Text tone={day ? 'ink' : 'muted'}>{shownDay}</Text>
            <Icon path={mdiCalendarBlankOutline} size={20} tone="muted" />
          </Row>
        </Tappable>
        {day ? (
          <Tappable aria-label={t(phrases.time, { label, time })} onPress={() => setPicking('time')} style={box}>
            <Row>
              <Text>{time}</Text>
              <Icon path={mdiClockOutline} size={20} tone="muted" />
            </Row>
          </Tappable>
        ) : null}
      </Row>
      {picking === 'day' && <DatePicker {...sheet} chosen={day} onPick={(picked) => pick(`${picked}T${time}`)} />}
      {picking === 'time' && <TimePicker {...sheet} chosen={time} onPick={(picked) => pick(`${day}T${picked}`)} />}
    </Field>
  );
}
