import type { PropsWithChildren, ReactNode } from 'react';
import { RemoveButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { radius, themedStyles } from '@/ui/theme';

/** The fields of one date, or of one ticket type, among several. */
export function Entry({
  title,
  onRemove,
  children,
}: PropsWithChildren<{ title: string; onRemove?(): void }>): ReactNode {
  return (
    <Column role="group" aria-label={title} style={useStyles().entry}>
      <Row spread style={{ minHeight: 44, marginRight: -12 }}>
        <Text kind="eyebrow" tone="muted">
          {title}
        </Text>
        {onRemove && <RemoveButton name={title} onPress={onRemove} />}
      </Row>
      <Column gap={12}>{children}</Column>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: {
    paddingHorizontal: 12,
    paddingBottom: 12,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius,
  },
}));
