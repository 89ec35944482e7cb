import { mdiMinusCircleOutline, mdiPlusCircleOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { IconButton } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { ticketPhrases } from './wording';

interface Props {
  name: string;
  detail?: string;
  value: number;
  least: number;
  most: number;
  onChange(value: number): void;
}

export function Quantity({ name, detail, value, least, most, onChange }: Props): ReactNode {
  const t = useTranslate();
  const stepper = (
    <Row gap={0}>
      <IconButton
        icon={mdiMinusCircleOutline}
        label={t(ticketPhrases.fewer, { name })}
        disabled={value <= least}
        onPress={() => onChange(value - 1)}
      />
      <Text kind="heading" centred aria-live="polite" style={{ minWidth: 28 }}>
        {value}
      </Text>
      <IconButton
        icon={mdiPlusCircleOutline}
        label={t(ticketPhrases.more, { name })}
        disabled={value >= most}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
  return <ListRow title={name} detail={detail} end={stepper} />;
}
