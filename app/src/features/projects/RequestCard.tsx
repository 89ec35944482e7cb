import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { radius, themedStyles } from '@/ui/theme';
import { words } from '@/ui/words';

const phrases = {
  accept: { en: 'Accept', fr: 'Accepter' },
  confirm: { en: 'Confirm', fr: 'Confirmer' },
};

interface Props extends PropsWithChildren {
  question: string;
  /** One accepts what is offered, and confirms what is claimed. */
  yes: 'accept' | 'confirm';
  busy: boolean;
  onYes(): unknown;
  onNo(): unknown;
}

/** A question and its two answers, above which stands whoever or whatever it is about. */
export function RequestCard({ question, yes, busy, onYes, onNo, children }: Props): ReactNode {
  const t = useTranslate();
  return (
    <Column role="group" aria-label={question} style={useStyles().card}>
      {children}
      <Text style={{ marginBottom: 12 }}>{question}</Text>
      <Row>
        <Button fill kind="filled" label={t(phrases[yes])} disabled={busy} onPress={onYes} />
        <Button fill label={t(words.decline)} disabled={busy} onPress={onNo} />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: 16,
    paddingTop: 6,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius,
    backgroundColor: colors.surface,
  },
}));
