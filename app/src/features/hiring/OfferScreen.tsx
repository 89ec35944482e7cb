import { type Application, getApplication } from '@coulisses/contract/applications';
import { makeOffer } from '@coulisses/contract/hiring';
import type { PersonSummary } from '@coulisses/contract/summaries';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { FormBody } from '@/ui/form/FormBody';
import { useForm } from '@/ui/form/use-form';
import { PersonRow } from '@/ui/ListRow';
import { Fresh, Screen } from '@/ui/Screen';
import { Gone } from '@/ui/states';
import { TermsFields, usualExpiry } from './TermsFields';
import { hiringPhrases } from './wording';

const send = { en: 'Send the offer', fr: 'Envoyer la proposition' };

export function OfferScreen(): ReactNode {
  return (
    <Screen title={useTranslate()(hiringPhrases.makeOffer)}>
      <Fresh query={useRead(getApplication, { params: useRouteId() })}>
        {(loaded) => (loaded.applicant ? <Offer application={loaded} applicant={loaded.applicant} /> : <Gone />)}
      </Fresh>
    </Screen>
  );
}

/** Filled from the opportunity, so that the usual offer is one tap. */
function Offer({ application, applicant }: { application: Application; applicant: PersonSummary }): ReactNode {
  const t = useTranslate();
  const { title, tradeId, startsOn, endsOn, pay } = application.opportunity;
  const dated = startsOn !== null && endsOn !== null;
  const form = useForm(makeOffer, {
    params: { id: application.id },
    defaults: {
      role: useFormat().trade(tradeId ?? applicant.tradeId, applicant.tradeForm),
      from: dated ? startsOn : null,
      to: dated ? endsOn : null,
      pay: pay?.kind === 'amount' ? { ...pay, unit: pay.unit ?? undefined } : pay,
      message: '',
      expiresAt: usualExpiry(),
    },
    onSaved: ({ id }) => router.replace(`/options/${id}`),
  });
  return (
    <FormBody form={form} submitLabel={t(send)}>
      <PersonRow person={applicant} detail={title} />
      <TermsFields form={form} kind="offer" />
    </FormBody>
  );
}
