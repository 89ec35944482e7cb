import type { ReactNode } from 'react';
import { Column, Hairline, Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  year: string;
  title: string;
  detail: string;
  href?: string;
  end?: ReactNode;
}

/** A line of a career or of credits, set like a closing title. */
export function YearRow({ year, title, detail, href, end }: Props): ReactNode {
  const Frame = href ? Tappable : Column;
  return (
    <Column>
      <Hairline />
      <Row>
        <Frame {...(href && { href })} style={{ flex: 1, paddingVertical: 10 }}>
          <Row gap={12}>
            <Text tone="muted" style={{ flexShrink: 0, minWidth: 40 }}>
              {year}
            </Text>
            <Column fill>
              <Text kind="name">{title}</Text>
              <Text kind="small" tone="muted">
                {detail}
              </Text>
            </Column>
          </Row>
        </Frame>
        {end}
      </Row>
    </Column>
  );
}
