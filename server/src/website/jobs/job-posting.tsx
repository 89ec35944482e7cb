import type { ContractType, ListingContent, PayUnit } from '@coulisses/contract/opportunities';
import { tradeLabel } from '@coulisses/contract/trades/catalogue';
import { render } from 'preact-render-to-string';
import { Temporal } from 'temporal-polyfill';
import { chosenCity } from '../../features/cities/gazetteer.ts';
import { exactProperty } from '../../features/imports/formats/exact-property.ts';
import type { PublicOpportunity } from '../../features/opportunities/public.ts';
import { toInstant } from '../../platform/clock.ts';

const employmentTypes: Partial<Record<ContractType, string>> = {
  freelance: 'CONTRACTOR',
  commission: 'CONTRACTOR',
  internship: 'INTERN',
  volunteer: 'VOLUNTEER',
};
const salaryUnits: Partial<Record<PayUnit, string>> = {
  hour: 'HOUR',
  day: 'DAY',
  week: 'WEEK',
  month: 'MONTH',
  year: 'YEAR',
};

export function descriptionHtml({ description, requirements }: ListingContent): string {
  const paragraphs = `${description}\n\n${requirements}`.trim().split(/\n{2,}/);
  return paragraphs.map((paragraph) => render(<p>{paragraph}</p>).replaceAll('\n', '<br>')).join('');
}

/** Only the listing as our importer reads it, for a feed, whose item says the rest. */
export function exactPosting({ listing }: PublicOpportunity): object {
  return { '@context': 'https://schema.org', '@type': 'JobPosting', title: listing.title, [exactProperty]: listing };
}

export function jobPosting(opportunity: PublicOpportunity, url: string): object {
  const { id, employer, listing, publishedAt, closesAt } = opportunity;
  const { pay, tradeId, contractType, employmentKind, deadline, startsOn } = listing;
  const { name, region, countryCode, timeZone } = chosenCity(listing.cityId);
  const lastSecond = Temporal.Instant.fromEpochMilliseconds(closesAt - 1000).toString({ timeZone });
  const isTemporary = employmentKind && employmentKind !== 'permanent';
  return {
    ...exactPosting(opportunity),
    url,
    identifier: { '@type': 'PropertyValue', name: 'Coulisses', value: id },
    description: descriptionHtml(listing),
    datePosted: toInstant(publishedAt),
    validThrough: deadline ? lastSecond : undefined,
    jobStartDate: startsOn ?? undefined,
    employmentType: isTemporary ? 'TEMPORARY' : ((contractType && employmentTypes[contractType]) ?? undefined),
    occupationalCategory: tradeId ? tradeLabel(tradeId, 'en') : undefined,
    hiringOrganization: { '@type': 'Organization', name: employer },
    jobLocation: {
      '@type': 'Place',
      address: { '@type': 'PostalAddress', addressLocality: name, addressRegion: region, addressCountry: countryCode },
    },
    baseSalary:
      pay?.kind === 'amount' && pay.unit && salaryUnits[pay.unit]
        ? {
            '@type': 'MonetaryAmount',
            currency: pay.currency,
            value: {
              '@type': 'QuantitativeValue',
              unitText: salaryUnits[pay.unit],
              ...(pay.max ? { minValue: pay.min / 100, maxValue: pay.max / 100 } : { value: pay.min / 100 }),
            },
          }
        : undefined,
  };
}
