import { getFeed } from '@coulisses/contract/feed';
import { follow } from '@coulisses/contract/follows';
import { listNotifications } from '@coulisses/contract/notifications';
import { createPost, giveBravo } from '@coulisses/contract/posts';
import { setRemoved } from '../src/features/visibility/removals.ts';
import { pagesOf } from './answers.ts';

/** The request that names a person or a thing in its path. */
export const naming = ({ id }) => ({ params: { id } });

export const publishPost = (person, input = {}) =>
  person.call(createPost, { body: { text: 'Focus finished at midnight.', ...input } });

export const startFollowing = (person, source) => person.call(follow, naming(source));

export const applaud = (person, post) => person.call(giveBravo, naming(post));

export const wholeFeedOf = async (person) => (await pagesOf(person, getFeed)).flat();

export const noticesOf = async (person, type) =>
  (await person.call(listNotifications)).items.filter((notice) => notice.type === type);

/** A shortcut past the report and the moderator's decision. */
export const takeDown = (world, { id }) => world.services.database.write((tx) => setRemoved(tx, id, true));
