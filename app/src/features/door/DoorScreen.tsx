import type { DoorList, DoorTicket } from '@coulisses/contract/door';
import { isOn } from '@coulisses/contract/rules/places-left';
import { clockTime } from '@coulisses/contract/rules/venue-time';
import { mdiAlertOutline, mdiCloudOffOutline } from '@mdi/js';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Vibration } from 'react-native';
import { useStore } from 'zustand';
import { eventPhrases, useVenueTime } from '@/features/events/wording';
import { messageFor } from '@/platform/api/api-error';
import { useIsOnline } from '@/platform/connectivity';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { loadQrDecoder } from '@/platform/native/qr-decoder';
import { useRouteId } from '@/platform/use-route-id';
import { useBottomInset } from '@/ui/bottom-inset';
import { confirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { HeaderButton } from '@/ui/ScreenHeader';
import { Segments } from '@/ui/Segments';
import { Status } from '@/ui/Status';
import { Placeholder } from '@/ui/states';
import { Text } from '@/ui/Text';
import { dismissToast, toast } from '@/ui/toast';
import { type Door, ticketsAt, type Verdict } from './door';
import { type CameraState, ScanPane } from './ScanPane';
import { TicketList } from './TicketList';
import { useDoor } from './use-door';
import { VerdictPanel } from './VerdictPanel';
import { doorPhrases } from './wording';

const phrases = {
  scan: { en: 'Scan', fr: 'Scanner' },
  names: { en: 'Names', fr: 'Noms' },
  doubles: {
    en: '{count, plural, one {# double entry} other {# double entries}}',
    fr: '{count, plural, one {# double entrée} other {# doubles entrées}}',
  },
  count: {
    en: '{admitted, number} of {total, number} in',
    fr: '{admitted, plural, one {# entrée} other {# entrées}} sur {total, number}',
  },
  alone: { en: 'Working from the list saved at {time}', fr: 'Contrôle sur la liste enregistrée à {time}' },
  unreported: {
    en: '{count, plural, one {# entry} other {# entries}} to send once back online',
    fr: '{count, plural, one {# entrée} other {# entrées}} à transmettre au retour du réseau',
  },
  unsaved: {
    en: 'This device could not save the list. Keep this screen open.',
    fr: 'Cet appareil n’a pas pu enregistrer la liste. Gardez cet écran ouvert.',
  },
  undoQuestion: { en: 'Undo this entry?', fr: 'Rétablir ce billet ?' },
  undoText: {
    en: 'Ticket {serial} will admit someone again.',
    fr: 'Le billet {serial} permettra de nouveau d’entrer.',
  },
  undo: { en: 'Undo the entry', fr: 'Rétablir le billet' },
};

export function DoorScreen(): ReactNode {
  const t = useTranslate();
  const { id } = useRouteId();
  const door = useDoor(id);
  const { list, error } = useStore(door.store);
  const online = useIsOnline();
  // Fetched while there is a network. A failure shows when the camera is started.
  useEffect(() => void loadQrDecoder().catch(() => {}), []);
  const sells = list && list.ticketTypes.length > 0 && !list.event.removed && isOn(list.event.status);
  return (
    <Screen
      title={t(eventPhrases.door)}
      actions={sells && <HeaderButton label={t(doorPhrases.sell)} href={`/events/${id}/sell`} />}
    >
      {list ? (
        <OpenDoor door={door} list={list} />
      ) : (
        <Placeholder query={{ data: undefined, error, isPaused: !online, refetch: door.sync }} />
      )}
    </Screen>
  );
}

function OpenDoor({ door, list }: { door: Door; list: DoorList }): ReactNode {
  const t = useTranslate();
  const bottom = useBottomInset();
  const entries = useStore(door.store, (state) => state.entries);
  const tickets = useMemo(() => ticketsAt({ list, entries }), [list, entries]);
  const doubles = tickets.filter(({ extraEntries }) => extraEntries.length > 0);
  const [view, setView] = useState<'scan' | 'names' | 'doubles'>('scan');
  const [camera, setCamera] = useState<CameraState>('off');
  const [verdict, setVerdict] = useState<Verdict>();
  const complain = (error: unknown): void => toast(messageFor(error, t));

  async function admit(code: string): Promise<void> {
    // The last guest's green must not pass for this one's.
    setVerdict(undefined);
    const next = await door.admit(code);
    Vibration.vibrate(next.outcome === 'admitted' ? 60 : [0, 200, 100, 200]);
    // An alert would cover the verdict.
    dismissToast();
    setVerdict(next);
  }

  async function undo(ticket: DoorTicket): Promise<void> {
    const text = t(phrases.undoText, { serial: ticket.serial });
    if (!(await confirm({ title: t(phrases.undoQuestion), text, action: t(phrases.undo) }))) return;
    setVerdict(undefined);
    await door.undo(ticket);
  }

  const views = [
    { value: 'scan' as const, label: t(phrases.scan) },
    { value: 'names' as const, label: t(phrases.names) },
    ...(doubles.length > 0
      ? [{ value: 'doubles' as const, label: t(phrases.doubles, { count: doubles.length }) }]
      : []),
  ];
  return (
    <Column fill gap={12} style={{ paddingBottom: bottom + 12 }}>
      <Standing door={door} list={list} tickets={tickets} />
      <Segments<typeof view> options={views} chosen={view} onPick={setView} />
      {view === 'scan' ? (
        <ScanPane camera={camera} onCamera={setCamera} onScan={(code) => admit(code).catch(complain)} />
      ) : (
        <TicketList
          key={view}
          tickets={view === 'doubles' ? doubles : tickets}
          timeZone={list.event.timeZone}
          onAdmit={({ code }) => admit(code).catch(complain)}
          onUndo={(ticket) => undo(ticket).catch(complain)}
        />
      )}
      {verdict && (
        <VerdictPanel
          key={verdict.id}
          verdict={verdict}
          event={list.event}
          savedAt={list.savedAt}
          onClose={() => setVerdict(undefined)}
        />
      )}
    </Column>
  );
}

function Standing({
  door,
  list: { event, savedAt },
  tickets,
}: {
  door: Door;
  list: DoorList;
  tickets: DoorTicket[];
}): ReactNode {
  const t = useTranslate();
  const { error, entries, unsaved } = useStore(door.store);
  const { shortDay, start } = useVenueTime()(event);
  const valid = tickets.filter(({ cancelled }) => !cancelled);
  const admitted = valid.filter(({ admittedAt }) => admittedAt).length;
  return (
    <Column inset gap={4}>
      <Row spread gap={16}>
        <Column fill>
          <Text kind="name">{event.title}</Text>
          <Text kind="small" tone="muted">
            {dotted(shortDay, start, event.status === 'cancelled' && t(eventPhrases.cancelled))}
          </Text>
        </Column>
        <Text kind="strong">{t(phrases.count, { admitted, total: valid.length })}</Text>
      </Row>
      {error && (
        <Status
          icon={mdiCloudOffOutline}
          label={t(phrases.alone, { time: clockTime(savedAt, event.timeZone) })}
          tone="muted"
        />
      )}
      {entries.length > 0 && <Status label={t(phrases.unreported, { count: entries.length })} tone="muted" />}
      {(unsaved.list || unsaved.entries) && <Status icon={mdiAlertOutline} label={t(phrases.unsaved)} tone="accent" />}
    </Column>
  );
}
