import { type Option, setOptionStatus } from '@coulisses/contract/hiring';
import type { OptionMove } from '@coulisses/contract/rules/option-status';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { hiringPhrases } from './wording';

const phrases = {
  refuse: { en: 'Refuse', fr: 'Refuser' },
  confirm: { en: 'Confirm the booking', fr: 'Confirmer l’engagement' },
  refuseOffer: { en: 'Refuse this offer?', fr: 'Refuser cette proposition ?' },
  refusalIsFinal: {
    en: 'Your application is withdrawn with it. This is final.',
    fr: 'Votre candidature est alors retirée. C’est définitif.',
  },
  clash: { en: 'Can you do both?', fr: 'Pouvez-vous faire les deux ?' },
  bookedWith: {
    en: 'You are already booked with {names} on some of these days.',
    fr: 'Vous avez déjà un engagement avec {names} sur certains de ces jours.',
  },
};

export function awaitsViewer({ side, status, rank }: Option): boolean {
  return side === 'person' ? status === 'requested' : rank === 1;
}

/** The answer that an option waits for from the viewer. Only an offer ever asks a second question. */
export function NextStep({ option }: { option: Option }): ReactNode {
  const t = useTranslate();
  const { run, busy } = useAction(setOptionStatus);
  const move = (status: OptionMove, fitsWith: string[] = []): Parameters<typeof run>[0] => ({
    params: { id: option.id },
    body: { status, fitsWith },
  });
  if (option.side === 'hirer') {
    return <Button kind="filled" label={t(phrases.confirm)} busy={busy} onPress={() => run(move('confirmed'))} />;
  }

  const isOffer = option.applicationId !== null;
  const inTheWay = option.clashes.filter(({ booked, fits }) => isOffer && booked && !fits);
  const names = inTheWay.map(({ hirerName }) => hirerName).join(', ');
  const bothFit = { title: t(phrases.clash), text: t(phrases.bookedWith, { names }), action: t(hiringPhrases.bothFit) };
  const final = { title: t(phrases.refuseOffer), text: t(phrases.refusalIsFinal), action: t(phrases.refuse) };
  const acceptance = move(
    'accepted',
    inTheWay.map(({ id }) => id),
  );
  return (
    <Row>
      <Button
        fill
        kind="filled"
        label={t(words.accept)}
        disabled={busy}
        onPress={() => run(acceptance, names ? bothFit : undefined)}
      />
      <Button
        fill
        label={t(phrases.refuse)}
        disabled={busy}
        onPress={() => run(move('refused'), isOffer ? final : undefined)}
      />
    </Row>
  );
}
