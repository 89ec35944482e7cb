import { agreedStatuses } from '@coulisses/contract/rules/credit-status';
import { toJson } from '../../platform/db/json.ts';
import type { PersonalData } from '../../platform/feature.ts';
import { dropNotificationsAbout } from '../notifications/notify.ts';
import { unindexEntries } from '../search-index/entries.ts';
import { projectYear } from '../summaries/queries.ts';
import { dropAttachments } from '../uploads/attachments.ts';
import { attachmentsByHolder } from '../uploads/queries.ts';
import { creditsWhere } from './credit-queries.ts';
import { indexCredits } from './index-credits.ts';

export const projectsData: PersonalData = {
  // The person's own projects have already gone, through `eraseProject`.
  async erase({ db }, userId) {
    await db.deleteFrom('credits').where('userId', '=', userId).execute();
    await db.deleteFrom('credits').where('vouchedById', '=', userId).where('status', '=', 'invited').execute();
    await db.updateTable('credits').set({ vouchedById: null }).where('vouchedById', '=', userId).execute();
  },

  async eraseProject(tx, id) {
    const { db } = tx;
    const project = await db.selectFrom('projects').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const formerProject = toJson({ title: project.title, year: projectYear(project) });
    const kept = await db
      .updateTable('credits')
      .set({ projectId: null, status: 'listed', vouchedById: null, formerProject })
      .where('projectId', '=', id)
      .where('status', 'in', agreedStatuses)
      .returning(['id', 'userId'])
      .execute();
    const pending = await db.deleteFrom('credits').where('projectId', '=', id).returning('id').execute();
    await db.updateTable('works').set({ projectId: null }).where('projectId', '=', id).execute();
    await db.deleteFrom('projects').where('id', '=', id).execute();
    await dropNotificationsAbout(tx, [id, ...[...kept, ...pending].map((credit) => credit.id)]);
    await dropAttachments(tx, [id]);
    await unindexEntries(tx, [id]);
    await indexCredits(
      tx,
      kept.map(({ userId }) => userId),
    );
  },

  async export(read, userId) {
    const { db } = read;
    const own = await db.selectFrom('projects').selectAll().where('ownerId', '=', userId).orderBy('id').execute();
    const images = await attachmentsByHolder(
      read,
      own.map(({ id }) => id),
    );
    return {
      own: own.map((project) => ({ ...project, images: images.get(project.id) ?? [] })),
      credits: await creditsWhere(read, { id: userId }, { userId }),
    };
  },
};
