import { type Credit, listProjectCredits } from '@coulisses/contract/credits';
import type { Project } from '@coulisses/contract/projects';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Column, Hairline, Row } from '@/ui/layout';
import { Loaded } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { CreditMark } from './CreditMark';
import { CreditRequest } from './requests';
import { projectPhrases, standingOf } from './wording';

const phrases = {
  none: { en: 'No one is credited yet.', fr: 'Personne n’est encore crédité.' },
};

const asksViewer = ({ status, viewerCanAgree }: Credit): boolean => viewerCanAgree && status !== 'listed';

export function ProjectTeam({ project: { id, viewerRuns } }: { project: Project }): ReactNode {
  const t = useTranslate();
  const query = useRead(listProjectCredits, { params: { id } });
  return (
    <Section
      title={t(words.team)}
      action={viewerRuns && { label: t(projectPhrases.invite), href: `/projects/${id}/invite` }}
    >
      <Loaded query={query}>
        {({ items }) => (
          <Column gap={12}>
            {items.length === 0 && <Text tone="muted">{t(phrases.none)}</Text>}
            <Column>
              {items.map((credit) => !asksViewer(credit) && <TeamLine key={credit.id} credit={credit} />)}
            </Column>
            {items.map((credit) => asksViewer(credit) && <CreditRequest key={credit.id} credit={credit} />)}
            <Button label={t(projectPhrases.claim)} href={`/projects/${id}/claim`} />
          </Column>
        )}
      </Loaded>
    </Section>
  );
}

/** Set like a closing title: the role, then the name. */
function TeamLine({ credit }: { credit: Credit }): ReactNode {
  const { person, role } = credit;
  const standing = standingOf(credit, useTranslate());
  return (
    <>
      <Hairline />
      <Row>
        <Tappable href={`/people/${person.id}`} style={{ flex: 1, paddingVertical: 10 }}>
          <Row gap={12}>
            <Avatar of={person} />
            <Column fill>
              <Text kind="eyebrow" tone="muted">
                {role}
              </Text>
              <Text kind="name">{person.displayName}</Text>
              {standing && (
                <Text kind="small" tone="muted">
                  {standing}
                </Text>
              )}
            </Column>
          </Row>
        </Tappable>
        <CreditMark credit={credit} name={person.displayName} />
      </Row>
    </>
  );
}
