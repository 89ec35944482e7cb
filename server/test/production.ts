import { onTestFinished } from 'vitest';
import { createCast } from './cast.ts';
import { startSmtpReceiver } from './smtp-receiver.ts';
import { startWorld } from './world.ts';

export const productionSettings = {
  PUBLIC_URL: 'https://coulisses.example.test',
  TRUSTED_PROXIES: 'none',
  MAIL_FROM: 'Coulisses <hello@coulisses.example.test>',
};

/** A world in production mode, whose mail goes over SMTP to `world.smtp`. */
export async function startProductionWorld(settings = {}) {
  const smtp = await startSmtpReceiver();
  onTestFinished(smtp.stop);
  const world = await startWorld({ ...productionSettings, SMTP_URL: smtp.url, ...settings });
  async function mailTo(address) {
    await world.runJobs();
    return smtp.mailTo(address);
  }
  const nthMailTo = async (address) => (await mailTo(address)).at(-1);
  return { ...world, ...createCast({ url: world.url, nthMailTo, now: world.now }), mailTo, smtp };
}
