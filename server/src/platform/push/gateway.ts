import type { Config } from '../config.ts';

export interface Push {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
  /** The number on the app's icon. */
  badge: number;
  /** Whether it is worth waking a dozing phone for. */
  urgent: boolean;
}

export type Outcome =
  /** Taken. With a `receiptId`, whether it reached the device is known only later. */
  | { status: 'accepted'; receiptId?: string }
  /** The app is no longer on that device. */
  | { status: 'unregistered' }
  /** Worth sending again later. */
  | { status: 'throttled' }
  /** Lost, through no fault of the token. */
  | { status: 'failed'; reason: string };

export const pushesPerRequest = 100;
export const receiptsPerRequest = 300;

/** Each call throws if the service cannot be reached or refuses the whole request. */
export interface PushGateway {
  /** When false, a registered device hears nothing, and its owner must be reached another way. */
  reachesDevices: boolean;
  /** Gives an outcome for each push, in order. */
  send(pushes: Push[]): Promise<Outcome[]>;
  /** Leaves out the receipts that are not ready. */
  receipts(ids: string[]): Promise<Map<string, Outcome>>;
}

/** Without a push service, the notifications table is the delivery: the app reads it by socket and by polling. */
const localGateway: PushGateway = {
  reachesDevices: false,
  send: async (pushes) => pushes.map(() => ({ status: 'accepted' })),
  receipts: async () => new Map(),
};

export async function createPushGateway({ expoAccessToken }: Config): Promise<PushGateway> {
  // The SDK is slow to load.
  return expoAccessToken ? (await import('./expo-gateway.ts')).expoGateway(expoAccessToken) : localGateway;
}
