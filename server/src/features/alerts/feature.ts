import type { Feature } from '../../platform/feature.ts';
import { readPushReceipts } from './read-receipts.ts';
import { sendPush } from './send-push.ts';
import { sendReminders } from './send-reminders.ts';
import { serveUnsubscribe } from './unsubscribe.tsx';

export const alerts: Feature = { jobs: [sendPush, readPushReceipts, sendReminders], mount: serveUnsubscribe };
