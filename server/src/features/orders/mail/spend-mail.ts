import { tooManyRequests } from '@coulisses/contract/core/problem';
import { hour } from '../../../platform/clock.ts';
import type { Transaction } from '../../../platform/db/database.ts';
import { type Limit, spend } from '../../../platform/limits.ts';
import { Refusal } from '../../../platform/refusal.ts';

const mailsPerAddress: Limit = { name: 'booking-mails-per-address', max: 20, windowMs: hour };
const mailsPerNetwork: Limit = { name: 'booking-mails-per-network', max: 1000, windowMs: hour };

/** For whatever lets a visitor have mail sent to an address of their choice. */
export async function spendMail(tx: Transaction, email: string, network: string): Promise<void> {
  if ((await spend(tx, mailsPerNetwork, network)) < 0 || (await spend(tx, mailsPerAddress, email)) < 0) {
    throw new Refusal(tooManyRequests);
  }
}
