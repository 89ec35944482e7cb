import { mdiCancel, mdiScaleBalance, mdiShieldOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { moderationPhrases } from '@/features/moderation/wording';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { ActionRow } from '@/ui/ListRow';
import { Column } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { safetyPhrases } from './wording';

const title = { en: 'Safety', fr: 'Sécurité' };

export function SafetySettings(): ReactNode {
  const t = useTranslate();
  return (
    <Section title={t(title)}>
      <Column>
        <ActionRow icon={mdiCancel} label={t(safetyPhrases.blocked)} href="/settings/blocked" />
        <ActionRow icon={mdiScaleBalance} label={t(moderationPhrases.sanctions)} href="/sanctions" />
        {useMe().isModerator && (
          <ActionRow icon={mdiShieldOutline} label={t(moderationPhrases.moderation)} href="/moderation" />
        )}
      </Column>
    </Section>
  );
}
