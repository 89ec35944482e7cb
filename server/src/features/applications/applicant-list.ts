import { type Phrase, translate } from '@coulisses/contract/core/language';
import { statusLabelsForAdmin } from '@coulisses/contract/rules/application-status';
import { wallTime } from '@coulisses/contract/rules/venue-time';
import { tradeLabel } from '@coulisses/contract/trades/catalogue';
import { csvFile } from '../../platform/csv-file.ts';
import type { Reading } from '../../platform/db/database.ts';
import type { Download, Viewer } from '../../platform/http/route.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import type { OpportunityRow } from '../opportunities/tables.ts';
import { applicationsTo, shapeApplications } from './queries.ts';

const batchSize = 200;

const headings: Phrase[] = [
  { en: 'Name', fr: 'Nom' },
  { en: 'Trade', fr: 'Métier' },
  { en: 'City', fr: 'Ville' },
  { en: 'Status', fr: 'Statut' },
  { en: 'Sent', fr: 'Envoi' },
  { en: 'Cover note', fr: 'Message de candidature' },
  { en: 'Document', fr: 'Document' },
  { en: 'Private note', fr: 'Note privée' },
  { en: 'Link', fr: 'Lien' },
];

/** What the Applicants screen shows this admin, oldest first, and nothing more: there is no e-mail address. */
export function applicantList(read: Reading, viewer: Viewer, opportunity: OpportunityRow, origin: string): Download {
  const { language } = read;
  const { timeZone } = chosenCity(opportunity.cityId);

  async function* batches(): AsyncGenerator<unknown[][]> {
    for (let after = ''; ; ) {
      const rows = await applicationsTo(read, viewer, opportunity.id)
        .where('id', '>', after)
        .where('applicantId', 'is not', null)
        .orderBy('id')
        .limit(batchSize)
        .execute();
      const last = rows.at(-1);
      if (!last) return;
      after = last.id;
      const applications = await shapeApplications(read, viewer.id, rows);
      yield applications.map(({ id, applicant, status, createdAt, note, document, privateNote }) => [
        applicant?.displayName,
        applicant && tradeLabel(applicant.tradeId, language, applicant.tradeForm),
        applicant?.city.name,
        translate(statusLabelsForAdmin[status], language),
        wallTime(createdAt, timeZone).replace('T', ' '),
        note,
        document?.name,
        privateNote,
        `${origin}/applications/${id}`,
      ]);
    }
  }
  const title = `${translate({ en: 'Applicants', fr: 'Candidatures' }, language)} ${opportunity.title}`;
  return csvFile(language, { title, headings, batches: batches() });
}
