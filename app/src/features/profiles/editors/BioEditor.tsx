import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { TextField } from '@/ui/form/TextField';
import { sectionTitles } from '../wording';
import { ProfileEditor } from './ProfileEditor';

const label = { en: 'What you do, in a few lines', fr: 'Ce que vous faites, en quelques lignes' };

export function BioEditor(): ReactNode {
  const t = useTranslate();
  return (
    <ProfileEditor title={t(sectionTitles.bio)} pick={({ bio }) => ({ bio })}>
      {(form) => <TextField autoFocus form={form} name="bio" label={t(label)} lines={8} />}
    </ProfileEditor>
  );
}
