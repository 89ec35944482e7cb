import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import type { Action } from './Tappable';
import { Text } from './Text';

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: Action | false }>): ReactNode {
  return (
    <Column gap={4}>
      <Row spread style={{ minHeight: 36 }}>
        <Text kind="heading" level={2}>
          {title}
        </Text>
        {action && <Button kind="text" {...action} spokenLabel={`${action.label}, ${title}`} />}
      </Row>
      {children}
    </Column>
  );
}

/** A key fact of a page, such as when or where, beside its icon. */
export function Fact({ icon, text, detail }: { icon: string; text: string; detail?: string }): ReactNode {
  return (
    <Row gap={16}>
      <Icon path={icon} size={22} tone="muted" />
      <Column fill>
        <Text kind="strong">{text}</Text>
        {detail ? (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

/** The title of a page about one thing, under a line that says what kind of thing it is. */
export function Headline({ eyebrow, title }: { eyebrow: string; title: string }): ReactNode {
  return (
    <Column gap={4}>
      <Text kind="eyebrow" tone="muted">
        {eyebrow}
      </Text>
      <Text kind="headline" level={1}>
        {title}
      </Text>
    </Column>
  );
}
