import { agreeToCredit, type Credit, changeCreditRole, deleteCredit, getCredit } from '@coulisses/contract/credits';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Button } from '@/ui/Button';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { PersonRow } from '@/ui/ListRow';
import { Column } from '@/ui/layout';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';
import { Headline } from '@/ui/Section';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { projectPhrases, standingOf } from './wording';

const phrases = {
  title: { en: 'Credit', fr: 'Crédit' },
  again: {
    en: 'A new role needs both sides to agree again. Until then, the credit is not shown.',
    fr: 'Un nouveau rôle demande de nouveau l’accord des deux parties. D’ici là, le crédit n’est plus affiché.',
  },
  agree: { en: 'Agree to “{role}”', fr: 'Valider « {role} »' },
  takeBack: { en: 'Take back this credit', fr: 'Retirer ce crédit' },
  question: { en: 'Take back this credit?', fr: 'Retirer ce crédit ?' },
  gone: { en: 'It leaves both the project and the profile.', fr: 'Il disparaît du projet comme du profil.' },
};

export function CreditScreen(): ReactNode {
  const query = useRead(getCredit, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(phrases.title)}>
      <Fresh query={query}>{(credit) => <Editor credit={credit} />}</Fresh>
    </Screen>
  );
}

function Editor({ credit }: { credit: Credit }): ReactNode {
  const t = useTranslate();
  const { id, title, year, person, role, status, viewerCanAgree } = credit;
  const params = { id };
  const form = useForm(changeCreditRole, { params, defaults: { role }, onSaved: goBack });
  const agree = useAction(agreeToCredit, () => form.leave(goBack));
  const remove = useAction(deleteCredit, () => form.leave(goBack));
  const question = { title: t(phrases.question), text: t(phrases.gone), action: t(words.remove) };
  return (
    <FormBody form={form}>
      <Column gap={4}>
        <Headline eyebrow={String(year)} title={title} />
        <PersonRow person={person} detail={standingOf(credit, t)} />
      </Column>
      <TextField
        form={form}
        name="role"
        label={t(projectPhrases.role)}
        hint={status === 'confirmed' ? t(phrases.again) : undefined}
      />
      {viewerCanAgree && (
        <Button
          label={t(phrases.agree, { role })}
          busy={agree.busy}
          onPress={() => agree.run({ params, body: { role } })}
        />
      )}
      <Button
        kind="text"
        label={t(phrases.takeBack)}
        busy={remove.busy}
        onPress={() => remove.run({ params }, question)}
      />
    </FormBody>
  );
}
