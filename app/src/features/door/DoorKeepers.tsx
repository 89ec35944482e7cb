import { addDoorKeeper, listDoorKeepers, removeDoorKeeper } from '@coulisses/contract/door';
import { mdiAccountPlusOutline } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Button, RemoveButton } from '@/ui/Button';
import { PersonRow } from '@/ui/ListRow';
import { Column } from '@/ui/layout';
import { PersonPicker } from '@/ui/pickers/PersonPicker';
import { Body, Loaded } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';

const phrases = {
  about: {
    en: 'A volunteer scans tickets, finds names and sells places for this date alone. They see no e-mail address and no sales report.',
    fr: 'Une personne bénévole scanne les billets, cherche les noms et vend des places, pour cette date seulement. Elle ne voit ni les adresses e-mail ni le bilan des ventes.',
  },
  add: { en: 'Give someone the door', fr: 'Confier le contrôle' },
  removeQuestion: { en: 'Take the door back from {name}?', fr: 'Retirer le contrôle à {name} ?' },
  removeText: {
    en: 'Entries that their phone made offline and has not sent yet will not be counted.',
    fr: 'Les entrées validées hors ligne que son téléphone n’a pas encore transmises ne seront pas comptées.',
  },
};

export function DoorKeepers({ eventId: id }: { eventId: string }): ReactNode {
  const t = useTranslate();
  const query = useRead(listDoorKeepers, { params: { id } });
  const add = useAction(addDoorKeeper);
  const remove = useAction(removeDoorKeeper);
  const [picking, setPicking] = useState(false);

  function takeBack(userId: string, name: string): Promise<void> {
    const question = {
      title: t(phrases.removeQuestion, { name }),
      text: t(phrases.removeText),
      action: t(words.remove),
    };
    return remove.run({ params: { id, userId } }, question);
  }

  return (
    <Loaded query={query}>
      {({ items }) => (
        <Body>
          <Column gap={12}>
            <Text tone="muted">{t(phrases.about)}</Text>
            {items.map((person) => (
              <PersonRow
                key={person.id}
                person={person}
                end={<RemoveButton name={person.displayName} onPress={() => takeBack(person.id, person.displayName)} />}
              />
            ))}
            <Button
              icon={mdiAccountPlusOutline}
              label={t(phrases.add)}
              busy={add.busy}
              onPress={() => setPicking(true)}
            />
          </Column>
          {picking && (
            <PersonPicker
              title={t(phrases.add)}
              onClose={() => setPicking(false)}
              onPick={(person) => {
                setPicking(false);
                void add.run({ params: { id, userId: person.id } });
              }}
            />
          )}
        </Body>
      )}
    </Loaded>
  );
}
