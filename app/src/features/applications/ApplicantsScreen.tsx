import { answersAtOnce, countApplicantsLeft, exportApplicants, listApplicants } from '@coulisses/contract/applications';
import { getOpportunity } from '@coulisses/contract/opportunities';
import { mdiAccountGroupOutline, mdiCheckboxMultipleOutline, mdiReplyAllOutline, mdiTableArrowDown } from '@mdi/js';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { itemsOf, usePages, useRead } from '@/platform/api/hooks';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Button } from '@/ui/Button';
import { Column, Hairline, Row } from '@/ui/layout';
import { Menu } from '@/ui/Menu';
import { PagedList } from '@/ui/PagedList';
import { PinnedBar, Screen } from '@/ui/Screen';
import { HeaderButton } from '@/ui/ScreenHeader';
import { SplitView } from '@/ui/SplitView';
import { Text } from '@/ui/Text';
import { useIsWide } from '@/ui/theme';
import { useDownload } from '@/ui/use-download';
import { words } from '@/ui/words';
import { ApplicantFilters, type Filters } from './ApplicantFilters';
import { ApplicantRow } from './ApplicantRow';
import { ApplicationDetail } from './ApplicationDetail';
import type { Decision } from './answers';
import { answerHref, isDecidable } from './answers';
import { applicationPhrases } from './wording';

const phrases = {
  ...applicationPhrases,
  title: { en: 'Applicants', fr: 'Candidatures' },
  none: { en: 'No applicants here yet', fr: 'Aucune candidature ici pour l’instant' },
  due: { en: '{count} to review, by {date}', fr: '{count} à étudier, d’ici le {date}' },
  select: { en: 'Select several', fr: 'En sélectionner plusieurs' },
  all: { en: 'Select all shown', fr: 'Sélectionner celles affichées' },
  selected: { en: '{count} selected', fr: '{count, plural, one {# sélectionnée} other {# sélectionnées}}' },
  fileName: { en: 'applicants.csv', fr: 'candidatures.csv' },
};

export function ApplicantsScreen(): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const wide = useIsWide();
  const params = useRouteId();
  const [filters, setFilters] = useState<Filters>({});
  const [picked, setPicked] = useState<string>();
  const [selection, setSelection] = useState<string[]>();
  const opportunity = useRead(getOpportunity, { params }).data;
  const left = useRead(countApplicantsLeft, { params }).data;
  const download = useDownload(exportApplicants);
  const pages = usePages(listApplicants, { params, query: filters });
  const loaded = itemsOf(pages.data);
  // Held once shown, so that a new applicant cannot slide under the admin's next click.
  if (wide && !picked && loaded[0]) setPicked(loaded[0].id);

  function press(id: string): void {
    if (!selection) setPicked(id);
    else setSelection(selection.includes(id) ? selection.filter((other) => other !== id) : [...selection, id]);
  }
  function filter(next: Filters): void {
    setFilters(next);
    // No one is answered who is out of sight.
    setSelection(selection && []);
    setPicked(undefined);
  }

  const list = (
    <PagedList
      pages={pages}
      renderItem={(application) => (
        <ApplicantRow
          application={application}
          current={wide && application.id === picked}
          checked={selection?.includes(application.id)}
          onPress={wide || selection ? () => press(application.id) : undefined}
        />
      )}
      empty={{
        icon: mdiAccountGroupOutline,
        title: t(phrases.none),
        action: Object.values(filters).some(Boolean)
          ? { label: t(words.clearFilters), onPress: () => filter({}) }
          : { label: t(words.findPeople), onPress: () => router.dismissTo('/search') },
      }}
    />
  );
  const anyLeft = Boolean(left?.toReview || left?.shortlisted);
  const actions = selection ? (
    <HeaderButton label={t(words.cancel)} onPress={() => setSelection(undefined)} />
  ) : (
    <Menu
      title={t(phrases.title)}
      items={[
        { icon: mdiCheckboxMultipleOutline, label: t(phrases.select), onPress: () => setSelection([]) },
        anyLeft && { icon: mdiReplyAllOutline, label: t(phrases.answerLeft), href: answerHref(params.id) },
        {
          icon: mdiTableArrowDown,
          label: t(words.exportCsv),
          onPress: () => download.run(params, t(phrases.fileName)),
        },
      ]}
    />
  );
  return (
    <Screen wide title={t(phrases.title)} actions={actions}>
      <Column gap={6}>
        <Column inset>
          <Text tone="muted">{opportunity?.title ?? ' '}</Text>
          {opportunity?.replyBy && left?.toReview ? (
            <Text kind="smallStrong">
              {t(phrases.due, { count: left.toReview, date: format.date(opportunity.replyBy) })}
            </Text>
          ) : null}
        </Column>
        <ApplicantFilters filters={filters} dated={Boolean(opportunity?.startsOn)} onChange={filter} />
        <Hairline inset={!wide} />
      </Column>
      {wide && picked ? <SplitView list={list} detail={<ApplicationDetail key={picked} id={picked} />} /> : list}
      {selection && (
        <SelectionBar
          opportunityId={params.id}
          selection={selection}
          shown={loaded.filter(isDecidable).map(({ id }) => id)}
          onChange={setSelection}
        />
      )}
    </Screen>
  );
}

interface BarProps {
  opportunityId: string;
  selection: string[];
  shown: string[];
  onChange(selection: string[] | undefined): void;
}

function SelectionBar({ opportunityId, selection, shown, onChange }: BarProps): ReactNode {
  const t = useTranslate();
  const disabled = selection.length === 0;
  function answer(status: Decision): void {
    onChange(undefined);
    router.push(answerHref(opportunityId, status, selection));
  }
  return (
    <PinnedBar>
      <Row spread>
        <Text kind="strong">{t(phrases.selected, { count: selection.length })}</Text>
        <Button kind="text" label={t(phrases.all)} onPress={() => onChange(shown.slice(0, answersAtOnce))} />
      </Row>
      <Row>
        <Button fill label={t(words.decline)} disabled={disabled} onPress={() => answer('declined')} />
        <Button
          fill
          kind="filled"
          label={t(phrases.shortlist)}
          disabled={disabled}
          onPress={() => answer('shortlisted')}
        />
      </Row>
    </PinnedBar>
  );
}
