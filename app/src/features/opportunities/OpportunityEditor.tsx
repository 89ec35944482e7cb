import { fieldLabels } from '@coulisses/contract/fields';
import {
  createOpportunity,
  getOpportunity,
  type Opportunity,
  replaceOpportunity,
} from '@coulisses/contract/opportunities';
import { contractLabels, employmentLabels } from '@coulisses/contract/rules/opportunity-wording';
import { defaultReplyBy } from '@coulisses/contract/rules/reply-by';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { offerToAnswer } from '@/features/applications/offer-to-answer';
import { offerPush } from '@/features/notifications/push-permission';
import { ProjectField } from '@/features/projects/ProjectField';
import { useRead } from '@/platform/api/hooks';
import { localCurrency, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations, useMe } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { optionsFrom } from '@/ui/Choices';
import { ChoiceField, ToggleField } from '@/ui/form/ChoiceField';
import { FormBody } from '@/ui/form/FormBody';
import { CityField, DateField, SelectField, TradeField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Columns, Hairline } from '@/ui/layout';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';
import { Gone } from '@/ui/states';
import { words } from '@/ui/words';
import { type OpportunityForm, PayFields } from './PayFields';
import { RecruiterFields } from './RecruiterFields';
import { opportunityPhrases } from './wording';

const phrases = {
  ...opportunityPhrases,
  edit: { en: 'Edit the opportunity', fr: 'Modifier l’offre' },
  employment: { en: 'Kind of employment', fr: 'Type de contrat' },
  deadline: { en: 'Deadline to apply', fr: 'Date limite de candidature' },
  startsOn: { en: 'First day', fr: 'Premier jour' },
  endsOn: { en: 'Last day', fr: 'Dernier jour' },
  replyBy: { en: 'Answer everyone by', fr: 'Réponse aux candidatures avant le' },
  usualReply: {
    en: 'Three weeks after the deadline by default.',
    fr: 'Par défaut, trois semaines après la date limite.',
  },
  usualReplyOn: { en: 'By default, {date}.', fr: 'Par défaut, le {date}.' },
};

export function NewOpportunityScreen(): ReactNode {
  const t = useTranslate();
  const { orgId, projectId } = useLocalSearchParams<{ orgId?: string; projectId?: string }>();
  const { profile } = useMe();
  const managed = useManagedOrganisations();
  const organisation = managed.find(({ id }) => id === orgId) ?? managed[0];
  const form = useForm(createOpportunity, {
    defaults: {
      orgId: organisation?.id,
      projectId,
      title: '',
      description: '',
      requirements: '',
      field: profile.fields[0],
      contractType: 'employment',
      cityId: (organisation ?? profile).city.id,
      pay: { kind: 'amount', currency: localCurrency(profile.countryCode), unit: 'day' },
      entryFee: null,
      isPublic: false,
      status: 'open',
    },
    onSaved({ id }) {
      router.replace(`/opportunities/${id}`);
      void offerPush();
    },
  });
  return (
    <Screen title={t(phrases.create)}>
      <Fields form={form} lead={<RecruiterFields form={form} />} />
    </Screen>
  );
}

export function EditOpportunityScreen(): ReactNode {
  const query = useRead(getOpportunity, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(phrases.edit)}>
      <Fresh query={query}>{(loaded) => (loaded.viewerIsAdmin ? <Editor opportunity={loaded} /> : <Gone />)}</Fresh>
    </Screen>
  );
}

function Editor({
  opportunity: { id, city, project, pay, status, replyBy, source, ...content },
}: {
  opportunity: Opportunity;
}): ReactNode {
  const t = useTranslate();
  const ifAmount = { currency: localCurrency(useMe().profile.countryCode), unit: 'day' as const };
  const form = useForm(replaceOpportunity, {
    params: { id },
    defaults: {
      ...content,
      cityId: city.id,
      projectId: project?.id,
      pay: pay && { ...ifAmount, ...pay },
      // Left empty, the default follows the deadline.
      replyBy: content.deadline && replyBy === defaultReplyBy(content.deadline) ? null : replyBy,
      status: status === 'archived' ? 'closed' : status,
    },
    onSaved(saved) {
      goBack();
      if (status === 'open' && saved.status === 'closed') void offerToAnswer(id, t);
    },
  });
  const lead = <ProjectField onlyRun form={form} name="projectId" linked={project} />;
  return (
    <Fields
      form={form as unknown as OpportunityForm}
      lead={lead}
      published={status !== 'draft'}
      gathered={source !== null}
    />
  );
}

interface FieldsProps {
  form: OpportunityForm;
  lead: ReactNode;
  published?: boolean;
  /** What its source left out may stay out. */
  gathered?: boolean;
}

function Fields({ form, lead, published, gathered }: FieldsProps): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const [contractType, status, deadline] = useWatch({
    control: form.fields.control,
    name: ['contractType', 'status', 'deadline'],
  });
  const statuses = (['open', published ? 'closed' : 'draft'] as const).map((value) => ({
    value,
    label: t(phrases[value]),
  }));
  return (
    <FormBody form={form} submitLabel={t(status === 'open' && !published ? words.publish : words.save)}>
      {lead}
      <TextField form={form} name="title" label={t(words.title)} />
      <TradeField optional={gathered} form={form} name="tradeId" label={t(words.trade)} />
      <SelectField form={form} name="field" label={t(words.field)} options={optionsFrom(fieldLabels, t)} />
      <CityField form={form} name="cityId" label={t(words.city)} />
      <TextField optional={gathered} form={form} name="description" label={t(words.description)} lines={6} />
      <TextField optional form={form} name="requirements" label={t(phrases.requirements)} lines={3} />
      <Hairline />
      <SelectField
        form={form}
        optional={gathered}
        name="contractType"
        label={t(phrases.contract)}
        options={optionsFrom(contractLabels, t)}
      />
      {contractType === 'employment' && (
        <ChoiceField
          optional
          form={form}
          name="employmentKind"
          label={t(phrases.employment)}
          options={optionsFrom(employmentLabels, t)}
        />
      )}
      <PayFields optional={gathered} form={form} />
      <Hairline />
      <Columns>
        <DateField optional form={form} name="startsOn" label={t(phrases.startsOn)} />
        <DateField optional form={form} name="endsOn" label={t(phrases.endsOn)} />
      </Columns>
      <DateField optional={gathered} form={form} name="deadline" label={t(phrases.deadline)} />
      <DateField
        optional
        form={form}
        name="replyBy"
        label={t(phrases.replyBy)}
        hint={
          deadline ? t(phrases.usualReplyOn, { date: format.date(defaultReplyBy(deadline)) }) : t(phrases.usualReply)
        }
      />
      <ToggleField form={form} name="isPublic" label={t(phrases.publicPage)} hint={t(phrases.publicPageHint)} />
      <ChoiceField form={form} name="status" label={t(words.status)} options={statuses} />
    </FormBody>
  );
}
