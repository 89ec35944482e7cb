import { listTrades } from '@coulisses/contract/trades';
import { everyone } from '../callers.ts';

export const rows = [{ endpoint: listTrades, gives: everyone(200) }];
