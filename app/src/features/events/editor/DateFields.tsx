import { maxDatesPerRun } from '@coulisses/contract/events';
import { dayMs } from '@coulisses/contract/rules/periods';
import { mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { useField } from '@/ui/form/Field';
import { NumberField } from '@/ui/form/TextField';
import { Column } from '@/ui/layout';
import { useCityName } from '@/ui/pickers/CityPicker';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { eventPhrases } from '../wording';
import { Entry } from './Entry';
import { between, type EventForm, type EventValues, shifted } from './event-form';
import { MomentField } from './MomentField';

const phrases = {
  localTime: { en: 'Times are those of the venue, in {city}.', fr: 'Les horaires sont ceux du lieu ({city}).' },
  date: { en: 'Date {number}', fr: 'Date {number}' },
  start: { en: 'Starts', fr: 'Début' },
  end: { en: 'Ends', fr: 'Fin' },
  capacity: { en: 'Capacity', fr: 'Jauge' },
  noLimit: { en: 'No limit', fr: 'Sans limite' },
  add: { en: 'Add more dates', fr: 'Ajouter des dates' },
  published: {
    en: 'A published date is cancelled or deleted from its own page.',
    fr: 'Une date publiée s’annule ou se supprime depuis sa page.',
  },
};

const usualLengthMs = 90 * 60_000;

export function DateFields({ form }: { form: EventForm }): ReactNode {
  const t = useTranslate();
  const { control, getValues } = form.fields;
  const more = useFieldArray({ control, name: 'moreDates' });
  const [cityId, firstEnd] = useWatch({ control, name: ['cityId', 'endsAt'] });
  const city = useCityName(cityId) ?? '';
  const isPublished = (at: number): boolean => Boolean(getValues(`moreDates.${at}.id`));

  /** The same evening, a day after the last. */
  function addDate(): void {
    const { startsAt, endsAt, capacity } = getValues('moreDates')?.at(-1) ?? getValues();
    more.append(
      { startsAt: shifted(startsAt, dayMs), endsAt: shifted(endsAt, dayMs), capacity },
      { shouldFocus: false },
    );
  }

  return (
    <Section title={t(eventPhrases.dates)}>
      <Column gap={12}>
        <Text kind="small" tone="muted">
          {t(phrases.localTime, { city })} {isPublished(0) && t(phrases.published)}
        </Text>
        <Entry title={t(phrases.date, { number: 1 })}>
          <OneDate form={form} prefix="" />
        </Entry>
        {more.fields.map(({ id }, at) => (
          <Entry
            key={id}
            title={t(phrases.date, { number: at + 2 })}
            onRemove={isPublished(at) ? undefined : () => more.remove(at)}
          >
            <OneDate form={form} prefix={`moreDates.${at}.`} />
          </Entry>
        ))}
        {more.fields.length + 1 < maxDatesPerRun && (
          <Button icon={mdiPlus} label={t(phrases.add)} disabled={!firstEnd} onPress={addDate} />
        )}
      </Column>
    </Section>
  );
}

function OneDate({ form, prefix }: { form: EventForm; prefix: '' | `moreDates.${number}.` }): ReactNode {
  const t = useTranslate();
  const start = useField<string | undefined, EventValues>(form, `${prefix}startsAt`);
  const end = useField<string | undefined, EventValues>(form, `${prefix}endsAt`);
  const capacity = useField(form, `${prefix}capacity`);
  const ticketed = useWatch({ control: form.fields.control, name: 'ticketed' });

  /** The end follows, so that the show keeps its length. */
  function moveStart(time: string): void {
    const length = start.value && end.value ? between(start.value, end.value) : 0;
    start.set(time);
    end.set(shifted(time, length > 0 ? length : usualLengthMs));
  }

  return (
    <>
      <MomentField label={t(phrases.start)} value={start.value} error={start.error} onChange={moveStart} />
      {start.value && <MomentField label={t(phrases.end)} value={end.value} error={end.error} onChange={end.set} />}
      {(ticketed || capacity.error) && (
        <NumberField
          optional
          form={form}
          name={`${prefix}capacity`}
          label={t(phrases.capacity)}
          placeholder={t(phrases.noLimit)}
        />
      )}
    </>
  );
}
