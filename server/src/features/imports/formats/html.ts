import { compile } from 'html-to-text';

const headings = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'th'];

const convert = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'hr', 'script', 'style', 'template'].map((selector) => ({ selector, format: 'skip' })),
    ...['blockquote', ...headings].map((selector) => ({ selector, format: 'paragraph' })),
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    { selector: 'td', format: 'inlineSurround', options: { suffix: ' ' } },
  ],
});

const tag = /<\/[a-z][\w:]*\s*>|<(p|br|li|hr|img|div)\b[^<>]*>/i;
const entity = /&(#x?[\da-f]+|[a-z]+\d*);/i;

/** The text of something that may be HTML, HTML escaped once too often, or already plain. */
export function plainText(source: string): string {
  const text = source.replace(/\r\n?/g, '\n');
  if (tag.test(text)) return tidy(convert(text));
  if (!entity.test(text)) return text.trim();
  const unescaped = convert(text.replaceAll('<', '&lt;').replaceAll('\n', '<br>'));
  return tidy(tag.test(unescaped) ? convert(unescaped) : unescaped);
}

function tidy(text: string): string {
  const lines = text.split('\n').map((line) => line.trimEnd());
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
