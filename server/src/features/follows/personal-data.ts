import type { Transaction } from '../../platform/db/database.ts';
import { inBatches } from '../../platform/db/paging.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { dropNotificationsAbout } from '../notifications/notify.ts';
import { dropTimeline } from '../timelines/entries.ts';
import { deleteFollowsBy, deleteFollowsOf } from './rows.ts';

async function forgetSource(tx: Transaction, sourceId: string): Promise<void> {
  await deleteFollowsOf(tx, sourceId);
  await dropTimeline(tx, sourceId);
  await dropNotificationsAbout(tx, [sourceId]);
}

export const followsData: PersonalData = {
  async erase(tx, userId) {
    await deleteFollowsBy(tx, userId);
    await forgetSource(tx, userId);
  },
  eraseOrganisation: forgetSource,
  eraseProject: forgetSource,

  async export({ db }, userId) {
    const following = db.selectFrom('follows').select('targetId').where('followerId', '=', userId);
    const followers = db.selectFrom('follows').select(['id', 'followerId']).where('targetId', '=', userId);
    return {
      followingIds: inBatches(following, 'targetId', (rows) => rows.map(({ targetId }) => targetId)),
      followerIds: inBatches(followers, 'id', (rows) => rows.map(({ followerId }) => followerId)),
    };
  },
};
