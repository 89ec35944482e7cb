import type { Reply } from '@coulisses/contract/core/endpoint';
import { storeCv } from '@coulisses/contract/portfolios';
import { mdiFileAccountOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { messageFor } from '@/platform/api/api-error';
import { call } from '@/platform/api/client';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import type { Form } from '@/ui/form/use-form';
import { ErrorText } from '@/ui/states';

const label = { en: 'Attach my Coulisses CV', fr: 'Joindre mon CV Coulisses' };

interface Props {
  form: Pick<Form, 'setUploading'>;
  onStored(document: Reply<typeof storeCv>): void;
}

export function AttachCvButton({ form, onStored }: Props): ReactNode {
  const t = useTranslate();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => call(storeCv),
    onMutate: () => form.setUploading(true),
    onSuccess: onStored,
    onSettled: () => form.setUploading(false),
  });
  return (
    <>
      <Button icon={mdiFileAccountOutline} label={t(label)} busy={isPending} onPress={() => mutate()} />
      <ErrorText message={error ? messageFor(error, t) : undefined} />
    </>
  );
}
