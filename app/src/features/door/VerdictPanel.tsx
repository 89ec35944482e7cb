import type { Phrase } from '@coulisses/contract/core/language';
import type { ScanOutcome } from '@coulisses/contract/door';
import type { EventCard } from '@coulisses/contract/events';
import { clockTime } from '@coulisses/contract/rules/venue-time';
import { mdiCheckCircle, mdiClose, mdiCloseOctagon } from '@mdi/js';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useVenueTime } from '@/features/events/wording';
import { dotted, useFormat } from '@/platform/format';
import { useLanguage, useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { margin, radius, useColors } from '@/ui/theme';
import { words } from '@/ui/words';
import type { Verdict } from './door';
import { ticketLine } from './wording';

const headings: Record<ScanOutcome, Phrase> = {
  admitted: { en: 'Admitted', fr: 'Entrée validée' },
  'already-used': { en: 'Already used', fr: 'Déjà utilisé' },
  cancelled: { en: 'Cancelled ticket', fr: 'Billet annulé' },
  'other-date': { en: 'For another date', fr: 'Pour une autre date' },
  unknown: { en: 'Not a ticket for this date', fr: 'Billet inconnu pour cette date' },
};

const phrases = {
  collect: { en: 'Take {amount}', fr: 'Encaisser {amount}' },
  usedAt: { en: 'Used at {time} on {day}', fr: 'Utilisé à {time}, le {day}' },
  notListed: {
    en: 'It is not on the list saved at {time}. It may have been booked since.',
    fr: 'Il n’est pas sur la liste enregistrée à {time}. Il a pu être réservé depuis.',
  },
};

interface Props {
  verdict: Verdict;
  event: EventCard;
  savedAt: string;
  onClose(): void;
}

/** Read at arm's length, in a dark foyer. */
export function VerdictPanel({ verdict, onClose, ...list }: Props): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const colors = useColors();
  const { outcome, ticket } = verdict;
  const admitted = outcome === 'admitted';
  const heading = t(headings[outcome]);
  const advice = useAdvice({ verdict, ...list });
  useEffect(() => AccessibilityInfo.announceForAccessibility(dotted(heading, advice)), [heading, advice]);
  const backgroundColor = admitted ? colors.confirmed : colors.accent;
  return (
    <Row
      role="alert"
      gap={12}
      style={{ marginHorizontal: margin, paddingVertical: 16, paddingLeft: 16, borderRadius: radius, backgroundColor }}
    >
      <Icon path={admitted ? mdiCheckCircle : mdiCloseOctagon} size={40} tone="background" />
      <Column fill>
        <Text kind="headline" tone="background">
          {heading}
        </Text>
        {advice ? (
          <Text kind={admitted ? 'heading' : 'strong'} tone="background">
            {advice}
          </Text>
        ) : null}
        {ticket?.name ? (
          <Text kind="strong" tone="background">
            {ticket.name}
          </Text>
        ) : null}
        {ticket && <Text tone="background">{ticketLine(ticket, language)}</Text>}
      </Column>
      <IconButton icon={mdiClose} tone="background" label={t(words.close)} onPress={onClose} />
    </Row>
  );
}

function useAdvice({ verdict, event, savedAt }: Omit<Props, 'onClose'>): string | undefined {
  const t = useTranslate();
  const format = useFormat();
  const timeOf = useVenueTime();
  const { outcome, ticket, otherStartsAt, fromSavedList } = verdict;
  if (outcome === 'admitted' && ticket?.payAtDoor && ticket.price > 0)
    return t(phrases.collect, { amount: format.money(ticket.price, ticket.currency) });
  if (outcome === 'already-used' && ticket?.admittedAt) {
    const { shortDay, start } = timeOf({ ...event, startsAt: ticket.admittedAt });
    return t(phrases.usedAt, { time: start, day: shortDay });
  }
  if (otherStartsAt) {
    const { day, start } = timeOf({ ...event, startsAt: otherStartsAt });
    return dotted(day, start);
  }
  if (outcome === 'unknown' && fromSavedList) return t(phrases.notListed, { time: clockTime(savedAt, event.timeZone) });
  return undefined;
}
