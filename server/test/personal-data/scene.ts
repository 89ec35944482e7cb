import { randomBytes } from 'node:crypto';
import { uploadDocument, uploadImage } from '../cast.ts';

/**
 * Each file may export:
 * - `leave(scene)`, which uses the feature as `scene.person`, with `scene.marker(label)` in every text field;
 * - `leaveLast(scene)`, for what the next run of jobs would clear;
 * - `stays`, a list of `{ label, tables, because }` for what outlives the account (`id` and `email` are labels too),
 *   with `exported: false` when it is an organisation’s and not the person’s;
 * - `impersonal`, the reason why each table that it names holds no marker, address or id of the person.
 */
export const traces = Object.values(import.meta.glob('./traces/*.ts', { eager: true }));

/** Has one person use every feature, and says what to look for afterwards. */
export async function leaveTraces(world) {
  const markers = {};
  const fileContents = {};
  const uploadIds = {};

  /** One word. Only its random end is looked for, since a search index shares the beginnings of words. */
  function marker(label, into = markers) {
    if (label in into) throw new Error(`Two markers are labelled ${label}`);
    into[label] = randomBytes(6).toString('hex');
    return `${label.slice(0, 12)}x${into[label]}`;
  }

  const person = await world.member({ displayName: marker('displayName') });
  const scene = {
    world,
    person,
    marker,
    async photo(label) {
      uploadIds[label] = (await uploadImage(person)).id;
      return uploadIds[label];
    },
    async cv(label) {
      const file = { name: `${marker(`${label}Name`)}.pdf`, text: marker(`${label}Text`, fileContents) };
      uploadIds[label] = (await uploadDocument(person, file)).id;
      return uploadIds[label];
    },
  };
  for (const { leave } of traces) await leave?.(scene);
  for (const { leaveLast } of traces) await leaveLast?.(scene);
  return { person, written: { ...markers, email: person.email, id: person.id }, fileContents, uploadIds };
}
