import { damagedFile } from '@coulisses/contract/core/unreadable';
import { type AnyFeed, parseFeed } from 'feedsmith';
import { Refusal } from '../../../platform/refusal.ts';
import { type Entries, type Entry, nthListing, statements } from './entry.ts';
import { plainText } from './html.ts';
import { jobPostingEntries } from './job-posting.ts';
import { labelledLines } from './labelled-lines.ts';

interface Item {
  id?: string;
  title?: string;
  html?: string;
  url?: string;
  categories?: (string | undefined)[];
}

export function feedEntries(text: string): Entries {
  const { name, items } = itemsOf(parse(text));
  return { name: name && plainText(name), entries: items.map(entryOf) };
}

function parse(text: string): AnyFeed {
  try {
    const parsed = parseFeed(text);
    // The parser forgives a feed that was cut short, and the listings past the cut would be closed.
    if (parsed.format === 'json' || /<\/(\w+:)?(rss|feed|rdf)\s*>/i.test(text)) return parsed;
  } catch {}
  throw new Refusal(damagedFile);
}

function itemsOf({ format, feed }: AnyFeed): { name: string | undefined; items: Item[] } {
  switch (format) {
    case 'rss':
      return {
        name: feed.title,
        items: (feed.items ?? []).map(({ guid, title, content, description, link, categories }) => ({
          id: guid?.value,
          title,
          html: content?.encoded ?? description,
          url: link ?? (guid?.isPermaLink !== false && guid?.value?.startsWith('http') ? guid.value : undefined),
          categories: categories?.map(({ name }) => name),
        })),
      };
    case 'atom':
      return {
        name: feed.title?.value,
        items: (feed.entries ?? []).map(({ id, title, content, summary, links, categories }) => ({
          id,
          title: title?.value,
          html: content?.value ?? summary?.value,
          url: links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
          categories: categories?.map(({ label, term }) => label ?? term),
        })),
      };
    case 'rdf':
      return {
        name: feed.title,
        items: (feed.items ?? []).map(({ title, content, description, link }) => ({
          title,
          html: content?.encoded ?? description,
          url: link,
        })),
      };
    case 'json':
      return {
        name: feed.title,
        items: (feed.items ?? []).map(({ id, title, content_html, content_text, url, tags }) => ({
          id,
          title,
          html: content_html ?? content_text,
          url,
          categories: tags,
        })),
      };
  }
}

function entryOf({ id, title = '', html = '', url, categories = [] }: Item, at: number): Entry {
  const description = plainText(html);
  const [posting] = html.includes('JobPosting') ? jobPostingEntries(html) : [];
  return {
    label: nthListing(at),
    id: id ?? url,
    categories: categories.flatMap((category) => category ?? []),
    exact: posting?.exact,
    says: {
      ...labelledLines(description),
      ...posting?.says,
      ...statements({ title: plainText(title), description, url }),
    },
  };
}
