import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { sectionTitles } from '../wording';
import { IdentityFields } from './IdentityFields';
import { ProfileEditor } from './ProfileEditor';

export function IdentityEditor(): ReactNode {
  const t = useTranslate();
  const { id } = useMe();
  return (
    <ProfileEditor
      title={t(sectionTitles.identity)}
      pick={({ displayName, photoId, tradeId, tradeForm, fields, city }) => ({
        displayName,
        photoId,
        tradeId,
        tradeForm,
        fields,
        cityId: city.id,
      })}
    >
      {(form) => <IdentityFields form={form} userId={id} />}
    </ProfileEditor>
  );
}
