import type { DoorTicket } from '@coulisses/contract/door';
import { findByName } from '@coulisses/contract/rules/door';
import { clockTime } from '@coulisses/contract/rules/venue-time';
import { mdiAccountSearchOutline, mdiCheck } from '@mdi/js';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { eventPhrases } from '@/features/events/wording';
import { ticketPhrases } from '@/features/tickets/wording';
import { dotted } from '@/platform/format';
import { useLanguage, useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Column, Hairline, Row } from '@/ui/layout';
import { SearchBox } from '@/ui/SearchBox';
import { Status } from '@/ui/Status';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/Text';
import { ticketLine } from './wording';

const phrases = {
  search: { en: 'Name or ticket number', fr: 'Nom ou numéro de billet' },
  none: { en: 'No ticket found', fr: 'Aucun billet trouvé' },
  admit: { en: 'Admit', fr: 'Valider' },
  undo: { en: 'Undo', fr: 'Rétablir' },
  again: { en: 'Also let in at {time}', fr: 'Autre entrée à {time}' },
};

interface RowProps {
  timeZone: string;
  onAdmit(ticket: DoorTicket): void;
  onUndo(ticket: DoorTicket): void;
}

function Separator(): ReactNode {
  return <Hairline inset />;
}

export function TicketList({ tickets, ...row }: RowProps & { tickets: DoorTicket[] }): ReactNode {
  const t = useTranslate();
  const [typed, setTyped] = useState('');
  return (
    <Column fill>
      <SearchBox label={t(phrases.search)} value={typed} onChange={setTyped} />
      <FlashList
        data={findByName(tickets, typed)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TicketRow ticket={item} {...row} />}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={<Empty icon={mdiAccountSearchOutline} title={t(phrases.none)} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
      />
    </Column>
  );
}

function TicketRow({ ticket, timeZone, onAdmit, onUndo }: RowProps & { ticket: DoorTicket }): ReactNode {
  const t = useTranslate();
  const line = ticketLine(ticket, useLanguage());
  const { serial, admittedAt, cancelled, extraEntries } = ticket;
  const name = ticket.name || t(ticketPhrases.noName);
  const label = t(admittedAt ? phrases.undo : phrases.admit);
  return (
    <Row inset gap={16} style={{ paddingVertical: 10 }}>
      <Column fill>
        <Text kind="strong">{name}</Text>
        <Text kind="small" tone="muted">
          {line}
        </Text>
        {cancelled && <Status label={t(eventPhrases.cancelled)} tone="accent" />}
        {admittedAt && (
          <Status
            icon={mdiCheck}
            label={t(ticketPhrases.cameIn, { time: clockTime(admittedAt, timeZone) })}
            tone="confirmed"
          />
        )}
        {extraEntries.length > 0 && (
          <Status
            label={t(phrases.again, { time: extraEntries.map((at) => clockTime(at, timeZone)).join(', ') })}
            tone="accent"
          />
        )}
      </Column>
      {!cancelled && (
        <Button
          kind={admittedAt ? 'text' : 'outlined'}
          label={label}
          spokenLabel={`${label}, ${dotted(name, t(eventPhrases.serial, { serial }))}`}
          onPress={() => (admittedAt ? onUndo(ticket) : onAdmit(ticket))}
        />
      )}
    </Row>
  );
}
