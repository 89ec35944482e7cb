import { expect } from 'vitest';

/** What an answer that refuses with this problem matches, with its message beside `field` if one is given. */
export const refusal = ({ status, code }, field) => ({
  status,
  body: { code, message: expect.any(String), ...(field && { fields: { [field]: expect.any(String) } }) },
});

export const statusesOf = (answers) => answers.map(({ status }) => status).sort();

export const idsOf = (items) => items.map(({ id }) => id);

/** Makes `count` things at once. */
export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** The ids on each page of a list. `meanwhile` runs once the first page is read. */
export async function pagesOf(client, endpoint, request = {}, meanwhile = async () => {}) {
  const pages = [];
  for (let cursor; cursor !== null; ) {
    const page = await client.call(endpoint, { ...request, query: { ...request.query, cursor } });
    pages.push(idsOf(page.items));
    cursor = page.nextCursor;
    if (pages.length === 1) await meanwhile();
  }
  return pages;
}
