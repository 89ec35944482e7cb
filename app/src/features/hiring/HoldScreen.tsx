import { askOption } from '@coulisses/contract/hiring';
import { getProfile, type Profile } from '@coulisses/contract/profiles';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { offerPush } from '@/features/notifications/push-permission';
import { ProjectField } from '@/features/projects/ProjectField';
import { useRead } from '@/platform/api/hooks';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { FormBody } from '@/ui/form/FormBody';
import { OrganisationField } from '@/ui/form/OrganisationFields';
import { useForm } from '@/ui/form/use-form';
import { PersonRow } from '@/ui/ListRow';
import { Fresh, Screen } from '@/ui/Screen';
import { TermsFields, type TermsForm, usualExpiry } from './TermsFields';
import { hiringPhrases } from './wording';

const phrases = {
  hirer: { en: 'In the name of', fr: 'Au nom de' },
  send: { en: 'Send the request', fr: 'Envoyer la demande' },
};

export function HoldScreen(): ReactNode {
  return (
    <Screen title={useTranslate()(hiringPhrases.hold)}>
      <Fresh query={useRead(getProfile, { params: useRouteId() })}>{(loaded) => <Request person={loaded} />}</Fresh>
    </Screen>
  );
}

function Request({ person }: { person: Profile }): ReactNode {
  const t = useTranslate();
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  const managed = useManagedOrganisations();
  const form = useForm(askOption, {
    defaults: {
      userId: person.id,
      orgId: managed[0]?.id ?? null,
      projectId: null,
      role: useFormat().trade(person.tradeId, person.tradeForm),
      from,
      to,
      pay: null,
      message: '',
      expiresAt: usualExpiry(),
    },
    onSaved({ id }) {
      router.replace(`/options/${id}`);
      void offerPush();
    },
  });
  return (
    <FormBody form={form} submitLabel={t(phrases.send)}>
      <PersonRow person={person} />
      {managed.length > 0 && <OrganisationField optional form={form} name="orgId" label={t(phrases.hirer)} />}
      <ProjectField onlyRun form={form} name="projectId" />
      <TermsFields form={form as unknown as TermsForm} kind="option" />
    </FormBody>
  );
}
