import type { Phrase } from '@coulisses/contract/core/language';
import { type LegalPageName, legalTitles } from '@coulisses/contract/legal';
import type { FastifyReply } from 'fastify';
import { show } from '../parts/layout.tsx';
import type { Visit } from '../visit.ts';

/** Its text may name `{operator}` and `{email}`. */
export interface LegalSection {
  heading: Phrase;
  text: Phrase;
}

const phrases = {
  publisher: { en: 'Publisher', fr: 'Éditeur' },
  host: { en: 'Host', fr: 'Hébergeur' },
};

export function showLegalPage(visit: Visit, name: LegalPageName, sections: LegalSection[]): FastifyReply {
  const { say, origin, services } = visit;
  const { operator, mailFrom } = services.config;
  const values = {
    operator: operator.name ?? new URL(origin).hostname,
    email: operator.email ?? /<(.+)>/.exec(mailFrom)?.[1] ?? mailFrom,
  };
  const title = say(legalTitles[name]);
  return show(
    visit,
    { title, isPublic: true },
    <main class="narrow stack legal">
      <h1>{title}</h1>
      {sections.map(({ heading, text }) => (
        <section>
          <h2>{say(heading)}</h2>
          <p>{say(text, values)}</p>
        </section>
      ))}
      <section class="notice">
        <h2 class="eyebrow muted">{say(phrases.publisher)}</h2>
        <p class="lines">
          <b>{values.operator}</b>
          {operator.details && <span>{operator.details}</span>}
        </p>
        <a class="link" href={`mailto:${values.email}`}>
          {values.email}
        </a>
        {operator.host && <h2 class="eyebrow muted">{say(phrases.host)}</h2>}
        {operator.host && <p>{operator.host}</p>}
      </section>
    </main>,
  );
}
