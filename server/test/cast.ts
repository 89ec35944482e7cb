import { randomUUID } from 'node:crypto';
import { apply } from '@coulisses/contract/applications';
import { completeOnboarding } from '@coulisses/contract/onboarding';
import { createOpportunity } from '@coulisses/contract/opportunities';
import { refreshSession, requestCode, verifyCode } from '@coulisses/contract/sessions';
import { createUpload } from '@coulisses/contract/uploads';
import { apiClient } from '../src/api-client.ts';
import { jpegFile, pdfFile } from './files.ts';
import { codeIn } from './mailbox.ts';

export const cities = {
  lyon: '2996944',
  paris: '2988507',
  marseille: '2995469',
  montreal: '6077243',
  villeurbanne: '2968254',
  vienne: '2969284',
};

export const identity = {
  displayName: 'Anouk Verdier',
  tradeId: 'lighting-technician',
  fields: ['performing-arts'],
  cityId: cities.lyon,
  acceptTerms: true,
};

export const opportunityInput = {
  title: 'Lighting technician, spring tour',
  description: 'Twelve dates in small theatres.',
  field: 'performing-arts',
  tradeId: 'lighting-technician',
  contractType: 'employment',
  cityId: cities.lyon,
  deadline: '2099-03-15',
  status: 'open',
  pay: { kind: 'amount', min: 22000, currency: 'EUR', unit: 'day' },
};

/**
 * People and things made through the API, for the server's tests and the browser's alike.
 * `nthMailTo(address, n)` waits for that address's nth mail, and `now()` is the server's time.
 */
export function createCast({ url, nthMailTo, now }) {
  const visitor = apiClient(url);
  const codesSent = new Map();

  /** Signed in, with no profile yet. */
  async function account({ email = `${randomUUID()}@example.test`, language = 'en' } = {}) {
    const headers = { 'accept-language': language };
    const { requestId } = await visitor.call(requestCode, { body: { email }, headers });
    codesSent.set(email, (codesSent.get(email) ?? 0) + 1);
    const code = codeIn(await nthMailTo(email, codesSent.get(email)));
    let tokens = visitor.call(verifyCode, { body: { requestId, code }, headers });
    let issuedAt = now();

    async function accessToken() {
      if (now() - issuedAt > 10 * 60_000) {
        issuedAt = now();
        tokens = tokens.then(({ refreshToken }) => visitor.call(refreshSession, { body: { refreshToken } }));
      }
      return (await tokens).accessToken;
    }
    const client = apiClient(url, async () => ({ ...headers, authorization: `Bearer ${await accessToken()}` }));
    return { ...client, id: (await tokens).accountId, email, accessToken, tokens: () => tokens };
  }

  async function member({ email, language, ...profile } = {}) {
    const person = await account({ email, language });
    const { user, organisation } = await person.call(completeOnboarding, { body: { ...identity, ...profile } });
    return { ...person, displayName: user.displayName, orgId: organisation?.id };
  }

  /** A member who runs the organisation `orgId`. */
  function admin({ organisation, ...profile } = {}) {
    return member({
      displayName: 'Claire Aubin',
      tradeId: 'company-administrator',
      ...profile,
      organisation: { name: 'Compagnie du Passage', type: 'company', description: 'Dance, on tour.', ...organisation },
    });
  }

  return { visitor, account, member, admin };
}

export const publishOpportunity = (admin, changes = {}) =>
  admin.call(createOpportunity, { body: { ...opportunityInput, orgId: admin.orgId, ...changes } });

export const applyTo = (person, opportunity, changes = {}) =>
  person.call(apply, { body: { opportunityId: opportunity.id, note: 'I am free all spring.', ...changes } });

export const uploadImage = async (person, options) =>
  person.call(createUpload, { query: { kind: 'image' }, file: await jpegFile(options) });

export const uploadDocument = (person, options) =>
  person.call(createUpload, { query: { kind: 'document' }, file: pdfFile(options) });
