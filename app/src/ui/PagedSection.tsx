import { Fragment, type ReactNode, useState } from 'react';
import { itemsOf, type PagedResult } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { Button } from './Button';
import { Column, Hairline } from './layout';
import { Section } from './Section';
import { hasContent, Placeholder } from './states';
import type { Action } from './Tappable';
import { Text } from './Text';

const showMore = { en: 'Show more', fr: 'Afficher la suite' };

interface Props<Item> {
  title: string;
  action?: Action | false;
  pages: PagedResult<Item>;
  renderItem(item: Item): ReactNode;
  /** Without it, a section with no items is left out. */
  empty?: string | false;
}

/** A list inside a page that scrolls as a whole: its first few items, then more on a tap. */
export function PagedSection<Item extends { id: string }>({
  pages,
  renderItem,
  empty,
  ...head
}: Props<Item>): ReactNode {
  const t = useTranslate();
  const [expanded, setExpanded] = useState(false);
  const loaded = hasContent(pages) ? itemsOf(pages.data) : [];
  const items = expanded ? loaded : loaded.slice(0, 3);
  const folded = items.length < loaded.length;
  if (items.length === 0 && !empty && !pages.error) return null;
  return (
    <Section {...head}>
      {!hasContent(pages) && <Placeholder query={pages} />}
      {hasContent(pages) && items.length === 0 && <Text tone="muted">{empty}</Text>}
      <Column>
        {items.map((item) => (
          <Fragment key={item.id}>
            <Hairline />
            {renderItem(item)}
          </Fragment>
        ))}
      </Column>
      {(folded || pages.hasNextPage) && (
        <Button
          kind="text"
          label={t(showMore)}
          spokenLabel={`${t(showMore)}, ${head.title}`}
          busy={pages.isFetchingNextPage}
          onPress={() => (folded ? setExpanded(true) : pages.fetchNextPage())}
        />
      )}
    </Section>
  );
}
