import type { Credit } from '@coulisses/contract/credits';
import { mdiCheckDecagram, mdiPencilOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Status } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { projectPhrases } from './wording';

const by = { en: 'by {name}', fr: 'par {name}' };

/** The end of a credit's line. Its two sides get the way to change it there, and read its standing in the line. */
export function CreditMark({ credit, name }: { credit: Credit; name: string }): ReactNode {
  const t = useTranslate();
  const { id, status, role, confirmedBy, viewerIsParty } = credit;
  const confirmed = status === 'confirmed';
  if (viewerIsParty) {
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
  if (!confirmed) return null;
  return (
    <Column style={{ maxWidth: '34%', alignItems: 'flex-end' }}>
      <Status icon={mdiCheckDecagram} tone="confirmed" label={t(projectPhrases.confirmed)} />
      {confirmedBy && (
        <Text kind="small" tone="muted" style={{ textAlign: 'right' }}>
          {t(by, { name: confirmedBy.displayName })}
        </Text>
      )}
    </Column>
  );
}
