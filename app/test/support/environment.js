const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const PhoneEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** Gives each test file a real server, as the global `world`. It runs outside the phone's globals. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const { startServer } = await import('../../../e2e/support/server.ts');
    const cast = await import('../../../server/test/cast.ts');
    const files = await import('../../../server/test/files.ts');
    this.world = await startServer({ DATA_DIR: await mkdtemp(join(tmpdir(), 'coulisses-phone-')) });
    this.global.world = { ...cast, ...files, ...this.world };
    // The query cache sets timers two weeks ahead, which would keep the process alive.
    this.global.setTimeout = (...call) => setTimeout(...call).unref();
    Object.assign(this.global.process.env, { EXPO_OS: 'ios', EXPO_PUBLIC_API_URL: this.world.url });
  }

  async teardown() {
    await this.world.stop();
    await rm(this.world.settings.DATA_DIR, { recursive: true });
    await super.teardown();
  }
};
