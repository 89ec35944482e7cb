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

/** The end of a credit's line. Its two sides get the way to change it, and a mark without its word to leave room. */
export function CreditMark({ credit, name }: { credit: Credit; name: string }): ReactNode {
  const t = useTranslate();
  const { id, status, role, viewerIsParty } = credit;
  const confirmed = status === 'confirmed';
  if (!viewerIsParty)
    return confirmed && <Status icon={mdiCheckDecagram} tone="confirmed" label={t(projectPhrases.confirmed)} />;
  return (
    <Row gap={0}>
      {confirmed && <Icon path={mdiCheckDecagram} size={16} tone="confirmed" />}
      <IconButton
        icon={mdiPencilOutline}
        tone="muted"
        label={`${t(words.edit)}, ${name}, ${role}`}
        href={`/credits/${id}`}
      />
    </Row>
  );
}
