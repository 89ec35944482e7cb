import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { newDevice } from './device.ts';
import { addLag } from './lag.ts';
import { startServer } from './server.ts';

export const test = base.extend({
  /** Further settings for the server. A spec overrides this fixture to point it at a stand-in. */
  settings: {},
  /** Reads an address's mail, when it does not go to the server's own folder. */
  inbox: [undefined, { option: true }],

  async world({ settings, inbox }, use) {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'coulisses-e2e-'));
    const world = await startServer({ ...settings, DATA_DIR }, inbox);
    await use(world);
    await world.stop();
    await rm(DATA_DIR, { recursive: true });
    expect(world.errors).toEqual([]);
  },

  /** `open(person, path, options)` gives a page on a new device. An error in its console fails the test. */
  async open({ browser, world }, use) {
    const contexts = [];
    const errors = [];
    await use(async (person, path = '/', options = {}) => {
      const context = await newDevice(browser, world, person, options);
      contexts.push(context);
      if (process.env.LAG) await context.addInitScript(addLag);
      context.on('weberror', (event) => errors.push(event.error().stack));
      context.on('console', (message) => {
        // The browser itself logs every refusal and every lost connection.
        const fromNetwork = /^(Failed to load resource|WebSocket connection)/.test(message.text());
        if (message.type() === 'error' && !fromNetwork) errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
