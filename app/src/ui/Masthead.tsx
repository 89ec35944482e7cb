import type { PropsWithChildren, ReactNode } from 'react';
import { Avatar, type Face } from './Avatar';
import { Column, Row } from './layout';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  of: Face;
  name: string;
  line: string;
}

/** The head of a person's or an organisation's page. */
export function Masthead({ of, name, line, children }: Props): ReactNode {
  return (
    <Row gap={16}>
      <Avatar of={of} size={76} />
      <Column fill gap={2}>
        <Text kind="headline" level={1}>
          {name}
        </Text>
        <Text>{line}</Text>
        {children}
      </Column>
    </Row>
  );
}
