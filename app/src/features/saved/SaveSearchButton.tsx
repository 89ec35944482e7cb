import { saveSearch } from '@coulisses/contract/saved';
import { mdiBellCheckOutline, mdiBellPlusOutline } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import type { Search } from '@/features/search/use-search';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { useAction } from '@/ui/use-action';
import { savedPhrases } from './wording';

const saved = {
  en: 'Saved. You will be told of new matches.',
  fr: 'Enregistrée. Nous vous signalerons les nouveautés.',
};

/** Give it the query as its key, so that it offers itself again for another. */
export function SaveSearchButton({ search: { kind, query } }: { search: Search }): ReactNode {
  const t = useTranslate();
  const [done, setDone] = useState(false);
  const save = useAction(saveSearch, () => setDone(true));
  return (
    <Row inset>
      {done ? (
        <Button kind="text" icon={mdiBellCheckOutline} label={t(saved)} href="/searches" />
      ) : (
        <Button
          kind="text"
          icon={mdiBellPlusOutline}
          label={t(savedPhrases.saveSearch)}
          busy={save.busy}
          onPress={() => save.run({ body: { kind, query } })}
        />
      )}
    </Row>
  );
}
