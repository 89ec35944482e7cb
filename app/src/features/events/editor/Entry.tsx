import { mdiClose } from '@mdi/js';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { radius, themedStyles } from '@/ui/theme';
import { words } from '@/ui/words';

/** The fields of one date, or of one ticket type, among several. */
export function Entry({
  title,
  onRemove,
  children,
}: PropsWithChildren<{ title: string; onRemove?(): void }>): ReactNode {
  const t = useTranslate();
  return (
    <Column role="group" aria-label={title} style={useStyles().entry}>
      <Row spread style={{ minHeight: 44, marginRight: -12 }}>
        <Text kind="eyebrow" tone="muted">
          {title}
        </Text>
        {onRemove && (
          <IconButton icon={mdiClose} tone="muted" label={t(words.removeNamed, { name: title })} onPress={onRemove} />
        )}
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
