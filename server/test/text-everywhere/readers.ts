import { DomUtils, parseDocument } from 'htmlparser2';
import ICAL from 'ical.js';
import Papa from 'papaparse';

// Each reader takes a document as its own kind of program would, and lists `{ kind, text }` for what a person would
// read in it, and `{ kind, fault }` for whatever the awkward text has become other than text.

const stringsIn = (value) => (typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(stringsIn));
const texts = (kind, values) => values.map((text) => ({ kind, text }));
const faults = (kind, values) => values.map((fault) => ({ kind, fault }));

function readMarkup(source, kind, options) {
  const elements = DomUtils.findAll(() => true, parseDocument(source, options).children);
  return elements.flatMap(({ name, attribs, children }) => {
    const own = ownText(children);
    if (attribs.type === 'application/ld+json') return readStructuredData(JSON.parse(own));
    const strays = [name, ...Object.keys(attribs)].filter((word) => /xq|[^\w:-]/i.test(word));
    // A feed carries its descriptions as escaped HTML.
    const nested = options?.xmlMode && ['description', 'content:encoded'].includes(name);
    return [
      ...faults(kind, strays),
      ...texts(kind, Object.values(attribs)),
      ...(nested ? readMarkup(own, kind) : texts(kind, [own])),
    ];
  });
}

/** A job posting's description is HTML. */
function readStructuredData(data, kind = 'structured data') {
  const { description, ...rest } = data;
  return data['@type'] === 'JobPosting'
    ? [...texts(kind, stringsIn(rest)), ...readMarkup(description, kind)]
    : texts(kind, stringsIn(data));
}

/** An element's own text, in which a line break may be a `<br>`. */
const ownText = (children) =>
  children.map((node) => (node.name === 'br' ? '\n' : node.name ? '' : DomUtils.textContent(node))).join('');

function readCalendar(source) {
  const propertiesOf = ([, properties, components]) => [...properties, ...components.flatMap(propertiesOf)];
  const properties = propertiesOf(ICAL.parse(source));
  return [
    ...faults(
      'calendar',
      properties.map(([name]) => name).filter((name) => name.includes('xq')),
    ),
    ...texts('calendar', stringsIn(properties)),
  ];
}

function readCsv(source) {
  const { data, errors } = Papa.parse(source, { skipEmptyLines: true });
  const uneven = data.filter((row) => row.length !== data[0].length);
  const formulas = data.flat().filter((cell) => /^[=+\-@]/.test(cell));
  return [...faults('CSV', [...errors, ...uneven, ...formulas]), ...texts('CSV', data.flat())];
}

const readXml = (source) => readMarkup(source, 'feed', { xmlMode: true });

const readers = {
  'text/html': (source) => readMarkup(source, 'page'),
  'text/calendar': readCalendar,
  'text/csv': readCsv,
  'application/xml': readXml,
  'application/rss+xml': readXml,
  'application/atom+xml': readXml,
};

export const readFile = (type, source) => readers[type]?.(source) ?? [];

export function readMail({ headers, subject, text, html, attachments }) {
  return [
    ...faults(
      'mail header',
      headers.map(({ key }) => key).filter((key) => key.includes('xq')),
    ),
    ...texts('mail header', [subject, ...attachments.map(({ filename }) => filename)]),
    ...texts('mail text', [text]),
    ...readMarkup(html, 'mail HTML'),
    ...attachments.flatMap(({ mimeType, content }) => readFile(mimeType, String(Buffer.from(content)))),
  ];
}
