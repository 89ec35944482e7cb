import { giveTickets, maxPlacesPerOrder } from '@coulisses/contract/orders';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { goBack } from '@/ui/moves';
import { Screen } from '@/ui/Screen';
import { ErrorText } from '@/ui/states';
import { words } from '@/ui/words';
import { Quantity } from './Quantity';
import { ticketPhrases } from './wording';

const phrases = {
  title: { en: 'Complimentary tickets', fr: 'Invitations' },
  name: { en: 'Guest’s name', fr: 'Nom de la personne invitée' },
  emailHint: {
    en: 'The tickets are sent there. Without one, the door finds them by name.',
    fr: 'Les billets y sont envoyés. Sans adresse, on les retrouve par le nom à l’entrée.',
  },
  places: { en: 'Places', fr: 'Places' },
};

export function GiveTicketsScreen(): ReactNode {
  const t = useTranslate();
  const form = useForm(giveTickets, {
    params: useRouteId(),
    defaults: { name: '', email: null, quantity: 1 },
    onSaved: goBack,
  });
  const { field, fieldState } = useController({ control: form.fields.control, name: 'quantity' });
  return (
    <Screen title={t(phrases.title)}>
      <FormBody form={form} submitLabel={t(ticketPhrases.give)}>
        <TextField form={form} name="name" label={t(phrases.name)} autoCapitalize="words" />
        <TextField
          optional
          nullable
          form={form}
          name="email"
          label={t(words.email)}
          hint={t(phrases.emailHint)}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Quantity
          name={t(phrases.places)}
          value={field.value}
          least={1}
          most={maxPlacesPerOrder}
          onChange={field.onChange}
        />
        <ErrorText message={fieldState.error?.message} />
      </FormBody>
    </Screen>
  );
}
