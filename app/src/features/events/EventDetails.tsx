import { listProjectCredits } from '@coulisses/contract/credits';
import { type EventDetail, eventRemoved } from '@coulisses/contract/events';
import { fieldLabels } from '@coulisses/contract/fields';
import { agreedStatuses } from '@coulisses/contract/rules/credit-status';
import { fullAddress } from '@coulisses/contract/rules/full-address';
import { availabilityLabel } from '@coulisses/contract/rules/places-left';
import { ticketPrice } from '@coulisses/contract/rules/ticket-price';
import {
  mdiCalendarBlankOutline,
  mdiCalendarPlusOutline,
  mdiCalendarRemoveOutline,
  mdiExportVariant,
  mdiMapMarkerOutline,
  mdiMapOutline,
  mdiQrcodeScan,
} from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ProjectRow } from '@/features/projects/ProjectRow';
import { projectPhrases } from '@/features/projects/wording';
import { useRead } from '@/platform/api/hooks';
import { dotted } from '@/platform/format';
import { useLanguage, useTranslate } from '@/platform/language';
import { openDownload } from '@/platform/native/browser';
import { openInMaps } from '@/platform/native/maps';
import { Button } from '@/ui/Button';
import { useBottomInset } from '@/ui/bottom-inset';
import { Chip } from '@/ui/Chip';
import { LinkedText } from '@/ui/LinkedText';
import { ListRow, OrganisationRow } from '@/ui/ListRow';
import { Column, Hairline, Row } from '@/ui/layout';
import { Fact, Headline, Section } from '@/ui/Section';
import { Status } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { useShare } from '@/ui/use-share';
import { words } from '@/ui/words';
import { eventPhrases, useVenueTime } from './wording';

const phrases = {
  ...eventPhrases,
  calendar: { en: 'Add to calendar', fr: 'Ajouter à l’agenda' },
  maps: { en: 'Map', fr: 'Plan' },
  otherDates: { en: 'Other dates', fr: 'Autres dates' },
  organiser: { en: 'Presented by', fr: 'Proposé par' },
};

interface Props {
  event: EventDetail;
}

export function EventDetails({ event }: Props): ReactNode {
  const t = useTranslate();
  const { day, hours } = useVenueTime()(event);
  const { title, field, organisation, status, venueName, description, project } = event;
  return (
    <Column inset gap={20} style={{ paddingTop: 4, paddingBottom: 32 + useBottomInset() }}>
      <Column gap={12}>
        <Headline eyebrow={dotted(t(fieldLabels[field]), organisation.name)} title={title} />
        {status === 'cancelled' && (
          <Status icon={mdiCalendarRemoveOutline} label={t(phrases.cancelled)} tone="accent" />
        )}
        <Fact icon={mdiCalendarBlankOutline} text={day} detail={hours} />
        <Fact icon={mdiMapMarkerOutline} text={venueName} detail={fullAddress(event)} />
        {event.removed ? <Text tone="accent">{t(eventRemoved.message)}</Text> : <Shortcuts event={event} />}
        <StaffButtons event={event} />
        <Hairline />
      </Column>
      {description !== '' && <LinkedText text={description} />}
      {project && <Team projectId={project.id} />}
      <OtherDates event={event} />
      <Prices event={event} />
      <Section title={t(phrases.organiser)}>
        <OrganisationRow organisation={organisation} />
      </Section>
      {project && (
        <Section title={t(projectPhrases.project)}>
          <ProjectRow project={project} />
        </Section>
      )}
    </Column>
  );
}

function Shortcuts({ event }: Props): ReactNode {
  const t = useTranslate();
  const share = useShare();
  return (
    <Row wrap gap={6}>
      {event.status !== 'cancelled' && (
        <Chip
          icon={mdiCalendarPlusOutline}
          label={t(phrases.calendar)}
          onPress={() => openDownload(event.calendarUrl)}
        />
      )}
      <Chip icon={mdiMapOutline} label={t(phrases.maps)} onPress={() => openInMaps(fullAddress(event))} />
      <Chip icon={mdiExportVariant} label={t(words.share)} onPress={() => share(event.title, event.url)} />
    </Row>
  );
}

function StaffButtons({ event: { id, boxOffice, viewerIsAdmin, viewerKeepsDoor } }: Props): ReactNode {
  const t = useTranslate();
  if (boxOffice === 'none' || !(viewerIsAdmin || viewerKeepsDoor)) return null;
  return (
    <Row>
      {viewerIsAdmin && <Button fill label={t(phrases.boxOffice)} href={`/events/${id}/box-office`} />}
      {viewerKeepsDoor && <Button fill icon={mdiQrcodeScan} label={t(phrases.door)} href={`/events/${id}/door`} />}
    </Row>
  );
}

function Team({ projectId }: { projectId: string }): ReactNode {
  const t = useTranslate();
  const credits = useRead(listProjectCredits, { params: { id: projectId } }).data?.items ?? [];
  const agreed = credits.filter(({ status }) => agreedStatuses.includes(status));
  if (agreed.length === 0) return null;
  return (
    <Section title={t(words.team)}>
      {agreed.map(({ id, role, person }) => (
        <Text key={id} tone="muted">
          {dotted(role, person.displayName)}
        </Text>
      ))}
    </Section>
  );
}

function OtherDates({ event }: Props): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const timeOf = useVenueTime();
  const others = event.dates.filter(({ id, status }) => id !== event.id && status !== 'over');
  if (others.length === 0) return null;
  return (
    <Section title={t(phrases.otherDates)}>
      <Column>
        {others.map((date) => {
          const { day, hours } = timeOf({ ...event, ...date });
          const availability = availabilityLabel({ ...event, ...date }, language);
          return (
            <ListRow
              key={date.id}
              title={day}
              detail={dotted(hours, availability)}
              onPress={() => router.replace(`/events/${date.id}`)}
            />
          );
        })}
      </Column>
    </Section>
  );
}

function Prices({ event: { ticketTypes, boxOffice } }: Props): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  if (boxOffice !== 'website') return null;
  return (
    <Section title={t(phrases.prices)}>
      {ticketTypes.map((type) => (
        <Row key={type.id} spread>
          <Text tone="muted">{type.name}</Text>
          <Text>{ticketPrice(type, language)}</Text>
        </Row>
      ))}
    </Section>
  );
}
