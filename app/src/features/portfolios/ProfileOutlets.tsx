import { cvFileName, getCv } from '@coulisses/contract/portfolios';
import type { Profile } from '@coulisses/contract/profiles';
import { mdiEarth, mdiFileAccountOutline, mdiFileImportOutline, mdiTimerSand } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { Chip } from '@/ui/Chip';
import { ActionRow } from '@/ui/ListRow';
import { Column, Row } from '@/ui/layout';
import { useDownload } from '@/ui/use-download';
import { publicPage } from './wording';

const phrases = {
  cv: { en: 'My CV', fr: 'Mon CV' },
  import: { en: 'Import', fr: 'Importer' },
  start: { en: 'Import your career', fr: 'Importer votre parcours' },
  sources: { en: 'From LinkedIn or a JSON Resume', fr: 'Depuis LinkedIn ou un JSON Resume' },
};

/** The ways out of one's own profile, and the way in, which is louder while there is no career. */
export function ProfileOutlets({ profile: { id, displayName, career } }: { profile: Profile }): ReactNode {
  const t = useTranslate();
  const cv = useDownload(getCv);
  const importing = { icon: mdiFileImportOutline, href: '/profile/import' };
  return (
    <Column>
      <Row wrap gap={6}>
        <Chip icon={mdiEarth} label={t(publicPage)} href={`/portfolios/${id}`} />
        <Chip
          icon={cv.busy ? mdiTimerSand : mdiFileAccountOutline}
          label={t(phrases.cv)}
          disabled={cv.busy}
          onPress={() => cv.run({}, cvFileName(displayName))}
        />
        {career.length > 0 && <Chip {...importing} label={t(phrases.import)} />}
      </Row>
      {career.length === 0 && <ActionRow {...importing} label={t(phrases.start)} detail={t(phrases.sources)} />}
    </Column>
  );
}
