import type { ProblemReply } from '@coulisses/contract/core/problem';
import type { VNode } from 'preact';
import { refusalOf } from '../../platform/refusal.ts';
import type { Visit } from '../visit.ts';

/** What a form that could not be accepted says, so that it can be shown again with all that was typed. */
export function problemOf({ reply, request, language }: Visit, error: unknown): ProblemReply {
  const refusal = refusalOf(error, request.log);
  reply.code(refusal.problem.status);
  return refusal.toReply(language);
}

export function Alert({ message }: { message: string | undefined }): VNode | null {
  return message ? (
    <p class="notice problem" role="alert">
      {message}
    </p>
  ) : null;
}

interface TextFieldProps {
  name: 'name' | 'email';
  label: string;
  hint?: string;
  value: string | undefined;
  problem: ProblemReply | undefined;
}

export function TextField({ name, label, hint, value, problem }: TextFieldProps): VNode {
  const error = problem?.fields?.[name];
  const help = error ?? hint;
  const input = {
    id: name,
    name,
    value,
    autocomplete: name,
    required: true,
    'aria-invalid': error ? true : undefined,
    'aria-describedby': help && `${name}-help`,
  };
  return (
    <div class="field">
      <label for={name}>{label}</label>
      {name === 'email' ? <input type="email" {...input} /> : <input type="text" {...input} />}
      {help && (
        <span id={`${name}-help`} class={error ? 'small accent' : 'small muted'}>
          {help}
        </span>
      )}
    </div>
  );
}

export const emailLabel = { en: 'E-mail address', fr: 'Adresse e-mail' };

/** A button that posts to an address, with nothing to fill in. */
export function Action({ to, label, quiet }: { to: string; label: string; quiet?: boolean }): VNode {
  return (
    <form class="stack" method="post" action={to}>
      <button class={quiet ? 'button quiet' : 'button'} type="submit">
        {label}
      </button>
    </form>
  );
}
