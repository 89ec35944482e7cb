import { mdiClose } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Chip } from './Chip';
import { Row } from './layout';
import { words } from './words';

interface Props {
  values: string[];
  describe?(value: string): string;
  onChange(kept: string[]): void;
}

export function RemovableChips({ values, describe = String, onChange }: Props): ReactNode {
  const t = useTranslate();
  if (values.length === 0) return null;
  return (
    <Row wrap gap={6}>
      {values.map((value) => (
        <Chip
          key={value}
          label={describe(value)}
          aria-label={t(words.removeNamed, { name: describe(value) })}
          endIcon={mdiClose}
          onPress={() => onChange(values.filter((kept) => kept !== value))}
        />
      ))}
    </Row>
  );
}
