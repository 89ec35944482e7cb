import { startExpoStandIn } from './expo-stand-in.ts';

// Runs before each test file. The library reads this address once, on import, so a worker keeps its one stand-in.
globalThis.expoStandIn ??= await startExpoStandIn();
process.env.EXPO_BASE_URL = globalThis.expoStandIn.url;
