import type { Phrase } from '@coulisses/contract/core/language';
import type { Explained, Reason } from '@coulisses/contract/search-query';
import type { PersonSummary } from '@coulisses/contract/summaries';
import { mdiMagnify } from '@mdi/js';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';

const reasonPhrases: Record<Reason['kind'], Phrase> = {
  name: { en: 'Name', fr: 'Nom' },
  trade: { en: 'Trade: {text}', fr: 'Métier : {text}' },
  city: { en: 'Place', fr: 'Lieu' },
  owner: { en: 'Organisation', fr: 'Structure' },
  team: { en: 'Employs or is hiring this trade', fr: 'Emploie ou recrute ce métier' },
  skill: { en: 'Skill: {text}', fr: 'Compétence : {text}' },
  credit: { en: 'Credit: {text}', fr: 'Crédit : {text}' },
  work: { en: 'Work: {text}', fr: 'Réalisation : {text}' },
  career: { en: 'Career: {text}', fr: 'Parcours : {text}' },
  bio: { en: 'Bio: “{text}”', fr: 'Bio : « {text} »' },
  text: { en: '“{text}”', fr: '« {text} »' },
};

const phrases = {
  matches: { en: 'Matches', fr: 'Correspond' },
  away: { en: '{km, number} km away', fr: 'à {km, number} km' },
};

interface Props {
  of: Explained;
  /** Their row already shows their main trade, which need not be named again. */
  person?: PersonSummary;
  /** Whether the thing has a title, where people have a name. */
  titled?: boolean;
}

/** Why a result matches. */
export function Reasons({ of: { reasons, distanceKm }, person, titled }: Props): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  function worded({ kind, text }: Reason): string {
    if (kind === 'name' && titled) return t(words.title);
    if (kind !== 'trade') return t(reasonPhrases[kind], { text });
    return text === person?.tradeId
      ? t(words.trade)
      : t(reasonPhrases.trade, { text: format.trade(text, person?.tradeForm) });
  }
  const why = dotted(...reasons.map(worded), Boolean(distanceKm) && t(phrases.away, { km: distanceKm ?? 0 }));
  if (why === '') return null;
  return (
    <Row gap={4} style={{ alignItems: 'flex-start', marginTop: 2 }}>
      <View role="img" aria-label={t(phrases.matches)} style={{ paddingTop: 2 }}>
        <Icon path={mdiMagnify} size={14} tone="muted" />
      </View>
      <Text kind="small">{why}</Text>
    </Row>
  );
}
