import { expect } from 'vitest';
import { startProductionWorld } from '../../../test/production.ts';
import { test } from '../../../test/world.ts';

const policyOf = ({ headers }) =>
  Object.fromEntries(
    headers
      .get('content-security-policy')
      .split(/; ?/)
      .map((directive) => directive.split(' '))
      .map(([name, ...sources]) => [name, sources]),
  );

test('no answer allows an inline script or style, another site’s content, or a frame around it', async () => {
  const world = await startProductionWorld();
  for (const path of ['/', '/settings', '/whats-on', '/privacy', '/e/missing', '/api/me', '/api/docs', '/no.png']) {
    const response = await fetch(world.url + path);
    const { 'form-action': _, ...policy } = policyOf(response);

    expect(policy, path).toMatchObject({
      'default-src': ["'none'"],
      'base-uri': ["'none'"],
      'frame-ancestors': ["'none'"],
    });
    const allowed = /^('none'|'self'|'wasm-unsafe-eval'|'sha256-.+'|blob:|data:)$/;
    expect(
      Object.values(policy)
        .flat()
        .filter((source) => !allowed.test(source)),
      path,
    ).toEqual([]);
    expect([undefined, ["'self'", "'wasm-unsafe-eval'"]]).toContainEqual(policy['script-src']);
    expect(Object.fromEntries(response.headers), path).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'permissions-policy': expect.stringContaining('microphone=()'),
    });
  }
});
