import { getMyAvailability, type OwnAvailability, setMyAvailability } from '@coulisses/contract/availability';
import { includesDay, mergePeriods, type Period, withoutPeriods } from '@coulisses/contract/rules/periods';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/platform/api/hooks';
import { localDate, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Choices, optionsFrom } from '@/ui/Choices';
import { ToggleField } from '@/ui/form/ChoiceField';
import { Field, useField } from '@/ui/form/Field';
import { FormBody } from '@/ui/form/FormBody';
import { useForm } from '@/ui/form/use-form';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { MonthCalendar } from './MonthCalendar';
import { availabilityPhrases } from './wording';

const modes = {
  day: { en: 'Day by day', fr: 'Jour par jour' },
  period: { en: 'A whole period', fr: 'Toute une période' },
};

const phrases = {
  findable: { en: 'Be found by date', fr: 'Apparaître dans les recherches par date' },
  privacy: {
    en: 'Others see only free, under option or busy: never for whom, or why.',
    fr: 'On ne voit que libre, sous option ou indisponible : jamais pour qui, ni pourquoi.',
  },
  busy: { en: 'Days when you are busy', fr: 'Vos jours d’indisponibilité' },
  day: { en: 'Tap a day to mark it, or to free it.', fr: 'Touchez un jour pour le marquer, ou le libérer.' },
  period: { en: 'Tap the first day, then the last.', fr: 'Touchez le premier jour, puis le dernier.' },
  begun: { en: 'From {date}: now tap the last day.', fr: 'À partir du {date} : touchez le dernier jour.' },
};

export function AvailabilityScreen(): ReactNode {
  return (
    <Screen title={useTranslate()(availabilityPhrases.title)}>
      <Fresh query={useRead(getMyAvailability)}>{(loaded) => <Editor saved={loaded} />}</Fresh>
    </Screen>
  );
}

function Editor({ saved }: { saved: OwnAvailability }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const today = localDate(new Date());
  const form = useForm(setMyAvailability, {
    defaults: { findable: saved.findable, busy: saved.busy.filter(({ to }) => to >= today) },
    onSaved: goBack,
  });
  const busy = useField<Period[], { findable: boolean; busy: Period[] }>(form, 'busy');
  const [mode, setMode] = useState<keyof typeof modes>('day');
  const [first, setFirst] = useState<string>();

  function pick(day: string): void {
    const start = first ?? day;
    const period = start < day ? { from: start, to: day } : { from: day, to: start };
    // The second tap does to the whole period what the first did to its day.
    const marking = includesDay(busy.value, start) === Boolean(first);
    busy.set(marking ? mergePeriods([...busy.value, period]) : withoutPeriods(busy.value, [period]));
    setFirst(mode === 'period' && !first ? day : undefined);
  }

  return (
    <FormBody form={form}>
      <ToggleField form={form} name="findable" label={t(phrases.findable)} hint={t(phrases.privacy)} />
      <Field label={t(phrases.busy)} error={busy.error}>
        <Choices
          label={t(phrases.busy)}
          options={optionsFrom(modes, t)}
          chosen={mode}
          onPick={(next) => {
            setMode(next);
            setFirst(undefined);
          }}
        />
        <Text kind="small" tone="muted" aria-live="polite">
          {first ? t(phrases.begun, { date: format.date(first) }) : t(phrases[mode])}
        </Text>
        <MonthCalendar days={{ booked: saved.booked, busy: busy.value, option: saved.option }} onPick={pick} />
      </Field>
    </FormBody>
  );
}
