import { deleteSource, listSources, refreshSource, type Source } from '@coulisses/contract/imports';
import { mdiRefresh, mdiTrashCanOutline } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useRead } from '@/platform/api/hooks';
import { dotted, hostOf, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Column, Row } from '@/ui/layout';
import { Menu } from '@/ui/Menu';
import { Loaded } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { ErrorText } from '@/ui/states';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';

const phrases = {
  title: { en: 'Sources', fr: 'Sources' },
  none: {
    en: 'Read an address and keep it as a source: its listings then stay up to date here.',
    fr: 'Lisez une adresse et gardez-la comme source : ses offres resteront à jour ici.',
  },
  open: { en: '{count, number} open', fr: '{count, plural, one {# offre ouverte} other {# offres ouvertes}}' },
  checked: { en: 'checked on {date}', fr: 'vérifiée le {date}' },
  skipped: {
    en: '{count, plural, one {# row skipped} other {# rows skipped}}',
    fr: '{count, plural, one {# ligne écartée} other {# lignes écartées}}',
  },
  check: { en: 'Check now', fr: 'Vérifier maintenant' },
  upToDate: { en: 'This source is up to date.', fr: 'Cette source est à jour.' },
  remove: { en: 'Stop following', fr: 'Ne plus suivre' },
  stays: {
    en: 'Its listings stay, and are no longer updated.',
    fr: 'Ses offres restent, et ne sont plus mises à jour.',
  },
};

export function Sources({ orgId }: { orgId: string }): ReactNode {
  const t = useTranslate();
  const query = useRead(listSources, { params: { id: orgId } });
  return (
    <Section title={t(phrases.title)}>
      <Loaded query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((source) => <SourceRow key={source.id} source={source} />)
          ) : (
            <Text tone="muted">{t(phrases.none)}</Text>
          )
        }
      </Loaded>
    </Section>
  );
}

function SourceRow({
  source: { id, name, url, openCount, checkedAt, lastError, skipped },
}: {
  source: Source;
}): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const [showsSkipped, setShowsSkipped] = useState(false);
  const check = useAction(refreshSource, (checked) => toast(checked.lastError ?? t(phrases.upToDate)));
  const remove = useAction(deleteSource);
  const params = { id };
  const question = { title: name, text: t(phrases.stays), action: t(phrases.remove) };
  const skippedLabel = t(phrases.skipped, { count: skipped.length });
  const items = [
    { icon: mdiRefresh, label: t(phrases.check), onPress: () => check.run({ params }) },
    {
      icon: mdiTrashCanOutline,
      label: t(phrases.remove),
      destroys: true,
      onPress: () => remove.run({ params }, question),
    },
  ];
  return (
    <Column>
      <ListRow
        title={name}
        detail={dotted(
          hostOf(url),
          t(phrases.open, { count: openCount }),
          t(phrases.checked, { date: format.day(checkedAt) }),
        )}
        end={<Menu title={name} items={items} />}
      />
      <ErrorText message={lastError ?? undefined} />
      {skipped.length > 0 && (
        <Row>
          <Button kind="text" label={skippedLabel} onPress={() => setShowsSkipped(true)} />
        </Row>
      )}
      {showsSkipped && (
        <Sheet title={skippedLabel} onClose={() => setShowsSkipped(false)}>
          <ScrollView tabIndex={0}>
            {skipped.map(({ label, title, problem }) => (
              <ListRow inset key={label} title={title || label} detail={problem} />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </Column>
  );
}
