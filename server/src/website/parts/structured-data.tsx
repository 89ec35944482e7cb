import type { VNode } from 'preact';

/** Escaped so that no text can close the script element, or the XML around it in a feed. */
export function StructuredData({ data }: { data: object }): VNode {
  const json = JSON.stringify(data).replace(/[<>&]/g, (sign) => `\\u00${sign.charCodeAt(0).toString(16)}`);
  return <script type="application/ld+json" dangerouslySetInnerHTML={{ __html: json }} />;
}
