import { cancelEvent, deleteEvent, type EventDetail } from '@coulisses/contract/events';
import { isOn } from '@coulisses/contract/rules/places-left';
import { mdiCalendarRemoveOutline, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Menu } from '@/ui/Menu';
import { goBack } from '@/ui/moves';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { useVenueTime } from './wording';

const phrases = {
  cancel: { en: 'Cancel this date', fr: 'Annuler cette date' },
  cancelQuestion: { en: 'Cancel {day}?', fr: 'Annuler la date du {day} ?' },
  refunded: {
    en: 'Ticket holders are told, and what they paid by card is refunded. This cannot be undone.',
    fr: 'Le public est prévenu, et les paiements par carte sont remboursés. Cette action est définitive.',
  },
  notRefunded: {
    en: 'Tell your box office too: its buyers are neither told nor refunded from here. This cannot be undone.',
    fr: 'Prévenez aussi votre billetterie : son public n’est ni prévenu ni remboursé d’ici. Cette action est définitive.',
  },
  keep: { en: 'Keep the date', fr: 'Maintenir la date' },
  delete: { en: 'Delete this date', fr: 'Supprimer cette date' },
  deleteQuestion: { en: 'Delete {day}?', fr: 'Supprimer la date du {day} ?' },
};

const consequences = { none: words.irreversible, website: phrases.refunded, outside: phrases.notRefunded };

export function EventMenu({ event }: { event: EventDetail }): ReactNode {
  const t = useTranslate();
  const day = useVenueTime()(event).shortDay;
  const cancel = useAction(cancelEvent);
  const remove = useAction(deleteEvent, goBack);
  const { id, title, status, boxOffice } = event;
  const params = { id };
  const open = isOn(status);
  const cancelling = {
    title: t(phrases.cancelQuestion, { day }),
    text: t(consequences[boxOffice]),
    action: t(phrases.cancel),
    cancel: t(phrases.keep),
  };
  const deleting = { title: t(phrases.deleteQuestion, { day }), text: t(words.irreversible), action: t(words.delete) };
  return (
    <Menu
      title={title}
      items={[
        open && !event.removed && { icon: mdiPencilOutline, label: t(words.edit), href: `/events/${id}/edit` },
        open && {
          icon: mdiCalendarRemoveOutline,
          label: t(phrases.cancel),
          destroys: true,
          onPress: () => cancel.run({ params }, cancelling),
        },
        {
          icon: mdiTrashCanOutline,
          label: t(phrases.delete),
          destroys: true,
          onPress: () => remove.run({ params }, deleting),
        },
      ]}
    />
  );
}
