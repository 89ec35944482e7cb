import { type Sales as Figures, getSales } from '@coulisses/contract/orders';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { eventPhrases } from '@/features/events/wording';
import { useRead } from '@/platform/api/hooks';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Column, Hairline, Row } from '@/ui/layout';
import { Body, Loaded } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { ErrorText } from '@/ui/states';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';

const phrases = {
  sold: {
    en: '{sold, plural, one {# place} other {# places}} booked',
    fr: '{sold, plural, one {# place réservée} other {# places réservées}}',
  },
  left: {
    en: '{left, number} left of {capacity, number}',
    fr: '{left, plural, one {# place libre} other {# places libres}} sur {capacity, number}',
  },
  held: { en: 'Being booked', fr: 'En cours de réservation' },
  admitted: { en: 'Came in', fr: 'Entrées' },
  waiting: { en: 'On the waiting list', fr: 'En liste d’attente' },
  takings: { en: 'Takings', fr: 'Recette' },
  paidOnline: { en: 'Paid by card, before fees', fr: 'Payé par carte, avant frais' },
  takenAtDoor: { en: 'Taken at the door', fr: 'Encaissé sur place' },
  dueAtDoor: { en: 'Still due at the door', fr: 'À encaisser sur place' },
  refunded: { en: 'Refunded', fr: 'Remboursé' },
  openRefunds: {
    en: '{count, plural, one {# refund is} other {# refunds are}} not settled yet. See the guest list.',
    fr: '{count, plural, one {# remboursement n’a} other {# remboursements n’ont}} pas encore abouti. Voyez la liste du public.',
  },
};

export function Sales({ eventId }: { eventId: string }): ReactNode {
  const query = useRead(getSales, { params: { id: eventId }, refetchInterval: 15_000 });
  return <Loaded query={query}>{(sales) => <Report sales={sales} />}</Loaded>;
}

function Report({ sales }: { sales: Figures }): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const format = useFormat();
  const { sold, capacity, placesRemaining, currency, byCategory, openRefunds } = sales;
  const money = (amount: number): string => format.money(amount, currency);
  return (
    <Body>
      <Column gap={8}>
        <Text kind="headline">{t(phrases.sold, { sold })}</Text>
        {capacity !== null && (
          <>
            <View style={styles.gauge}>
              <View style={[styles.filled, { width: `${(100 * sold) / capacity}%` }]} />
            </View>
            <Text tone="muted">{t(phrases.left, { left: placesRemaining ?? 0, capacity })}</Text>
          </>
        )}
        <Ledger lines={(['held', 'waiting', 'admitted'] as const).map((key) => [t(phrases[key]), sales[key]])} />
      </Column>
      <Section title={t(phrases.takings)}>
        <Ledger
          lines={(['paidOnline', 'takenAtDoor', 'dueAtDoor', 'refunded'] as const).map((key) => [
            t(phrases[key]),
            money(sales[key]),
          ])}
        />
        {openRefunds > 0 && <ErrorText message={t(phrases.openRefunds, { count: openRefunds })} />}
      </Section>
      {byCategory.length > 0 && (
        <Section title={t(eventPhrases.prices)}>
          <Ledger lines={byCategory.map(({ category, price, sold }) => [dotted(category, money(price)), sold])} />
        </Section>
      )}
    </Body>
  );
}

function Ledger({ lines }: { lines: [label: string, figure: string | number][] }): ReactNode {
  return (
    <Column>
      {lines.map(([label, figure]) => (
        <Fragment key={label}>
          <Hairline />
          <Row spread style={{ paddingVertical: 8 }}>
            <Text tone="muted">{label}</Text>
            <Text kind="strong">{figure}</Text>
          </Row>
        </Fragment>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  gauge: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.hairline },
  filled: { height: 8, backgroundColor: colors.accent },
}));
