import type { PropsWithChildren, ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { radius, themedStyles } from '@/ui/theme';

interface Props extends PropsWithChildren {
  title?: string;
  text: string;
  lines?: number;
  caption?: string;
}

/** Words under review. Their links are left as text, since they may lead to a scam. */
export function Quote({ title, text, lines, caption, children }: Props): ReactNode {
  return (
    <Column gap={6} style={useStyles().quote}>
      {title ? <Text kind="name">{title}</Text> : null}
      {text ? <Text numberOfLines={lines}>{text}</Text> : null}
      {children}
      {caption ? (
        <Text kind="small" tone="muted">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  quote: {
    padding: 14,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius,
    backgroundColor: colors.surface,
  },
}));
