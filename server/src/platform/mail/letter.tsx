import type { Language } from '@coulisses/contract/core/language';
import { palettes } from '@coulisses/contract/core/look';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import type { Mail } from './mailer.ts';

export type Block = { text: string } | { note: string } | { figure: string } | { label: string; url: string };

interface Letter {
  to: string;
  language: Language;
  subject: string;
  heading: string;
  blocks: Block[];
}

const { background, ink, muted, hairline, accent, onAccent } = palettes.light;
const serif = 'Fraunces, Georgia, serif';

/** Sets a mail in the product's look, with a plain-text twin. */
export function letter({ to, language, subject, heading, blocks }: Letter): Mail {
  const page = (
    <html lang={language}>
      <body style={{ margin: 0, background, color: ink, font: '15px/22px Inter, Helvetica, Arial, sans-serif' }}>
        <div style={{ maxWidth: '480px', margin: '0 auto', padding: '32px 20px' }}>
          <p
            style={{
              font: `600 20px ${serif}`,
              color: accent,
              borderBottom: `1px solid ${hairline}`,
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
  return 'url' in block ? `${block.label}\n${block.url}` : Object.values(block).join('');
}

function asHtml(block: Block): VNode {
  if ('text' in block) return <p style={{ whiteSpace: 'pre-line' }}>{block.text}</p>;
  if ('note' in block) return <p style={{ color: muted, fontSize: '13px' }}>{block.note}</p>;
  if ('figure' in block) return <p style={{ font: `600 40px/48px ${serif}`, letterSpacing: '6px' }}>{block.figure}</p>;
  const button = { background: accent, color: onAccent, padding: '12px 20px', borderRadius: '10px', fontWeight: 600 };
  return (
    <p>
      <a href={block.url} style={{ ...button, display: 'inline-block', textDecoration: 'none' }}>
        {block.label}
      </a>
    </p>
  );
}
