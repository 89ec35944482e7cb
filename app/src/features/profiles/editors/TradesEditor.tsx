import { profileLimits } from '@coulisses/contract/profiles';
import { mdiPlus } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { Button } from '@/ui/Button';
import { TradePicker } from '@/ui/pickers/TradePicker';
import { RemovableChips } from '@/ui/RemovableChips';
import { Text } from '@/ui/Text';
import { sectionTitles } from '../wording';
import { ProfileEditor, type ProfileForm } from './ProfileEditor';

const phrases = {
  intro: {
    en: 'People who search for one of these will find you too. Choose up to {most}.',
    fr: 'On vous trouvera aussi en cherchant l’un de ces métiers. Choisissez-en jusqu’à {most}.',
  },
  add: { en: 'Add a trade', fr: 'Ajouter un métier' },
};

export function TradesEditor(): ReactNode {
  const t = useTranslate();
  return (
    <ProfileEditor title={t(sectionTitles.trades)} pick={({ furtherTradeIds }) => ({ furtherTradeIds })}>
      {(form) => <Trades form={form} />}
    </ProfileEditor>
  );
}

function Trades({ form }: { form: ProfileForm }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { tradeForm } = useMe().profile;
  const { value: ids = [], onChange } = useController({ control: form.fields.control, name: 'furtherTradeIds' }).field;
  const [picking, setPicking] = useState(false);
  function add(id: string): void {
    setPicking(false);
    if (!ids.includes(id)) onChange([...ids, id]);
  }
  return (
    <>
      <Text tone="muted">{t(phrases.intro, { most: profileLimits.furtherTrades })}</Text>
      <RemovableChips values={ids} describe={(id) => format.trade(id, tradeForm)} onChange={onChange} />
      {ids.length < profileLimits.furtherTrades && (
        <Button icon={mdiPlus} label={t(phrases.add)} onPress={() => setPicking(true)} />
      )}
      {picking && <TradePicker title={t(phrases.add)} onPick={add} onClose={() => setPicking(false)} />}
    </>
  );
}
