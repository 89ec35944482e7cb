import { terms } from '@coulisses/contract/legal/terms';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Body, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export function TermsScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t(terms.title)}>
      <Body>
        {terms.sections.map(({ heading, text }) => (
          <Section key={heading.en} title={t(heading)}>
            <Text>{t(text)}</Text>
          </Section>
        ))}
      </Body>
    </Screen>
  );
}
