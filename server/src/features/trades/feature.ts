import { listTrades } from '@coulisses/contract/trades';
import { findTrades } from '@coulisses/contract/trades/catalogue';
import type { Feature } from '../../platform/feature.ts';
import { route } from '../../platform/http/route.ts';

export const trades: Feature = {
  routes: [route(listTrades, async ({ query }) => ({ items: findTrades(query.q), nextCursor: null }))],
};
