import { getFeed, listSuggestions } from '@coulisses/contract/feed';
import { members } from '../callers.ts';

export const rows = [getFeed, listSuggestions].map((endpoint) => ({ endpoint, gives: members(200) }));
