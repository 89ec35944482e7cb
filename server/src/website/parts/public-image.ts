import type { ImageSize } from '@coulisses/contract/uploads';
import type { FastifyReply } from 'fastify';
import { fileKey } from '../../features/uploads/stored-files.ts';
import { found } from '../../platform/refusal.ts';
import type { Visit } from '../visit.ts';

/** Unlike the app's address for an image, this is open to search engines. The caller checks that its page is public. */
export async function sendPublicImage({ services, reply }: Visit, id: string, size: ImageSize): Promise<FastifyReply> {
  const file = found(await services.files.open(fileKey(id, size)));
  return reply
    .type('image/jpeg')
    .headers({
      'content-length': file.size,
      'cache-control': 'private, max-age=86400',
      // Link previews show it on other sites.
      'cross-origin-resource-policy': 'cross-origin',
    })
    .send(file.stream);
}
