import type { Application } from '@coulisses/contract/applications';
import { mdiCheckboxBlankOutline, mdiCheckboxMarked, mdiLockOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Avatar } from '@/ui/Avatar';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { margin, useColors } from '@/ui/theme';
import { words } from '@/ui/words';
import { ApplicationStatus } from './ApplicationStatus';
import { isDecidable } from './answers';

interface Props {
  application: Application;
  current: boolean;
  /** Given while several are being chosen, which makes the row a checkbox. */
  checked?: boolean;
  onPress?(): void;
}

export function ApplicantRow({ application, current, checked, onPress }: Props): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { surface } = useColors();
  const { id, applicant, status, offerId, note, privateNote, createdAt } = application;
  const name = applicant?.displayName ?? t(words.deletedUser);
  const purpose =
    checked === undefined
      ? { href: `/applications/${id}` }
      : ({
          role: 'checkbox',
          'aria-checked': checked,
          'aria-label': name,
          disabled: !isDecidable(application),
        } as const);
  return (
    <Tappable
      {...purpose}
      onPress={onPress}
      style={[{ gap: 6, paddingVertical: 12, paddingHorizontal: margin }, current && { backgroundColor: surface }]}
    >
      <Row gap={12}>
        {checked !== undefined && (
          <Icon path={checked ? mdiCheckboxMarked : mdiCheckboxBlankOutline} tone={checked ? 'accent' : 'muted'} />
        )}
        <Avatar of={applicant} />
        <Column fill>
          <Row spread wrap>
            <Text kind="strong">{name}</Text>
            <ApplicationStatus admin status={status} offerId={offerId} />
          </Row>
          <Text kind="small" tone="muted">
            {dotted(
              applicant && format.trade(applicant.tradeId, applicant.tradeForm),
              applicant?.city.name,
              format.ago(createdAt),
            )}
          </Text>
        </Column>
      </Row>
      {note !== '' && (
        <Text kind="small" numberOfLines={2}>
          {note.replace(/\s+/g, ' ')}
        </Text>
      )}
      {privateNote ? (
        <Row gap={4}>
          <Icon path={mdiLockOutline} size={14} tone="muted" />
          <Text kind="small" tone="muted" numberOfLines={1}>
            {privateNote}
          </Text>
        </Row>
      ) : null}
    </Tappable>
  );
}
