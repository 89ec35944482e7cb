import { locales, type Phrase } from '@coulisses/contract/core/language';
import { addDays, includesDay, type Period } from '@coulisses/contract/rules/periods';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { localDate, useFormat } from '@/platform/format';
import { useLanguage, useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text, type Tone } from '@/ui/Text';
import { themedStyles, touchTarget } from '@/ui/theme';
import { stateLabels } from './wording';

/** Where they overlap, the first shows. */
const marks = ['booked', 'busy', 'option'] as const;
type Mark = (typeof marks)[number];
type Days = Partial<Record<Mark, Period[]>>;

const tones: Record<Mark | 'free', Tone> = { booked: 'background', busy: 'background', option: 'accent', free: 'ink' };

const phrases = {
  earlier: { en: 'Previous month', fr: 'Mois précédent' },
  later: { en: 'Next month', fr: 'Mois suivant' },
} satisfies Record<string, Phrase>;

const monthOf = (day: string): string => `${day.slice(0, 7)}-01`;

/** From the Monday on or before the first of the month. */
function weeksOf(month: string): string[][] {
  const monday = addDays(month, -((new Date(month).getUTCDay() + 6) % 7));
  const week = (n: number): string[] => Array.from({ length: 7 }, (_, day) => addDays(monday, 7 * n + day));
  return [0, 1, 2, 3, 4, 5].map(week).filter((days) => days.some((day) => monthOf(day) === month));
}

interface Props {
  days: Days;
  /** Makes each day to come a button. */
  onPick?(day: string): void;
}

export function MonthCalendar({ days, onPick }: Props): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const locale = locales[useLanguage()];
  const today = localDate(new Date());
  const [month, setMonth] = useState(monthOf(today));
  const weeks = weeksOf(month);
  const named = (day: string, parts: Intl.DateTimeFormatOptions): string =>
    new Intl.DateTimeFormat(locale, { ...parts, timeZone: 'UTC' }).format(new Date(day));
  return (
    <Column gap={2}>
      <Row gap={0}>
        <Text kind="name" aria-live="polite" style={styles.month}>
          {named(month, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon={mdiChevronLeft}
          label={t(phrases.earlier)}
          disabled={month <= today}
          onPress={() => setMonth(monthOf(addDays(month, -1)))}
        />
        <IconButton
          icon={mdiChevronRight}
          label={t(phrases.later)}
          onPress={() => setMonth(monthOf(addDays(month, 31)))}
        />
      </Row>
      <Row gap={0} aria-hidden>
        {weeks[0]?.map((day) => (
          <Text key={day} centred kind="eyebrow" tone="muted" style={styles.weekday}>
            {named(day, { weekday: 'narrow' })}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={0}>
          {week.map((day) =>
            monthOf(day) === month ? (
              <Day key={day} day={day} past={day < today} days={days} onPick={onPick} />
            ) : (
              <View key={day} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
      <Row wrap gap={16} style={styles.legend}>
        {marks
          .filter((mark) => days[mark])
          .map((mark) => (
            <Row key={mark} gap={6}>
              <View style={[styles.swatch, styles[mark]]} />
              <Text kind="small" tone="muted">
                {t(stateLabels[mark])}
              </Text>
            </Row>
          ))}
      </Row>
    </Column>
  );
}

function Day({ day, past, days, onPick }: Props & { day: string; past: boolean }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const styles = useStyles();
  const mark = (!past && marks.find((each) => includesDay(days[each] ?? [], day))) || 'free';
  const label = `${format.date(day)}, ${t(stateLabels[mark])}`;
  const face = (
    <View style={[styles.face, mark !== 'free' && styles[mark]]}>
      <Text kind={mark === 'free' ? 'body' : 'strong'} tone={past ? 'muted' : tones[mark]} maxFontSizeMultiplier={1.5}>
        {Number(day.slice(8))}
      </Text>
    </View>
  );
  if (onPick && !past && mark !== 'booked') {
    return (
      <Tappable aria-label={label} onPress={() => onPick(day)} style={styles.cell}>
        {face}
      </Tappable>
    );
  }
  return (
    <View accessible role="img" aria-label={label} aria-hidden={past} style={styles.cell}>
      {face}
    </View>
  );
}

// Each mark has its own shape as well as its colour.
const useStyles = themedStyles((colors) => ({
  month: { flex: 1, textTransform: 'capitalize' },
  weekday: { flex: 1, paddingBottom: 4 },
  cell: { flex: 1, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
  face: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center' },
  legend: { marginTop: 8 },
  swatch: { width: 14, height: 14 },
  booked: { borderRadius: 4, backgroundColor: colors.confirmed },
  busy: { borderRadius: 19, backgroundColor: colors.ink },
  option: { borderRadius: 19, borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.accent },
}));
