import type { Feature } from '../../platform/feature.ts';
import { forgetArchivedOrders } from './archive.ts';
import { announceMove, cancelOrders } from './change-event.ts';
import { closeCheckout } from './checkout.ts';
import { writeTicketMail } from './mail/ticket-mail.ts';
import { followRefund } from './refunds.ts';
import { forgetLapsedOrders, releaseHolds } from './release-holds.ts';
import { routes } from './routes.ts';
import { callWaitingLists } from './waiting-list.ts';
import { receiveWebhooks } from './webhook.ts';

export const orders: Feature = {
  routes,
  jobs: [
    announceMove,
    callWaitingLists,
    cancelOrders,
    closeCheckout,
    followRefund,
    forgetArchivedOrders,
    forgetLapsedOrders,
    releaseHolds,
    writeTicketMail,
  ],
  mount: receiveWebhooks,
};
