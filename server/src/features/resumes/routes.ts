import { tooManyRequests } from '@coulisses/contract/core/problem';
import { importResume, maxResumeBytes, previewResume, resumeTooLarge } from '@coulisses/contract/resumes';
import { tradeLabel } from '@coulisses/contract/trades/catalogue';
import { hour } from '../../platform/clock.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { boundedReader } from '../../platform/reading/bounded.ts';
import { Refusal } from '../../platform/refusal.ts';
import { lockOwnProfile, visibleUser } from '../profiles/access.ts';
import { loadProfile } from '../profiles/queries.ts';
import { receiveFile } from '../uploads/receive-file.ts';
import type { Resume } from './check-drafts.ts';
import { compareWithProfile, mergeIntoProfile } from './merge.ts';
import type { ResumeFile } from './read-resume.ts';

const resumesPerAccount: Limit = { name: 'resumes-per-account', max: 300, windowMs: hour };

const readResume = boundedReader<ResumeFile, Resume>('resume-thread', import.meta.url);

export const routes: Route[] = [
  route(previewResume, async ({ viewer, request, read, write }) => {
    if ((await write((tx) => spend(tx, resumesPerAccount, viewer.id))) < 0) throw new Refusal(tooManyRequests);
    const { bytes } = await receiveFile(request, maxResumeBytes, resumeTooLarge);
    const profile = await loadProfile(read, viewer, await visibleUser(read, viewer, viewer.id));
    const { language, now } = read;
    const trade = tradeLabel(profile.tradeId, language, profile.tradeForm);
    const resume = await readResume({ bytes, language, trade, thisYear: new Date(now).getUTCFullYear() });
    return compareWithProfile(resume, profile);
  }),

  route(importResume, async ({ body, viewer, write }) => ({
    added: await write(async (tx) => mergeIntoProfile(tx, await lockOwnProfile(tx, viewer), body)),
  })),
];
