import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config.ts';

/** The style elements that libraries add. When one changes, each browser test fails with its new hash. */
const libraryStyles = {
  // An empty element, which it then fills through the object model.
  'react-native-web': "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='",
  'expo-image': "'sha256-Rpmxwltlfme8WzVMuwiKY7VgrlVoM5dc8GMiTqaLo3M='",
};

/** The web app's policy. A page of the website replaces it with its own, which allows no script. */
const policy = {
  'default-src': ["'none'"],
  // The door's QR decoder is WebAssembly. This allows no `eval` of JavaScript.
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'worker-src': ["'self'"],
  'style-src': ["'self'", ...Object.values(libraryStyles)],
  'font-src': ["'self'"],
  // A chosen photo is read and shown from a local address. `'self'` covers the WebSocket.
  'img-src': ["'self'", 'blob:', 'data:'],
  'connect-src': ["'self'", 'blob:', 'data:'],
  'base-uri': ["'none'"],
  'form-action': ["'none'"],
  'frame-ancestors': ["'none'"],
};

export function setSecurityHeaders(server: FastifyInstance, { publicUrl }: Config): void {
  const secure = publicUrl.startsWith('https:');
  const setHeaders = helmet({
    strictTransportSecurity: secure,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: { useDefaults: false, directives: policy },
  });
  // They are the same for every reply, so Helmet runs once.
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(sample.req, sample, () => undefined);
  const headers = {
    ...sample.getHeaders(),
    'permissions-policy': 'camera=(self), microphone=(), geolocation=(), payment=()',
  };
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
