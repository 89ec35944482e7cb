import { listMyDoors } from '@coulisses/contract/door';
import { listEvents } from '@coulisses/contract/events';
import { type Field, fieldLabels } from '@coulisses/contract/fields';
import { mdiCalendarEditOutline, mdiPlus, mdiTicketOutline } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { itemsOf, usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations } from '@/platform/session/use-me';
import { IconButton } from '@/ui/Button';
import { ChipBar } from '@/ui/Chip';
import { optionsFrom } from '@/ui/Choices';
import { ActionRow } from '@/ui/ListRow';
import { Column, Hairline } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { CityPicker, useCityName } from '@/ui/pickers/CityPicker';
import { FilterChip } from '@/ui/pickers/FilterChip';
import { OptionPicker } from '@/ui/pickers/OptionList';
import { Screen } from '@/ui/Screen';
import { HeaderButton } from '@/ui/ScreenHeader';
import { words } from '@/ui/words';
import { EventRow } from './EventCard';
import { eventPhrases } from './wording';

const phrases = {
  none: { en: 'No event to come', fr: 'Aucun événement à venir' },
  noMatch: { en: 'No events match these filters', fr: 'Aucun événement ne correspond à ces filtres' },
  yourDoor: { en: 'You are on the door', fr: 'Vous tenez l’entrée' },
};

export function WhatsOnScreen(): ReactNode {
  const t = useTranslate();
  const [{ cityId, field }, setFilters] = useState<{ cityId?: string; field?: Field }>({});
  const pages = usePages(listEvents, { query: { cityId, field }, keepPrevious: true });
  const create = useManagedOrganisations().length > 0 && { label: t(eventPhrases.create), href: '/events/new' };
  const empty =
    cityId || field
      ? { title: t(phrases.noMatch), action: { label: t(words.clearFilters), onPress: () => setFilters({}) } }
      : { title: t(phrases.none), action: create };
  const actions = (
    <>
      <HeaderButton label={t(eventPhrases.myTickets)} href="/my-tickets" />
      {create && <IconButton icon={mdiPlus} {...create} />}
    </>
  );
  return (
    <Screen title={t(eventPhrases.whatsOn)} actions={actions}>
      <ChipBar>
        <FilterChip
          name={t(words.city)}
          shown={useCityName(cityId)}
          onChange={(cityId) => setFilters({ cityId, field })}
          picker={(props) => <CityPicker {...props} />}
        />
        <FilterChip<Field>
          name={t(words.field)}
          shown={field && t(fieldLabels[field])}
          onChange={(field) => setFilters({ cityId, field })}
          picker={(props) => <OptionPicker {...props} options={optionsFrom(fieldLabels, t)} />}
        />
      </ChipBar>
      <PagedList
        pages={pages}
        header={
          <>
            <MyBoxOffices />
            <MyDoors />
          </>
        }
        empty={{ icon: mdiTicketOutline, ...empty }}
        renderItem={(event) => (
          <Column inset>
            <EventRow illustrated withCity event={event} />
          </Column>
        )}
      />
    </Screen>
  );
}

/** Also the way to the orders of an organisation whose page a moderator has removed. */
function MyBoxOffices(): ReactNode {
  const t = useTranslate();
  return useManagedOrganisations().map(({ id, name }) => (
    <Column key={id} inset>
      <ActionRow
        icon={mdiCalendarEditOutline}
        label={t(eventPhrases.manage)}
        detail={name}
        href={`/organisations/${id}/events`}
      />
      <Hairline />
    </Column>
  ));
}

function MyDoors(): ReactNode {
  const t = useTranslate();
  return itemsOf(usePages(listMyDoors).data).map((event) => (
    <Column key={event.id} inset>
      <EventRow event={event} href={`/events/${event.id}/door`} note={t(phrases.yourDoor)} />
      <Hairline />
    </Column>
  ));
}
