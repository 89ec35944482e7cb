import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Language } from '@coulisses/contract/core/language';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren } from 'preact';
import { render } from 'preact-render-to-string';
import { preloadedFonts } from './fonts.ts';
import { baseStyles } from './styles.ts';

export interface Stylesheet {
  css: string;
  policy: string;
}

/** The shared styles and some more, with the content security policy that allows them, and no script. */
export function stylesheet(more = ''): Stylesheet {
  const css = (baseStyles + more).replace(/\s*\n\s*/g, '');
  const policy = [
    "default-src 'none'",
    `style-src 'sha256-${hash('sha256', css, 'base64')}'`,
    "img-src 'self' data:",
    "font-src 'self'",
    // Browsers apply this to where a form's answer redirects, too.
    "form-action 'self' https://checkout.stripe.com",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  return { css, policy: policy.join('; ') };
}

export interface PageFrame {
  language: Language;
  title: string;
  /** A page is kept from search engines and caches unless it says so. */
  isPublic?: boolean;
  head?: ComponentChildren;
  styles?: Stylesheet;
}

const plain = stylesheet();

export function sendPage(reply: FastifyReply, frame: PageFrame, body: ComponentChildren): FastifyReply {
  const { language, title, isPublic, head, styles = plain } = frame;
  const page = (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Coulisses`}</title>
        {!isPublic && <meta name="robots" content="noindex" />}
        <link rel="icon" href="/icon.svg" />
        {preloadedFonts.map((href) => (
          <link rel="preload" as="font" type="font/woff2" crossorigin="anonymous" href={href} />
        ))}
        <style dangerouslySetInnerHTML={{ __html: styles.css }} />
        {head}
      </head>
      <body>{body}</body>
    </html>
  );
  const html = `<!doctype html>${render(page)}`;
  // A private page is not compressed: its size would say something of the secret in it.
  const compresses = isPublic && /\bgzip\b(?!;q=0(?!\.))/.test(reply.request.headers['accept-encoding'] ?? '');
  return reply
    .type('text/html; charset=utf-8')
    .headers({
      'content-security-policy': styles.policy,
      'content-language': language,
      'cache-control': isPublic ? 'no-cache' : 'no-store',
      vary: 'accept-language, accept-encoding, cookie',
      ...(compresses && { 'content-encoding': 'gzip' }),
    })
    .send(compresses ? gzipSync(html) : html);
}
