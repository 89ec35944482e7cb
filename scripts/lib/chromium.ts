import { installFromDebian } from './debian.ts';
import { run } from './run.ts';
import { onPath, say } from './terminal.mjs';

/** The headless shell takes a quarter less time than the whole browser. Undefined means Playwright's own build. */
export function findChromium(): string | undefined {
  return onPath('chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome');
}

export async function ensureChromium(): Promise<void> {
  if (findChromium() || (await installFromDebian('chromium-headless-shell'))) return;
  say('No Chromium on PATH: using Playwright’s build');
  await run('playwright', ['install', 'chromium']);
}
