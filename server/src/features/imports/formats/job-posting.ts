import { listingContent } from '@coulisses/contract/opportunities';
import { type Entry, nthListing, statements, worded } from './entry.ts';
import { exactProperty } from './exact-property.ts';
import { plainText } from './html.ts';
import { labelledLines } from './labelled-lines.ts';
import { isThing, type Thing, thingsInJson, thingsInPage } from './structured-data.ts';

const malformed = {
  en: 'The JobPosting data here is not valid JSON.',
  fr: 'Les données JobPosting ne sont pas du JSON valide.',
};

/** From a page, or from JSON-LD on its own. */
export function jobPostingEntries(text: string): Entry[] {
  const postings = (/^\s*[[{]/.test(text) ? thingsInJson : thingsInPage)(text, 'JobPosting');
  return postings.map((posting, at) => ({
    label: nthListing(at),
    isPage: true,
    ...(posting ? entryOf(posting) : { says: {}, fault: worded(malformed) }),
  }));
}

/** Any property may be a list, a text or a thing with a name. */
function textOf(value: unknown, separator: string = ', '): string {
  if (Array.isArray(value))
    return value
      .map((item) => textOf(item))
      .filter(Boolean)
      .join(separator);
  if (isThing(value)) return textOf(value['@value'] ?? value.name ?? value.description ?? value.credentialCategory);
  return typeof value === 'string' || typeof value === 'number' ? plainText(String(value)) : '';
}

function thingOf(value: unknown): Thing {
  const [first] = [value].flat();
  return isThing(first) ? first : {};
}

function entryOf(posting: Thing): Omit<Entry, 'label'> {
  const location = thingOf(posting.jobLocation);
  const address = thingOf(location.address);
  const description = textOf([posting.description, posting.responsibilities, posting.jobBenefits], '\n\n');
  const { qualifications, skills, educationRequirements, experienceRequirements, physicalRequirement } = posting;
  const stated = statements({
    title: textOf(posting.title) || textOf(posting.name),
    description,
    requirements: textOf(
      [qualifications, skills, educationRequirements, experienceRequirements, physicalRequirement],
      '\n',
    ),
    field: textOf(posting.industry),
    trade: textOf([posting.relevantOccupation, posting.occupationalCategory]),
    contract: textOf(posting.employmentType),
    place:
      textOf([address.addressLocality, address.addressRegion]) ||
      textOf(location.address) ||
      textOf(posting.jobLocation),
    country: textOf(address.addressCountry),
    deadline: textOf(posting.validThrough),
    startsOn: textOf(posting.jobStartDate),
    employer: textOf(posting.hiringOrganization),
    url: textOf(posting.url),
    ...salaryOf(posting),
  });
  return {
    id:
      textOf(thingOf(posting.identifier).value ?? (isThing(posting.identifier) ? '' : posting.identifier)) ||
      stated.url?.text,
    exact: listingContent.safeParse(posting[exactProperty]).data,
    says: { ...labelledLines(description), ...stated },
  };
}

function salaryOf({ baseSalary, salaryCurrency }: Thing): Record<'pay' | 'payMax' | 'currency' | 'unit', string> {
  const salary = thingOf(baseSalary);
  const quantity = { ...salary, ...thingOf(salary.value) };
  // schema.org's numbers have a decimal point and no groups, whatever the language.
  const sum = (value: unknown): string =>
    typeof value === 'number' ? value.toFixed(2).replace('.00', '') : textOf(value);
  return {
    pay: sum(quantity.minValue) || sum(quantity.value) || (Object.keys(salary).length > 0 ? '' : sum(baseSalary)),
    payMax: sum(quantity.maxValue),
    currency: textOf(salary.currency ?? salaryCurrency),
    unit: textOf(quantity.unitText),
  };
}
