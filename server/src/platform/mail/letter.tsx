import type { Language } from '@coulisses/contract/core/language';
import { palettes } from '@coulisses/contract/core/look';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import type { Mail } from './mailer.ts';

export type Block =
  | { text: string }
  | { note: string; url?: string }
  | { figure: string }
  | { facts: [term: string, value: string][] }
  | { label: string; url: string };

interface Letter {
  to: string;
  language: Language;
  subject: string;
  heading: string;
  blocks: Block[];
}

const { background, ink, muted, hairline, accent, onAccent } = palettes.light;
const rule = `1px solid ${hairline}`;
const serif = 'Fraunces, Georgia, serif';

/** Colours are inline, since some mail programs drop a style sheet. Those that keep one follow the system. */
const { dark } = palettes;
const darkStyles = `@media (prefers-color-scheme: dark) {
  body { background: ${dark.background} !important; color: ${dark.ink} !important }
  div, p { border-color: ${dark.hairline} !important }
  .brand { color: ${dark.accent} !important }
  .muted, .muted a { color: ${dark.muted} !important }
  .button { background: ${dark.accent} !important; color: ${dark.onAccent} !important }
}`;

/** Sets a mail in the product's look, with a plain-text twin. */
export function letter({ to, language, subject, heading, blocks }: Letter): Mail {
  const page = (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <style dangerouslySetInnerHTML={{ __html: darkStyles }} />
      </head>
      <body style={{ margin: 0, background, color: ink, font: '15px/22px Inter, Helvetica, Arial, sans-serif' }}>
        <div style={{ maxWidth: '480px', margin: '0 auto', padding: '32px 20px' }}>
          <p
            class="brand"
            style={{
              font: `600 20px ${serif}`,
              color: accent,
              borderBottom: rule,
              paddingBottom: '16px',
            }}
          >
            Coulisses
          </p>
          <h1 style={{ font: `600 26px/32px ${serif}` }}>{heading}</h1>
          {blocks.map(asHtml)}
        </div>
      </body>
    </html>
  );
  return { to, subject, text: [heading, ...blocks.map(asText)].join('\n\n'), html: `<!doctype html>${render(page)}` };
}

function asText(block: Block): string {
  if ('facts' in block) return block.facts.map((fact) => fact.join('\n')).join('\n\n');
  if ('label' in block) return `${block.label}\n${block.url}`;
  if ('note' in block) return block.url ? `${block.note}\n${block.url}` : block.note;
  return 'text' in block ? block.text : block.figure;
}

function asHtml(block: Block): VNode {
  if ('text' in block) return <p style={{ whiteSpace: 'pre-line' }}>{block.text}</p>;
  if ('facts' in block) return <div style={{ borderTop: rule, margin: '20px 0' }}>{block.facts.map(asFact)}</div>;
  if ('note' in block) {
    const link = (
      <a href={block.url} style={{ color: muted }}>
        {block.note}
      </a>
    );
    return (
      <p class="muted" style={{ color: muted, fontSize: '13px' }}>
        {block.url ? link : block.note}
      </p>
    );
  }
  if ('figure' in block) return <p style={{ font: `600 40px/48px ${serif}`, letterSpacing: '6px' }}>{block.figure}</p>;
  const button = { background: accent, color: onAccent, padding: '12px 20px', borderRadius: '10px', fontWeight: 600 };
  return (
    <p>
      <a class="button" href={block.url} style={{ ...button, display: 'inline-block', textDecoration: 'none' }}>
        {block.label}
      </a>
    </p>
  );
}

function asFact([term, value]: [string, string]): VNode {
  return (
    <p style={{ margin: 0, padding: '12px 0', borderBottom: rule, whiteSpace: 'pre-line' }}>
      <span class="muted" style={{ color: muted, fontSize: '13px' }}>
        {term}
      </span>
      <br />
      {value}
    </p>
  );
}
