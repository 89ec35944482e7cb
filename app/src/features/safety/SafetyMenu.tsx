import { block } from '@coulisses/contract/blocks';
import type { SubjectKind } from '@coulisses/contract/moderation';
import type { PersonSummary } from '@coulisses/contract/summaries';
import { mdiCancel, mdiFlagOutline } from '@mdi/js';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Menu } from '@/ui/Menu';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { reportLabels } from './wording';

const phrases = {
  block: { en: 'Block', fr: 'Bloquer' },
  blockNamed: { en: 'Block {name}', fr: 'Bloquer {name}' },
  question: { en: 'Block {name}?', fr: 'Bloquer {name} ?' },
  effects: {
    en: 'You will no longer see, follow, write to or invite each other, even in an organisation’s name. They are not told. You can undo this in Settings.',
    fr: 'Vous ne pourrez plus vous voir, vous suivre, vous écrire ni vous inviter, même au nom d’une structure. Cette personne n’en sera pas informée. Vous pourrez la débloquer dans les réglages.',
  },
  done: { en: 'You have blocked {name}.', fr: 'Vous avez bloqué {name}.' },
};

interface Props extends Partial<ComponentProps<typeof Menu>> {
  title: string;
  /** What can be reported. For a message, the id is its conversation's. */
  report: { kind: SubjectKind; id: string } | false;
  /** Who can be blocked. */
  person?: Pick<PersonSummary, 'id' | 'displayName'> | false | null;
  /** Leaves a screen that the block has emptied. */
  onBlocked?(): void;
}

/** The "…" menu of anything that someone else made: its own items, then Report and Block. */
export function SafetyMenu({ title, items = [], report, person, onBlocked }: Props): ReactNode {
  const t = useTranslate();
  const named = { name: person ? person.displayName : '' };
  const blocking = useAction(block, () => {
    onBlocked?.();
    toast(t(phrases.done, named));
  });
  function askToBlock(id: string): Promise<void> {
    const question = { title: t(phrases.question, named), text: t(phrases.effects), action: t(phrases.block) };
    return blocking.run({ params: { id } }, question);
  }
  return (
    <Menu
      title={title}
      items={[
        ...items,
        report && {
          icon: mdiFlagOutline,
          label: t(reportLabels[report.kind]),
          href: `/report/${report.kind}/${report.id}`,
        },
        person
          ? {
              icon: mdiCancel,
              label: t(phrases.blockNamed, named),
              destroys: true,
              onPress: () => askToBlock(person.id),
            }
          : false,
      ]}
    />
  );
}
