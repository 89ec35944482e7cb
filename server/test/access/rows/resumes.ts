import { importResume, previewResume } from '@coulisses/contract/resumes';
import { careerInput, workInput } from '../../inputs.ts';
import { positions, resumeRequest } from '../../resumes.ts';
import { members } from '../callers.ts';

const body = {
  career: [careerInput],
  works: [workInput],
  skills: [{ name: 'Eos' }],
  links: [{ label: 'Reel', url: 'https://example.test' }],
  bio: 'On tour.',
};

export const rows = [
  { endpoint: previewResume, gives: members(200), request: () => resumeRequest(positions) },
  { endpoint: importResume, gives: members(200), request: () => ({ body }) },
];
