import { DomUtils, parseDocument } from 'htmlparser2';

type Element = ReturnType<typeof DomUtils.findAll>[number];

export type Thing = Record<string, unknown>;

export function isThing(value: unknown): value is Thing {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The things of one schema.org type in a page, as JSON-LD or microdata. A block that is not JSON gives `null`. */
export function thingsInPage(html: string, type: string): (Thing | null)[] {
  const elements = DomUtils.findAll(() => true, parseDocument(html).children);
  const linked = elements
    .filter(({ name, attribs }) => name === 'script' && /ld\+json/i.test(attribs.type ?? ''))
    .flatMap((script) => thingsInJson(DomUtils.textContent(script), type));
  // A page that has both says the same thing twice.
  if (linked.length > 0) return linked;
  return elements.filter(({ attribs }) => attribs.itemtype?.trim().endsWith(`/${type}`)).map(microdataOf);
}

export function thingsInJson(json: string, type: string): (Thing | null)[] {
  if (!json.includes(type)) return [];
  let data: unknown;
  try {
    // Templates leave raw line breaks inside strings. Taking an unclosed one too keeps this linear.
    data = JSON.parse(
      json.replace(/"(?:[^"\\]|\\.)*"?/gs, (text) => text.replace(/\r\n?|\n/g, '\\n').replaceAll('\t', ' ')),
    );
  } catch {
    return [null];
  }
  const things = thingsWithin(data);
  const byId = new Map(things.filter((thing) => Object.keys(thing).length > 1).map((thing) => [thing['@id'], thing]));
  const resolved = (value: unknown): unknown => (isThing(value) && value['@id'] && byId.get(value['@id'])) || value;
  return things
    .filter((thing) => [thing['@type']].flat().some((name) => String(name).replace(/^.*[/:]/, '') === type))
    .map((thing) => Object.fromEntries(Object.entries(thing).map(([name, value]) => [name, resolved(value)])));
}

function thingsWithin(value: unknown): Thing[] {
  if (Array.isArray(value)) return value.flatMap(thingsWithin);
  return isThing(value) ? [value, ...Object.values(value).flatMap(thingsWithin)] : [];
}

function microdataOf(scope: Element): Thing {
  const properties = new Map<string, unknown[]>();
  function visit(parent: Element): void {
    for (const child of parent.children.filter(DomUtils.isTag)) {
      const { itemprop, itemscope, content, datetime, href } = child.attribs;
      const isScope = itemscope !== undefined;
      for (const name of itemprop?.split(/\s+/) ?? []) {
        const value = isScope
          ? microdataOf(child)
          : (content ?? datetime ?? (name === 'url' ? href : DomUtils.getOuterHTML(child)));
        properties.set(name, [...(properties.get(name) ?? []), value]);
      }
      if (!isScope) visit(child);
    }
  }
  visit(scope);
  return Object.fromEntries(properties);
}
