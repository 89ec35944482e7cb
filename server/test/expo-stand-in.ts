import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const refusal = (status, code, details) => [status, { errors: [{ code, message: code, details }] }];
const failure = (error, token) => ({ status: 'error', message: `${token}: ${error}`, details: { error } });

/** One Expo account as the push service keeps it, within the limits that Expo documents. */
function createAccount() {
  const receipts = new Map();
  const account = {
    accessToken: randomUUID(),
    /** The messages of each request to send, taken or not. */
    requests: [],
    /** The messages that were given a ticket. */
    taken: [],
    receiptRequests: [],
    /** HTTP statuses that the next requests get. */
    outages: [],
    /** By token, the error of its tickets or of its receipts. */
    ticketErrors: new Map(),
    receiptErrors: new Map(),
    /** Tokens of someone else's app. */
    foreignTokens: new Set(),
    receiptsReady: true,
    sentTo: (token) => account.taken.filter(({ to }) => to === token),

    send(messages) {
      account.requests.push(messages);
      if (messages.length > 100) return refusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
      const projectOf = (token) => (account.foreignTokens.has(token) ? '@other/app' : '@coulisses/coulisses');
      const tokens = messages.map(({ to }) => to);
      const projects = Object.groupBy(tokens, projectOf);
      if (Object.keys(projects).length > 1) return refusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', projects);
      if (projects['@other/app']) return refusal(403, 'UNAUTHORIZED');
      return [200, { data: messages.map(ticketFor) }];
    },

    getReceipts({ ids }) {
      account.receiptRequests.push(ids);
      if (ids.length > 1000) return refusal(400, 'PUSH_TOO_MANY_RECEIPTS');
      const ready = account.receiptsReady ? ids.filter((id) => receipts.has(id)) : [];
      return [200, { data: Object.fromEntries(ready.map((id) => [id, receiptFor(receipts.get(id))])) }];
    },
  };

  function ticketFor(message) {
    const tooBig = Buffer.byteLength(JSON.stringify(message)) > 4096;
    const error = tooBig ? 'MessageTooBig' : account.ticketErrors.get(message.to);
    if (error) return failure(error, message.to);
    const id = randomUUID();
    receipts.set(id, message.to);
    account.taken.push(message);
    return { status: 'ok', id };
  }

  function receiptFor(token) {
    return account.receiptErrors.has(token) ? failure(account.receiptErrors.get(token), token) : { status: 'ok' };
  }

  return account;
}

/** Stands in for Expo's push service on loopback. Give its `url` as `EXPO_BASE_URL`, and each server an account. */
export async function startExpoStandIn() {
  const accounts = new Map();

  async function answer(request) {
    const body = await json(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
    const account = accounts.get(request.headers.authorization?.replace('Bearer ', ''));
    if (!account) return refusal(401, 'UNAUTHORIZED');
    if (account.outages.length > 0) return refusal(account.outages.shift(), 'OUTAGE');
    if (request.url === '/--/api/v2/push/send') return account.send(body);
    return request.url === '/--/api/v2/push/getReceipts' ? account.getReceipts(body) : refusal(404, 'NOT_FOUND');
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    openAccount() {
      const account = createAccount();
      accounts.set(account.accessToken, account);
      return account;
    },
  };
}
