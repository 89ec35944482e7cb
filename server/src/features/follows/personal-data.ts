import type { Transaction } from '../../platform/db/database.ts';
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
    const follows = db.selectFrom('follows').orderBy('id');
    const following = await follows.select('targetId').where('followerId', '=', userId).execute();
    const followers = await follows.select('followerId').where('targetId', '=', userId).execute();
    return {
      followingIds: following.map(({ targetId }) => targetId),
      followerIds: followers.map(({ followerId }) => followerId),
    };
  },
};
