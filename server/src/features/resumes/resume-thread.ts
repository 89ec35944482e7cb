import { serveCalls } from '../../platform/thread.ts';
import { readResume } from './read-resume.ts';

serveCalls(readResume);
