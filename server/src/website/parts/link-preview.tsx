import { languages, locales } from '@coulisses/contract/core/language';
import type { VNode } from 'preact';
import type { Visit } from '../visit.ts';

interface Props {
  visit: Visit;
  url: string;
  title: string;
  summary: string;
  picture?: string;
  pictureDescription?: string;
}

/** What a messaging app or a search engine shows for a link. */
export function LinkPreview({ visit, url, title, summary, picture, pictureDescription }: Props): VNode {
  const preview = {
    'og:type': 'website',
    'og:site_name': 'Coulisses',
    'og:locale': locales[visit.language].replace('-', '_'),
    'og:url': url,
    'og:title': title,
    'og:description': summary,
    'og:image': picture,
    'og:image:alt': pictureDescription,
  };
  return (
    <>
      <meta name="description" content={summary} />
      <link rel="canonical" href={url} />
      {languages.map((language) => (
        <link rel="alternate" hreflang={language} href={`${url}?lang=${language}`} />
      ))}
      {Object.entries(preview).map(([property, content]) => content && <meta property={property} content={content} />)}
      <meta name="twitter:card" content={picture ? 'summary_large_image' : 'summary'} />
    </>
  );
}
