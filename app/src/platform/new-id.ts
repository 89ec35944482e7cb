import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

/** nanoid's own source of randomness is the global `crypto`, which Hermes lacks. */
export const newId: () => string = customRandom(urlAlphabet, 21, getRandomBytes);
