import { getFeed } from '@coulisses/contract/feed';
import { follow } from '@coulisses/contract/follows';
import { listNotifications } from '@coulisses/contract/notifications';
import { createPost, giveBravo } from '@coulisses/contract/posts';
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

/** No route takes anything down yet. */
export const takeDown = (world, { id }) =>
  world.services.database.write(({ db, now }) =>
    db.insertInto('removals').values({ id, kind: 'test', createdAt: now }).execute(),
  );
