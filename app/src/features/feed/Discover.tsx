import { listSuggestions } from '@coulisses/contract/feed';
import type { PersonSummary } from '@coulisses/contract/summaries';
import { mdiMagnify } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { FollowButton } from '@/features/follows/FollowButton';
import { useRead } from '@/platform/api/hooks';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Column, Hairline, Row } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { margin, radius, themedStyles } from '@/ui/theme';

const phrases = {
  none: { en: 'You follow no one yet', fr: 'Vous ne suivez encore personne' },
  more: { en: 'Find more people to follow', fr: 'Trouvez d’autres personnes à suivre' },
  advice: {
    en: 'Use Search to find the people and organisations that you work with.',
    fr: 'Avec la recherche, retrouvez les personnes et les structures avec qui vous travaillez.',
  },
  search: { en: 'Go to Search', fr: 'Ouvrir la recherche' },
  suggested: { en: 'In your fields and your city', fr: 'Dans vos domaines et votre ville' },
};

/** Heads a feed that has little to show: the way to Search, and a few people to follow. */
export function Discover({ followsNoOne }: { followsNoOne: boolean }): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const people = useRead(listSuggestions).data?.items ?? [];
  return (
    <Column gap={16} style={{ paddingTop: 20 }}>
      <Column inset gap={6}>
        <Text kind="heading" level={2}>
          {t(followsNoOne ? phrases.none : phrases.more)}
        </Text>
        <Text tone="muted">{t(phrases.advice)}</Text>
        <Row style={{ marginTop: 6 }}>
          <Button
            kind="filled"
            icon={mdiMagnify}
            label={t(phrases.search)}
            onPress={() => router.navigate('/search')}
          />
        </Row>
      </Column>
      {people.length > 0 && (
        <Column gap={8}>
          <Text kind="eyebrow" tone="muted" level={3} style={{ marginHorizontal: margin, marginTop: 8 }}>
            {t(phrases.suggested)}
          </Text>
          <ScrollView horizontal contentContainerStyle={styles.cards}>
            {people.map((person) => (
              <Suggestion key={person.id} person={person} />
            ))}
          </ScrollView>
        </Column>
      )}
      <Hairline inset />
    </Column>
  );
}

function Suggestion({ person }: { person: PersonSummary }): ReactNode {
  const styles = useStyles();
  const { id, displayName, tradeId, tradeForm, city } = person;
  return (
    <Column gap={12} style={styles.card}>
      <Tappable href={`/people/${id}`} style={styles.person}>
        <Avatar of={person} size={56} />
        <Text kind="strong" centred style={{ marginTop: 6 }}>
          {displayName}
        </Text>
        <Text kind="small" tone="muted" centred>{`${useFormat().trade(tradeId, tradeForm)}\n${city.name}`}</Text>
      </Tappable>
      <FollowButton id={id} suggestedName={displayName} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  cards: { gap: 8, paddingHorizontal: margin, paddingBottom: 4 },
  card: { width: 156, padding: 12, borderWidth: 1, borderColor: colors.hairline, borderRadius: radius },
  person: { flexGrow: 1, alignItems: 'center', gap: 2 },
}));
