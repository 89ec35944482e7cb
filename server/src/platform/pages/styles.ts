import { type Palette, palettes } from '@coulisses/contract/core/look';
import { fontFaces } from './fonts.ts';

const variables = (palette: Palette): string =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour};`)
    .join('');

/** What every page shares: type, forms, buttons and notices. */
export const baseStyles: string = `
${fontFaces}
:root { color-scheme: light dark; ${variables(palettes.light)} }
@media screen and (prefers-color-scheme: dark) { :root { ${variables(palettes.dark)} } }
* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  background: var(--background); color: var(--ink); overflow-wrap: anywhere;
  font: 0.9375rem/1.467 Inter, system-ui, sans-serif; -webkit-text-size-adjust: 100%;
}
h1, h2, h3, .serif { font-family: Fraunces, Georgia, serif; font-weight: 600; }
h1 { font-size: 2rem; line-height: 1.15; letter-spacing: -0.01em; }
h2 { font-size: 1.3125rem; line-height: 1.3; }
h3 { font-size: 1.1875rem; line-height: 1.3; }
b { font-weight: 600; }
a { color: inherit; text-underline-offset: 3px; }
ul, ol { list-style: none; padding: 0; }
fieldset { border: 0; padding: 0; }
legend { padding: 0; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.narrow { width: 100%; max-width: 560px; margin: 0 auto; padding: 32px 20px 48px; }
.stack { display: grid; gap: 16px; align-content: start; }
.muted { color: var(--muted); }
.small { font-size: 0.8125rem; line-height: 1.4; }
.accent { color: var(--accent); }
.confirmed { color: var(--confirmed); }
.eyebrow { font-size: 0.75rem; font-weight: 600; letter-spacing: 0.05em; text-transform: uppercase; }
.button {
  display: inline-flex; align-items: center; justify-content: center; min-height: 48px; padding: 8px 20px;
  border: 1px solid var(--accent); border-radius: 10px; background: var(--accent); color: var(--onAccent);
  font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
.button.quiet { border-color: var(--muted); background: none; color: var(--ink); }
.button:hover { opacity: 0.9; }
.button:active { opacity: 0.75; }
.button:disabled { border-color: transparent; background: var(--hairline); color: var(--muted); opacity: 1; cursor: default; }
.link { display: inline-flex; align-items: center; justify-self: start; min-height: 44px; color: var(--accent); font-weight: 600; text-decoration: none; }
.link:hover { text-decoration: underline; }
.field { display: grid; gap: 4px; font-weight: 600; }
.field .small { font-weight: 400; }
input, select {
  width: 100%; min-height: 48px; padding: 8px 12px; border: 1px solid var(--muted); border-radius: 10px;
  background: var(--surface); color: var(--ink); font: 1rem Inter, system-ui, sans-serif;
}
select {
  appearance: none; padding-right: 32px; text-overflow: ellipsis; background-repeat: no-repeat; background-size: 5px 5px;
  background-image: linear-gradient(45deg, transparent 50%, var(--ink) 50%), linear-gradient(135deg, var(--ink) 50%, transparent 50%);
  background-position: right 19px center, right 14px center;
}
[aria-invalid=true] { border: 2px solid var(--accent); }
.notice { padding: 12px 16px; border: 1px solid var(--hairline); border-radius: 10px; background: var(--surface); }
.notice.problem { border-color: var(--accent); color: var(--accent); font-weight: 600; }
.rows { border-top: 1px solid var(--hairline); }
.rows > * { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 12px 0; border-bottom: 1px solid var(--hairline); }
.rows > * > :last-child:not(:first-child) { flex: none; }
`;
