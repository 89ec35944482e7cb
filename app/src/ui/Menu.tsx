import { mdiDotsHorizontal } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useTranslate } from '@/platform/language';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { type Action, follow } from './Tappable';
import { words } from './words';

export interface MenuItem extends Action {
  icon: string;
  destroys?: boolean;
}

/** The "…" button and its list. Items that do not apply can be given as `false`. */
export function Menu({ title, items }: { title: string; items: (MenuItem | false)[] }): ReactNode {
  const t = useTranslate();
  const [open, setOpen] = useState(false);
  const offered = items.filter((item) => item !== false);
  if (offered.length === 0) return null;
  return (
    <>
      <IconButton icon={mdiDotsHorizontal} label={t(words.more)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ScrollView>
            {offered.map((item) => {
              const tone = item.destroys ? 'accent' : 'ink';
              const choose = (): void => {
                setOpen(false);
                follow(item);
              };
              return (
                <ListRow
                  key={item.label}
                  inset
                  title={item.label}
                  tone={tone}
                  start={<Icon path={item.icon} tone={tone} />}
                  onPress={choose}
                />
              );
            })}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
