import { expect } from '@playwright/test';
import { startServerProcess } from '../../server/test/server-process.ts';

const until = (check) => expect.poll(check, { intervals: [25] }).toBe(true);

export const startServer = (settings, savedMailTo) => startServerProcess(settings, { until, savedMailTo });
