import { eventPath } from '../../features/events/paths.ts';
import { ownOrder } from '../../features/orders/access.ts';
import type { OrderRow } from '../../features/orders/tables.ts';
import type { Visit } from '../visit.ts';

const cookie = 'order';
const lifeInSeconds = 2 * 3600;

/** Lets a buyer who closed the tab find their hold again. It is sent only to the pages of this one date. */
export function rememberOrder({ reply, origin, services }: Visit, { id, eventId }: OrderRow): void {
  reply.setCookie(cookie, `${id}.${services.keys.hash('order', id)}`, {
    path: eventPath(eventId),
    httpOnly: true,
    sameSite: 'lax',
    secure: origin.startsWith('https:'),
    maxAge: lifeInSeconds,
  });
}

export async function lastOrder({ request, read, services, params }: Visit): Promise<OrderRow | undefined> {
  const [id = '', key = ''] = request.cookies[cookie]?.split('.') ?? [];
  const order = await ownOrder(read, services.keys, { id, key });
  return order?.eventId === params.id ? order : undefined;
}
