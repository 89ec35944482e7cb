import type { ProjectSummary } from '@coulisses/contract/summaries';
import { mdiDramaMasks } from '@mdi/js';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { Picture } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { margin, themedStyles } from '@/ui/theme';
import { statusLabels } from './wording';

interface Props {
  project: ProjectSummary;
  /** Its owner, where the page does not already say. */
  byline?: string;
  inset?: boolean;
  below?: ReactNode;
  onPress?(): unknown;
}

export function ProjectRow({
  project: { id, title, status, year, coverId },
  byline,
  inset,
  below,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  return (
    <Tappable {...(onPress ? { onPress } : { href: `/projects/${id}` })} style={[styles.row, inset && styles.inset]}>
      {coverId ? (
        <Picture id={coverId} size="small" description="" style={styles.cover} />
      ) : (
        <View style={[styles.cover, styles.blank]}>
          <Icon path={mdiDramaMasks} tone="muted" />
        </View>
      )}
      <Column fill>
        <Text kind="name">{title}</Text>
        <Text kind="small" tone="muted">
          {dotted(byline, status === 'done' ? String(year) : t(statusLabels[status]))}
        </Text>
        {below}
      </Column>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  inset: { paddingHorizontal: margin },
  cover: { width: 84, height: 56, borderRadius: 6 },
  blank: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.hairline },
}));
