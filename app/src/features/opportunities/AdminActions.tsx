import { deleteOpportunity, type Opportunity, setOpportunityStatus } from '@coulisses/contract/opportunities';
import { mdiLockOpenVariantOutline, mdiLockOutline, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { offerToAnswer } from '@/features/applications/offer-to-answer';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Menu } from '@/ui/Menu';
import { goBack } from '@/ui/moves';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { opportunityPhrases } from './wording';

const phrases = {
  close: { en: 'Close to applications', fr: 'Clôturer l’offre' },
  reopen: { en: 'Open again', fr: 'Rouvrir l’offre' },
  delete: { en: 'Delete this opportunity?', fr: 'Supprimer cette offre ?' },
  applicantsTold: {
    en: 'Applicants are told, and keep it in their history. This cannot be undone.',
    fr: 'Les personnes qui ont postulé sont prévenues et la gardent dans leur historique. Cette action est définitive.',
  },
};

export function AdminMenu({
  opportunity: { id, title, status, applicantCount },
}: {
  opportunity: Opportunity;
}): ReactNode {
  const t = useTranslate();
  const setStatus = useAction(setOpportunityStatus, (saved) => {
    if (saved.status === 'closed') void offerToAnswer(id, t);
  });
  const remove = useAction(deleteOpportunity, goBack);
  const params = { id };
  const question = {
    title: t(phrases.delete),
    text: t(applicantCount ? phrases.applicantsTold : words.irreversible),
    action: t(words.delete),
  };
  return (
    <Menu
      title={title}
      items={[
        { icon: mdiPencilOutline, label: t(words.edit), href: `/opportunities/${id}/edit` },
        status === 'open' && {
          icon: mdiLockOutline,
          label: t(phrases.close),
          onPress: () => setStatus.run({ params, body: { status: 'closed' } }),
        },
        status === 'closed' && {
          icon: mdiLockOpenVariantOutline,
          label: t(phrases.reopen),
          onPress: () => setStatus.run({ params, body: { status: 'open' } }),
        },
        {
          icon: mdiTrashCanOutline,
          label: t(words.delete),
          destroys: true,
          onPress: () => remove.run({ params }, question),
        },
      ]}
    />
  );
}

export function AdminBar({ opportunity: { id, status, applicantCount } }: { opportunity: Opportunity }): ReactNode {
  const t = useTranslate();
  const setStatus = useAction(setOpportunityStatus);
  return (
    <Row>
      <Button label={t(words.edit)} href={`/opportunities/${id}/edit`} />
      {status === 'draft' ? (
        <Button
          fill
          kind="filled"
          label={t(words.publish)}
          busy={setStatus.busy}
          onPress={() => setStatus.run({ params: { id }, body: { status: 'open' } })}
        />
      ) : (
        <Button
          fill
          kind="filled"
          label={t(opportunityPhrases.applicants, { count: applicantCount ?? 0 })}
          href={`/opportunities/${id}/applicants`}
        />
      )}
    </Row>
  );
}
