import { createEvent, type EventDetail, getEvent, replaceEvent } from '@coulisses/contract/events';
import { fieldLabels } from '@coulisses/contract/fields';
import { getProject } from '@coulisses/contract/projects';
import type { ProjectSummary } from '@coulisses/contract/summaries';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ProjectField } from '@/features/projects/ProjectField';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations, useMe } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { optionsFrom } from '@/ui/Choices';
import { FormBody } from '@/ui/form/FormBody';
import { PictureField } from '@/ui/form/ImageFields';
import { OrganisationField } from '@/ui/form/OrganisationFields';
import { CityField, SelectField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Hairline } from '@/ui/layout';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';
import { Gone } from '@/ui/states';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { eventPhrases } from '../wording';
import { DateFields } from './DateFields';
import { type EventForm, valuesOf } from './event-form';
import { TicketFields } from './TicketFields';

const phrases = {
  edit: { en: 'Edit the event', fr: 'Modifier l’événement' },
  venue: { en: 'Venue', fr: 'Lieu' },
  holdersTold: {
    en: 'A new time or venue is mailed to those who hold tickets.',
    fr: 'Tout changement d’horaire ou de lieu est envoyé par e-mail au public qui a réservé.',
  },
};

const poster = {
  label: { en: 'Image', fr: 'Visuel' },
  choose: { en: 'Choose an image', fr: 'Choisir un visuel' },
  describe: { en: 'What the image shows', fr: 'Ce que montre le visuel' },
  remove: { en: 'Remove the image', fr: 'Retirer le visuel' },
};

export function NewEventScreen(): ReactNode {
  const t = useTranslate();
  const { orgId, projectId } = useLocalSearchParams<{ orgId?: string; projectId?: string }>();
  const { profile } = useMe();
  const managed = useManagedOrganisations();
  const organisation = managed.find(({ id }) => id === orgId) ?? managed[0];
  const project = useRead(getProject, { params: { id: projectId ?? '' }, enabled: Boolean(projectId) }).data;
  const form = useForm(createEvent, {
    defaults: {
      orgId: organisation?.id,
      projectId,
      title: '',
      description: '',
      field: profile.fields[0],
      imageId: null,
      imageDescription: '',
      cityId: (organisation ?? profile).city.id,
      venueName: '',
      address: '',
      capacity: null,
      moreDates: [],
      ticketed: false,
      ticketTypes: [],
      bookingUrl: null,
      priceLabel: null,
    },
    onSaved: ({ id }) => router.replace(`/events/${id}`),
  });
  const organiserId = useWatch({ control: form.fields.control, name: 'orgId' });
  return (
    <Screen title={t(eventPhrases.create)}>
      {organisation ? (
        <FormBody form={form} submitLabel={t(words.publish)}>
          {managed.length > 1 && <OrganisationField form={form} name="orgId" label={t(words.organisation)} />}
          <Fields form={form} orgId={organiserId} project={project} />
        </FormBody>
      ) : (
        <Gone />
      )}
    </Screen>
  );
}

export function EditEventScreen(): ReactNode {
  const query = useRead(getEvent, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(phrases.edit)}>
      <Fresh query={query}>{(event) => (event.viewerIsAdmin ? <Editor event={event} /> : <Gone />)}</Fresh>
    </Screen>
  );
}

function Editor({ event }: { event: EventDetail }): ReactNode {
  const t = useTranslate();
  const form = useForm(replaceEvent, { params: { id: event.id }, defaults: valuesOf(event), onSaved: goBack });
  return (
    <FormBody form={form}>
      {event.boxOffice === 'website' && <Text tone="muted">{t(phrases.holdersTold)}</Text>}
      <Fields form={form as unknown as EventForm} orgId={event.organisation.id} project={event.project} />
    </FormBody>
  );
}

interface FieldsProps {
  form: EventForm;
  orgId: string | undefined;
  project: ProjectSummary | null | undefined;
}

function Fields({ form, orgId, project }: FieldsProps): ReactNode {
  const t = useTranslate();
  return (
    <>
      <TextField form={form} name="title" label={t(words.title)} />
      <PictureField form={form} name="imageId" wording={poster} describedAt={() => 'imageDescription' as const} />
      <TextField optional form={form} name="description" label={t(words.description)} lines={4} />
      <SelectField form={form} name="field" label={t(words.field)} options={optionsFrom(fieldLabels, t)} />
      <ProjectField form={form} name="projectId" linked={project} />
      <Hairline />
      <TextField form={form} name="venueName" label={t(phrases.venue)} />
      <TextField form={form} name="address" label={t(words.address)} />
      <CityField form={form} name="cityId" label={t(words.city)} />
      <Hairline />
      <TicketFields form={form} orgId={orgId} />
      <Hairline />
      <DateFields form={form} />
    </>
  );
}
