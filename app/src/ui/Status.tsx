import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text, type Tone } from './Text';

/** A state in a word, such as "Applied". The icon and the word carry it, so colour is never alone. */
export function Status({ label, icon, tone }: { label: string; icon?: string; tone: Tone }): ReactNode {
  return (
    <Row gap={4}>
      {icon && <Icon path={icon} size={16} tone={tone} />}
      <Text kind="smallStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
