import type { BodyInput, Endpoint, Reply, Request } from '@coulisses/contract/core/endpoint';
import type { Phrase } from '@coulisses/contract/core/language';
import { issueMessages } from '@coulisses/contract/core/problem';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useForm as useFields,
} from 'react-hook-form';
import type * as z from 'zod';
import { messageFor, Refused } from '@/platform/api/api-error';
import { useWrite } from '@/platform/api/hooks';
import { useLanguage, useTranslate } from '@/platform/language';

const checkFields = { en: 'Some fields need your attention.', fr: 'Certains champs sont à corriger.' };

export interface Form<Values extends FieldValues = FieldValues> {
  fields: UseFormReturn<Values>;
  schema: z.ZodType;
  submit(): void;
  busy: boolean;
  /** What went wrong, other than in one field. */
  failure: string | undefined;
  /** Whether leaving would lose something. */
  unsaved: boolean;
  /** Set by a field that is uploading, so that the form is not sent without its file. */
  setUploading(uploading: boolean): void;
  /** Navigates away without the question about unsaved changes. */
  leave(go: () => unknown): unknown;
  /** The frame's way of dropping its guard against leaving, just before `onSaved` navigates. */
  beforeLeaving: { current?: () => void };
}

type ValuesOf<E extends Endpoint> = BodyInput<E> & FieldValues;

interface Options<E extends Endpoint> {
  params?: Record<string, string>;
  defaults: DefaultValues<ValuesOf<E>>;
  onSaved?(reply: Reply<E>): unknown;
  /** Replaces the usual message when the server cannot be reached. */
  outage?: Phrase;
}

export type FormFor<E extends Endpoint> = Form<ValuesOf<E>>;

/** A form whose fields are an endpoint's body. The contract checks it here, and the server's refusals land beside their fields. */
export function useForm<E extends Endpoint>(
  endpoint: E,
  { params, defaults, onSaved, outage }: Options<E>,
): FormFor<E> {
  const t = useTranslate();
  const schema = endpoint.body as z.ZodType<ValuesOf<E>, ValuesOf<E>>;
  const resolver = zodResolver(schema, { error: issueMessages(useLanguage()) });
  const fields = useFields<ValuesOf<E>>({ defaultValues: defaults, resolver: resolver as never });
  const [failure, setFailure] = useState<string>();
  const [uploading, setUploading] = useState(false);
  const [saved, setSaved] = useState(false);
  const beforeLeaving = useRef<() => void>(undefined);

  function leave(go: () => unknown): unknown {
    setSaved(true);
    beforeLeaving.current?.();
    return go();
  }

  const write = useWrite(endpoint, {
    onSuccess: (reply) => leave(() => onSaved?.(reply)),
    onError(error) {
      const refused = error instanceof Refused ? Object.entries(error.fields) : [];
      for (const [name, message] of refused)
        fields.setError(name as Path<ValuesOf<E>>, { message }, { shouldFocus: true });
      const shownBeside = refused.some(([name]) => fields.getValues(name as Path<ValuesOf<E>>) !== undefined);
      setFailure(shownBeside ? undefined : messageFor(error, t, outage));
    },
  });

  const { errors, isDirty } = fields.formState;
  const busy = write.isPending || uploading;
  const send = fields.handleSubmit((body) => write.mutate({ params, body } as unknown as Request<E>));
  const crowded = Object.keys(defaults).length > 3;
  return {
    fields,
    schema,
    submit() {
      if (busy) return;
      setFailure(undefined);
      void send();
    },
    busy,
    failure: failure ?? (crowded && Object.keys(errors).length > 0 ? t(checkFields) : undefined),
    unsaved: isDirty && !saved,
    setUploading,
    leave,
    beforeLeaving,
  };
}
