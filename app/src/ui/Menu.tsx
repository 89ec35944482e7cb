import { mdiDotsHorizontal } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useTranslate } from '@/platform/language';
import { IconButton } from './Button';
import { ActionRow, type ActionRowProps } from './ListRow';
import { Sheet } from './Sheet';
import { type Action, follow } from './Tappable';
import { words } from './words';

/** The "…" button and its list. Items that do not apply can be given as `false`. */
export function Menu({ title, items }: { title: string; items: (ActionRowProps | false)[] }): ReactNode {
  const t = useTranslate();
  const [open, setOpen] = useState(false);
  const offered = items.filter((item) => item !== false);
  if (offered.length === 0) return null;
  function choose(item: Action): void {
    setOpen(false);
    follow(item);
  }
  return (
    <>
      <IconButton icon={mdiDotsHorizontal} label={t(words.more)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ScrollView>
            {offered.map((item) => (
              <ActionRow key={item.label} {...item} inset onPress={() => choose(item)} />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
