import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Hairline, Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const [yearWidth, gap] = [40, 12];

interface Props {
  year: string;
  title: string;
  detail: string;
  /** A second line of detail. */
  note?: string;
  href?: string;
  end?: ReactNode;
}

/** A line of a career or of credits, set like a closing title. */
export function YearLine({ year, title, detail, note, href, end }: Props): ReactNode {
  const Frame = href ? Tappable : Column;
  return (
    <Row>
      <Frame {...(href && { href })} style={{ flex: 1, paddingVertical: 10 }}>
        <Row gap={gap}>
          <Text tone="muted" style={{ flexShrink: 0, minWidth: yearWidth }}>
            {year}
          </Text>
          <Column fill>
            <Text kind="name">{title}</Text>
            <Text kind="small" tone="muted">
              {detail}
            </Text>
            {note && (
              <Text kind="small" tone="muted">
                {note}
              </Text>
            )}
          </Column>
        </Row>
      </Frame>
      {end}
    </Row>
  );
}

/** The same under a hairline. Its children stand below, in line with the title. */
export function YearRow({ children, ...line }: PropsWithChildren<Props>): ReactNode {
  return (
    <Column>
      <Hairline />
      <YearLine {...line} />
      <Column style={{ paddingLeft: yearWidth + gap }}>{children}</Column>
    </Column>
  );
}
