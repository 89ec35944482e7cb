import type { Author } from '@coulisses/contract/posts';
import type { ReactNode } from 'react';
import { OrganisationRow, PersonRow } from '@/ui/ListRow';

/** Who published something in the feed, and when. */
export function Byline({ author, ...row }: { author: Author; note: string; end?: ReactNode }): ReactNode {
  return author.kind === 'person' ? (
    <PersonRow person={author} {...row} />
  ) : (
    <OrganisationRow organisation={author} {...row} />
  );
}
