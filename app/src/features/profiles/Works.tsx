import { type ReactNode, useState } from 'react';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Posters } from '@/ui/Posters';
import { words } from '@/ui/words';
import { ProfileSection, type SectionProps } from './ProfileSection';
import { sectionTitles } from './wording';

const prompt = {
  en: 'Show a film, a show, a record, a book or a building that you worked on.',
  fr: 'Montrez un film, un spectacle, un disque, un livre ou un bâtiment auquel vous avez travaillé.',
};

const shownAtFirst = 12;

export function Works({ profile: { works }, own }: SectionProps): ReactNode {
  const t = useTranslate();
  const [most, setMost] = useState(shownAtFirst);
  const posters = works.slice(0, most).map(({ id, images, title, year, role }) => ({
    href: `/works/${id}`,
    imageId: images[0]?.id,
    title,
    caption: `${role}\n${year}`,
  }));
  return (
    <ProfileSection
      adds
      own={own}
      title={sectionTitles.works}
      prompt={prompt}
      editor="/works/new"
      empty={works.length === 0}
    >
      <Posters posters={posters} />
      {works.length > most && <Button kind="text" label={t(words.seeAll)} onPress={() => setMost(works.length)} />}
    </ProfileSection>
  );
}
