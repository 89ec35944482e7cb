import type { Feature } from '../../platform/feature.ts';
import { readPushReceipts } from './read-receipts.ts';
import { sendPush } from './send-push.ts';

export const alerts: Feature = { jobs: [sendPush, readPushReceipts] };
