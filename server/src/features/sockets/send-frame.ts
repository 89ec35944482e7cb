import type { EventFrame } from '@coulisses/contract/sockets';
import type { Transaction } from '../../platform/db/database.ts';

export const deliveriesChannel = 'sockets';

export interface Delivery {
  userIds: string[];
  frame: EventFrame;
  /** What their devices that have joined this room get instead. */
  inRoom?: { room: string; frame: EventFrame };
}

/** Reaches every connected device of these people, on any server, once the transaction has committed. */
export function sendFrame(tx: Transaction, userIds: string[], frame: EventFrame, inRoom?: Delivery['inRoom']): void {
  if (userIds.length > 0) tx.publish(deliveriesChannel, { userIds, frame, inRoom } satisfies Delivery);
}
