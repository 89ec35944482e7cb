import type { Credit } from '@coulisses/contract/credits';
import { mdiCheckDecagram, mdiPencilOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Status } from '@/ui/Status';
import { words } from '@/ui/words';
import { projectPhrases } from './wording';

interface Props {
  credit: Credit;
  /** What the line is called. */
  name: string;
  /** Puts the word beside the seal, unless the pencil needs the room. */
  worded?: boolean;
}

/** The end of a credit's line: its seal and, for its two sides, the way to change it. */
export function CreditMark({ credit: { id, status, role, viewerIsParty }, name, worded }: Props): ReactNode {
  const t = useTranslate();
  const seal =
    worded && !viewerIsParty ? (
      <Status icon={mdiCheckDecagram} tone="confirmed" label={t(projectPhrases.confirmed)} />
    ) : (
      <Icon path={mdiCheckDecagram} size={18} tone="confirmed" />
    );
  return (
    <Row gap={0}>
      {status === 'confirmed' && seal}
      {viewerIsParty && (
        <IconButton
          icon={mdiPencilOutline}
          tone="muted"
          label={`${t(words.edit)}, ${name}, ${role}`}
          href={`/credits/${id}`}
        />
      )}
    </Row>
  );
}
