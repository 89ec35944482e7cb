import {
  deleteOtherSessions,
  deleteSession,
  listSessions,
  refreshSession,
  requestCode,
  setLanguage,
  signOut,
  type Tokens,
  verifyCode,
  verifyLink,
} from '@coulisses/contract/sessions';
import type { Transaction } from '../../platform/db/database.ts';
import { networkOf } from '../../platform/http/network.ts';
import { type Call, type Route, route } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { redeemCode, redeemLink } from './codes.ts';
import { deviceOf, sessionsOf } from './devices.ts';
import { sendCode } from './send-code.ts';
import { endSession, issueTokens, openSession, rotateSession, sessionIdleMs } from './session.ts';
import type { SessionRow } from './tables.ts';

const cookieName = 'coulisses_refresh';
const cookieScope = { path: '/api/auth', httpOnly: true, sameSite: 'strict' } as const;

type TokenCall = Pick<Call<typeof refreshSession>, 'body' | 'read' | 'write' | 'services' | 'request' | 'reply'>;

export const routes: Route[] = [
  route(requestCode, async ({ body, request, services, write }) => ({
    requestId: await write((tx) => sendCode(tx, services, { ...body, network: networkOf(request) })),
  })),

  route(verifyCode, (call) =>
    signIn(call, (tx) => redeemCode(tx, call.services.keys, { ...call.body, accountId: null })),
  ),

  route(verifyLink, (call) => signIn(call, (tx) => redeemLink(tx, call.services.keys, call.body.token))),

  route(refreshSession, async (call) =>
    handOver(call, await call.write((tx) => rotateSession(tx, call.services.keys, presentedToken(call)))),
  ),

  route(signOut, async (call) => {
    await call.write((tx) => endSession(tx, call.services.keys, presentedToken(call)));
    if (call.body.useCookie) call.reply.clearCookie(cookieName, cookieScope);
  }),

  route(setLanguage, ({ body, viewer, write }) =>
    write(({ db }) => db.updateTable('accounts').set(body).where('id', '=', viewer.id).execute()),
  ),

  route(listSessions, async ({ viewer, read }) => ({ items: await sessionsOf(read, viewer), nextCursor: null })),

  route(deleteSession, ({ params, viewer, write }) =>
    write(async ({ db }) => {
      const own = db.deleteFrom('sessions').where('accountId', '=', viewer.id);
      found(await own.where('id', '=', params.id).returning('id').executeTakeFirst());
    }),
  ),

  route(deleteOtherSessions, ({ viewer, write }) =>
    write(({ db }) =>
      db.deleteFrom('sessions').where('accountId', '=', viewer.id).where('id', '!=', viewer.sessionId).execute(),
    ),
  ),
];

async function signIn(call: TokenCall, proveAddress: (tx: Transaction) => Promise<string | Refusal>): Promise<Tokens> {
  const device = deviceOf(call.request.headers['user-agent']);
  const outcome = await call.write(async (tx) => {
    const email = await proveAddress(tx);
    return email instanceof Refusal ? email : openSession(tx, email, device);
  });
  return handOver(call, outcome);
}

/** The cookie counts only when a JSON body asks for it, which no other site's form can send. */
function presentedToken({ body, request }: TokenCall): string {
  return (body.useCookie ? request.cookies[cookieName] : body.refreshToken) ?? '';
}

function handOver({ body, read, services, reply }: TokenCall, outcome: SessionRow | Refusal): Tokens {
  if (outcome instanceof Refusal) throw outcome;
  const { refreshToken, ...tokens } = issueTokens(services.keys, outcome, read.now);
  if (!body.useCookie) return { ...tokens, refreshToken };
  const secure = services.config.publicUrl.startsWith('https:');
  reply.setCookie(cookieName, refreshToken, { ...cookieScope, secure, maxAge: sessionIdleMs / 1000 });
  return tokens;
}
