import type { Language } from '@coulisses/contract/core/language';
import type { OrderChannel, OrderStatus, RefundStatus } from '@coulisses/contract/orders';
import type { Currency } from '@coulisses/contract/rules/money';
import type { Json } from '../../platform/db/json.ts';

/** A ticket type as it was when chosen: later edits to the prices do not reach an order. */
export interface OrderLine {
  category: string;
  price: number;
  payAtDoor: boolean;
  quantity: number;
}

export interface OrderRow {
  id: string;
  eventId: string;
  channel: OrderChannel;
  status: OrderStatus;
  name: string;
  email: string;
  /** The name and the address, folded. */
  searchKey: string;
  language: Language;
  lines: Json<OrderLine[]>;
  places: number;
  total: number;
  dueAtDoor: number;
  currency: Currency;
  /** While held: a keyed hash of the buyer's network. */
  network: string | null;
  /** While held: when its places go back on sale, whatever the provider says or fails to say. */
  releaseAt: number | null;
  accountId: string | null;
  checkoutId: string | null;
  /** Set for as long as the provider has not told us how that checkout ended. */
  checkoutUrl: string | null;
  /** Its buyer deleted their account, and a new one at the same address starts from nothing. */
  disowned: 0 | 1;
  createdAt: number;
}

interface TicketRow {
  id: string;
  orderId: string;
  eventId: string;
  serial: number;
  code: string;
  category: string;
  price: number;
  payAtDoor: 0 | 1;
}

/** Money received. `id` is the provider's, of the checkout. */
export interface PaymentRow {
  id: string;
  orderId: string;
  accountId: string;
  chargeId: string;
  amount: number;
  currency: Currency;
  /** Zero for money that found no place, whose refund leaves the order alone. */
  boughtPlaces: 0 | 1;
  refund: RefundStatus | null;
  /** How many failed refunds the organiser has been told of. */
  failedRefunds: number;
  createdAt: number;
}

/** What accounting needs of a paid order whose organiser is gone. A sale at the door keeps no name or address. */
interface ArchivedOrderRow
  extends Pick<OrderRow, 'id' | 'name' | 'email' | 'lines' | 'places' | 'currency' | 'disowned' | 'createdAt'> {
  orgId: string;
  seller: string;
  title: string;
  startsAt: number;
  /** An order's serial numbers follow each other. Null for money that found no place. */
  firstSerial: number | null;
  paidByCard: number;
  refunded: number;
  takenAtDoor: number;
  /** The provider's, with a space between them. */
  chargeIds: string | null;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    orders: OrderRow;
    archivedOrders: ArchivedOrderRow;
    tickets: TicketRow;
    payments: PaymentRow;
    waitingList: { id: string; eventId: string; email: string; language: Language; calledAt: number | null };
  }
}
