import { applicationsClosed } from '@coulisses/contract/applications';
import type { Page } from '@coulisses/contract/core/endpoint';
import { entryFeeText, gatheredFrom } from '@coulisses/contract/rules/opportunity-wording';
import { tradeLabel } from '@coulisses/contract/trades/catalogue';
import type { FastifyReply } from 'fastify';
import type { PublicOpportunity } from '../../features/opportunities/public.ts';
import { publicPath } from '../../features/opportunities/queries.ts';
import { show } from '../parts/layout.tsx';
import { LinkPreview } from '../parts/link-preview.tsx';
import { StructuredData } from '../parts/structured-data.tsx';
import type { Visit } from '../visit.ts';
import { factsOf, longDate } from './facts.ts';
import { feedPath, jobsTitle } from './feed.tsx';
import { jobPosting } from './job-posting.tsx';

const phrases = {
  requirements: { en: 'Requirements', fr: 'Profil recherché' },
  applying: { en: 'Applying', fr: 'Candidature' },
  apply: { en: 'Apply', fr: 'Postuler' },
  from: { en: 'First day: {date}', fr: 'Premier jour : {date}' },
  until: { en: 'Last day: {date}', fr: 'Dernier jour : {date}' },
  all: { en: 'All opportunities', fr: 'Toutes les offres' },
  none: {
    en: 'No public opportunities just now. Members see more in the app.',
    fr: 'Aucune offre publique pour l’instant. Les membres en voient davantage dans l’application.',
  },
  older: { en: 'Older opportunities', fr: 'Offres plus anciennes' },
  feed: { en: 'RSS feed', fr: 'Flux RSS' },
};

export function showJobPage(visit: Visit, opportunity: PublicOpportunity): FastifyReply {
  const { say, language, origin } = visit;
  const { id, orgId, isOpen, listing, sourceName } = opportunity;
  const { title, description, requirements, tradeId, startsOn, endsOn, entryFee } = listing;
  const { kind, byline, pay, deadline } = factsOf(opportunity, language);
  const url = origin + publicPath(id);
  const summary = [byline, pay, deadline].join(' · ');
  const details = [
    tradeId && tradeLabel(tradeId, language),
    startsOn && say(phrases.from, { date: longDate(startsOn, language) }),
    endsOn && say(phrases.until, { date: longDate(endsOn, language) }),
    entryFee && entryFeeText(entryFee, language),
    sourceName && say(gatheredFrom, { source: sourceName }),
  ];
  const head = (
    <>
      <LinkPreview visit={visit} url={url} title={title} summary={summary} />
      <link rel="alternate" type="application/rss+xml" href={`${feedPath}?organisation=${orgId}`} />
      {isOpen && <StructuredData data={jobPosting(opportunity, url)} />}
    </>
  );
  return show(
    visit,
    { title, isPublic: isOpen, head },
    <main class="event">
      <div class="heading">
        <p class="eyebrow muted">{kind}</p>
        <h1>{title}</h1>
        <p class="muted">{byline}</p>
      </div>
      <div class="practical">{details.map((detail) => detail && <p>{detail}</p>)}</div>
      <div class="story stack">
        {description && <p class="description">{description}</p>}
        {requirements && (
          <section>
            <h2>{say(phrases.requirements)}</h2>
            <p class="description">{requirements}</p>
          </section>
        )}
        <a class="link" href="/jobs">
          {say(phrases.all)}
        </a>
      </div>
      <section class="bar" aria-label={say(phrases.applying)}>
        <p class="lines">
          <span class="serif">{pay}</span>
          <span class="muted small">{isOpen ? deadline : say(applicationsClosed.message)}</span>
        </p>
        {isOpen && (
          <a class="button" href={`/opportunities/${id}`}>
            {say(phrases.apply)}
          </a>
        )}
      </section>
    </main>,
  );
}

export function showJobsPage(visit: Visit, { items, nextCursor }: Page<PublicOpportunity>): FastifyReply {
  const { say, language } = visit;
  return show(
    visit,
    {
      title: say(jobsTitle),
      isPublic: true,
      head: <link rel="alternate" type="application/rss+xml" href={feedPath} />,
    },
    <main class="wide programme">
      <h1>{say(jobsTitle)}</h1>
      {items.length === 0 && <p class="muted">{say(phrases.none)}</p>}
      <div class="cards">
        {items.map((opportunity) => {
          const { kind, byline, pay, deadline } = factsOf(opportunity, language);
          return (
            <article class="card">
              <div class="heading">
                <p class="eyebrow muted">{kind}</p>
                <h2>
                  <a href={publicPath(opportunity.id)}>{opportunity.listing.title}</a>
                </h2>
                <p class="muted">{byline}</p>
                <b>{pay}</b>
                <p class="muted small">{deadline}</p>
              </div>
            </article>
          );
        })}
      </div>
      <p class="actions">
        {nextCursor && (
          <a class="link" href={`/jobs?cursor=${nextCursor}`}>
            {say(phrases.older)}
          </a>
        )}
        <a class="link" href={feedPath}>
          {say(phrases.feed)}
        </a>
      </p>
    </main>,
  );
}
