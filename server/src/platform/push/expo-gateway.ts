import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Agent } from 'undici';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { second } from '../clock.ts';
import { AwaitingOperator, PermanentFailure } from '../jobs/job.ts';
import type { Outcome, Push, PushGateway } from './gateway.ts';

/** A payload holds 4,096 bytes, and the library does not check. These leave room for the rest, and fill a lock screen. */
const titleBytes = 400;
const bodyBytes = 2000;
const timeoutMs = 15 * second;

type ExpoError = Error & { statusCode?: number; code?: string; details?: Record<string, string[]> };

export function expoGateway(accessToken: string): PushGateway {
  const httpAgent = new Agent({ headersTimeout: timeoutMs, bodyTimeout: timeoutMs });
  const expo = new Expo({ accessToken, httpAgent });

  async function sendTogether(pushes: Push[]): Promise<Outcome[]> {
    return (await expo.sendPushNotificationsAsync(pushes.map(messageOf))).map(outcomeOf);
  }

  /** One token of another Expo project gets a whole request refused, and anyone can register such a token. */
  async function sendByProject(pushes: Push[], tokensByProject: Record<string, string[]>): Promise<Outcome[]> {
    const outcomes = new Map<Push, Outcome | undefined>();
    for (const tokens of Object.values(tokensByProject)) {
      const group = pushes.filter(({ token }) => tokens.includes(token));
      const results = await sendTogether(group).catch((error: ExpoError) => group.map(() => outcomeOfRefusal(error)));
      for (const [index, push] of group.entries()) outcomes.set(push, results[index]);
    }
    return pushes.map((push) => outcomes.get(push) ?? { status: 'throttled' });
  }

  return {
    reachesDevices: true,
    send: (pushes) =>
      sendTogether(pushes).catch((error: ExpoError) => {
        if (error.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' && error.details) return sendByProject(pushes, error.details);
        throw classify(error);
      }),
    async receipts(ids) {
      const receipts = await expo.getPushNotificationReceiptsAsync(ids).catch((error: ExpoError) => {
        throw classify(error);
      });
      return new Map(Object.entries(receipts).map(([id, receipt]) => [id, outcomeOf(receipt)]));
    },
  };
}

function messageOf({ token, title, body, data, badge, urgent }: Push): ExpoPushMessage {
  return {
    to: token,
    title: shortened(title, titleBytes),
    body: shortened(body, bodyBytes),
    data,
    badge,
    // The app makes this Android channel before it asks for a token.
    channelId: 'default',
    ...(urgent && { priority: 'high', sound: 'default' }),
  };
}

/** Measured as JSON, in which a quote or a line break takes more room, and cut between characters. */
function shortened(text: string, maxBytes: number): string {
  let kept = '';
  let bytes = 0;
  for (const character of splitGraphemes(text)) {
    bytes += Buffer.byteLength(JSON.stringify(character)) - '""'.length;
    if (bytes > maxBytes) return `${kept}…`;
    kept += character;
  }
  return text;
}

function outcomeOf(answer: ExpoPushTicket | ExpoPushReceipt): Outcome {
  if (answer.status === 'ok') return { status: 'accepted', receiptId: 'id' in answer ? answer.id : undefined };
  // Only the code: Expo's message quotes the token, which must stay out of the log.
  const reason = answer.details?.error ?? 'Unknown';
  if (reason === 'DeviceNotRegistered') return { status: 'unregistered' };
  return reason === 'MessageRateExceeded' ? { status: 'throttled' } : { status: 'failed', reason };
}

function isPassing({ statusCode = 500 }: ExpoError): boolean {
  return statusCode === 429 || statusCode >= 500;
}

function outcomeOfRefusal(error: ExpoError): Outcome {
  return isPassing(error) ? { status: 'throttled' } : { status: 'failed', reason: error.code ?? 'Unknown' };
}

/** A new error, since the library's carry the reply, tokens included. */
function classify(error: ExpoError): Error {
  const summary = `Expo’s push service: ${error.statusCode ?? error.message} ${error.code ?? ''}`.trim();
  if (isPassing(error)) return new Error(summary);
  if (error.statusCode === 401) return new AwaitingOperator(`${summary}. Check EXPO_ACCESS_TOKEN.`);
  return new PermanentFailure(summary);
}
