import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../services.ts';

/** Asks the database alone: without mail or storage a node still serves nearly everything, and should keep its traffic. */
export function serveHealth(server: FastifyInstance, { database }: Services): void {
  server.get('/health', async (request, reply) => {
    try {
      await sql`select 1`.execute(database.read().db);
      return { status: 'ready' };
    } catch (error) {
      request.log.error({ err: error }, 'the database does not answer');
      return reply.code(503).send({ status: 'database unavailable' });
    }
  });
}
