import { type CaseHead, listModerationLog, listQueue, subjectLabels } from '@coulisses/contract/moderation';
import { mdiHistory, mdiShieldCheckOutline } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/platform/api/hooks';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { optionsFrom } from '@/ui/Choices';
import { Row } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { Tappable } from '@/ui/Tappable';
import { Text, type Tone } from '@/ui/Text';
import { margin } from '@/ui/theme';
import { words } from '@/ui/words';
import { moderationPhrases, ownerName, reasonOrFilter, stepLabels } from './wording';

const views = { queue: { en: 'Queue', fr: 'À traiter' }, log: { en: 'Log', fr: 'Journal' } };

const phrases = {
  clear: { en: 'Nothing is waiting', fr: 'Rien à traiter' },
  told: { en: 'You are notified of each new case.', fr: 'Une notification vous annonce chaque nouveau dossier.' },
  unwritten: { en: 'No decision yet', fr: 'Aucune décision pour l’instant' },
  reports: {
    en: '{count, plural, one {# report} other {# reports}}',
    fr: '{count, plural, one {# signalement} other {# signalements}}',
  },
};

export function ModerationScreen(): ReactNode {
  const t = useTranslate();
  const [view, setView] = useState<keyof typeof views>('queue');
  return (
    <Screen title={t(moderationPhrases.moderation)}>
      <Segments<keyof typeof views> options={optionsFrom(views, t)} chosen={view} onPick={setView} />
      {view === 'queue' ? <Queue /> : <Log />}
    </Screen>
  );
}

function Queue(): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  return (
    <PagedList
      pages={usePages(listQueue)}
      empty={{ icon: mdiShieldCheckOutline, title: t(phrases.clear), text: t(phrases.told) }}
      renderItem={(waiting) => (
        <CaseRow
          head={waiting}
          tone="accent"
          label={
            waiting.appeal
              ? t(stepLabels.appeal)
              : dotted(...waiting.reasons.map((reason) => t(reasonOrFilter(reason))))
          }
          detail={dotted(t(phrases.reports, { count: waiting.reportCount }), format.ago(waiting.createdAt))}
        />
      )}
    />
  );
}

function Log(): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  return (
    <PagedList
      pages={usePages(listModerationLog)}
      empty={{ icon: mdiHistory, title: t(phrases.unwritten) }}
      renderItem={(entry) => (
        <CaseRow
          head={entry.case}
          tone="ink"
          label={t(stepLabels[entry.action])}
          detail={dotted(entry.by?.displayName ?? t(words.deletedUser), format.ago(entry.createdAt))}
        />
      )}
    />
  );
}

function CaseRow({
  head,
  label,
  tone,
  detail,
}: {
  head: CaseHead;
  label: string;
  tone: Tone;
  detail: string;
}): ReactNode {
  const t = useTranslate();
  return (
    <Tappable href={`/moderation/${head.id}`} style={{ gap: 4, paddingHorizontal: margin, paddingVertical: 14 }}>
      <Text kind="eyebrow" tone="muted">
        {dotted(t(subjectLabels[head.kind]), ownerName(head))}
      </Text>
      <Text numberOfLines={2}>{head.excerpt}</Text>
      <Row wrap spread>
        <Text kind="smallStrong" tone={tone}>
          {label}
        </Text>
        <Text kind="small" tone="muted">
          {detail}
        </Text>
      </Row>
    </Tappable>
  );
}
