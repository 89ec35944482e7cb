import { createHmac, createSecretKey, timingSafeEqual } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';

type Claims = Record<string, string>;

/** Everything derived from the server's secret. A purpose keeps one kind of token from passing as another. */
export interface Keys {
  hash(purpose: string, value: string): string;
  matches(purpose: string, value: string, hash: string): boolean;
  signToken(purpose: string, claims: Claims, expiresAt: number): string;
  readToken(purpose: string, token: string, now: number): Claims | 'expired' | 'invalid';
}

export function createKeys(secret: string): Keys {
  const secretKey = createSecretKey(secret, 'utf8');
  const hash: Keys['hash'] = (purpose, value) =>
    createHmac('sha256', secretKey).update(`${purpose}:${value}`).digest('base64url');
  const key = hash('key', 'jwt');
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // The library would judge expiry by the system's time, and not by the server's clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });

  return {
    hash,
    matches(purpose, value, given) {
      const [expected, actual] = [Buffer.from(hash(purpose, value)), Buffer.from(given)];
      return expected.length === actual.length && timingSafeEqual(expected, actual);
    },
    signToken: (purpose, claims, expiresAt) => sign({ ...claims, aud: purpose, exp: Math.floor(expiresAt / 1000) }),
    readToken(purpose, token, now) {
      try {
        const { aud, exp, ...claims } = verify(token);
        if (aud !== purpose) return 'invalid';
        return exp * 1000 > now ? claims : 'expired';
      } catch {
        return 'invalid';
      }
    },
  };
}
