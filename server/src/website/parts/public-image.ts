import type { ImageSize } from '@coulisses/contract/uploads';
import type { FastifyReply } from 'fastify';
import { sendImage } from '../../features/uploads/serve-images.ts';
import { fileKey } from '../../features/uploads/stored-files.ts';
import type { Visit } from '../visit.ts';

/** Unlike the app's address for an image, this is open to search engines. The caller checks that its page is public. */
export function sendPublicImage({ services, reply }: Visit, id: string, size: ImageSize): Promise<FastifyReply> {
  // Link previews show it on other sites.
  return sendImage(reply, services.files, fileKey(id, size), { 'cross-origin-resource-policy': 'cross-origin' });
}
