import { type Stylesheet, stylesheet } from '../platform/pages/page.tsx';

export const frame: string = `
body { display: flex; flex-direction: column; min-height: 100dvh; }
main { flex: 1; }
.wide { width: 100%; max-width: 1080px; margin: 0 auto; padding: 0 20px; }
.masthead nav, .colophon nav { display: flex; flex-wrap: wrap; align-items: center; column-gap: 20px; }
.masthead a, .colophon a { display: flex; align-items: center; min-height: 44px; min-width: 44px; text-decoration: none; }
.masthead a:hover, .colophon a:hover { text-decoration: underline; }
.masthead { padding: 8px 0; border-bottom: 1px solid var(--hairline); font-size: 0.875rem; }
.masthead .brand { margin-right: auto; color: var(--accent); font-size: 1.375rem; }
.colophon { padding: 12px 0; border-top: 1px solid var(--hairline); }
.colophon a:first-child { flex: 1 1 20rem; }
.test-banner { padding: 6px 20px; background: var(--ink); color: var(--background); text-align: center; }
.heading { display: grid; gap: 6px; }
.icon { flex: none; width: 24px; height: 24px; fill: none; stroke: currentColor; stroke-width: 1.6; stroke-linecap: round; stroke-linejoin: round; }
.facts { display: grid; gap: 12px; }
.facts li { display: flex; align-items: center; gap: 16px; }
.facts p > *, .lines > * { display: block; }
.picture { display: block; width: 100%; height: auto; aspect-ratio: 3 / 2; object-fit: cover; background: var(--hairline); }
.actions { display: flex; flex-wrap: wrap; column-gap: 24px; }
`;

const programme = `
.programme { display: grid; gap: 24px; align-content: start; padding-block: 32px 48px; }
.filters { display: grid; grid-template-columns: 1fr 1fr auto; align-items: end; gap: 8px; }
.filters .button { padding-inline: 12px; }
.filters select { padding: 8px 26px 8px 10px; }
.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 18rem), 1fr)); gap: 32px 24px; }
.card { position: relative; display: grid; gap: 12px; align-content: start; }
.card .picture { border-radius: 10px; }
.card div.picture { display: grid; place-items: center; padding: 24px; overflow: hidden; font-size: 1.75rem; line-height: 1.15; text-align: center; }
.card h2 a { text-decoration: none; }
.card h2 a::after { content: ''; position: absolute; inset: 0; }
.card:hover h2 a { text-decoration: underline; }
.billing { display: flex; gap: 16px; align-items: start; }
.billing > div { display: grid; gap: 2px; }
.date-block { flex: none; min-width: 44px; text-align: center; }
.date-block .serif { font-size: 1.875rem; line-height: 1.1; }
@media (min-width: 700px) {
  .filters { grid-template-columns: 220px 220px auto; justify-content: start; }
}
`;

const event = `
html:has(.bar) { scroll-padding-bottom: 96px; }
.event { width: 100%; max-width: 1080px; margin: 0 auto; display: flex; flex-direction: column; }
.event > .heading { padding: 24px 20px 16px; }
.event > .practical { padding: 0 20px; display: grid; gap: 4px; }
.event > .story { flex: 1; margin: 8px 20px 32px; padding-top: 20px; border-top: 1px solid var(--hairline); gap: 28px; }
.story section { display: grid; gap: 12px; }
.description { white-space: pre-line; }
.rows > li:has(> a) { padding: 0; }
.rows li > a { display: flex; flex: 1; justify-content: space-between; gap: 16px; padding: 12px 0; text-decoration: none; }
.rows li > a:hover b { text-decoration: underline; }
.rows a[aria-current] > :first-child b { color: var(--accent); }
.bar {
  position: sticky; bottom: 0; display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 16px;
  padding: 12px 20px max(12px, env(safe-area-inset-bottom)); border-top: 1px solid var(--hairline); background: var(--surface);
}
.bar .serif { font-size: 1.25rem; line-height: 1.3; }
.bar .link { width: 100%; }
@media (min-width: 900px) {
  h1 { font-size: 2.75rem; }
  .narrow h1 { font-size: 2.25rem; }
  .event { display: grid; grid-template: auto auto auto 1fr / 1fr 340px; gap: 0 48px; padding: 40px 20px 48px; }
  .event > .heading { grid-area: 1 / 1 / 2 / 3; padding: 0 0 24px; }
  .event > .picture { grid-area: 2 / 1 / 4; border-radius: 12px; }
  .event > .practical { grid-area: 2 / 2; padding: 0 0 12px; }
  .event > .story { grid-area: 4 / 1; margin: 32px 0 0; padding: 0; border: 0; }
  .event > .heading:first-child ~ .story { grid-area: 2 / 1 / 5; margin: 0; }
  .description { font-size: 1.0625rem; line-height: 1.55; }
  .bar { grid-area: 3 / 2 / 5; align-self: start; top: 24px; bottom: auto; gap: 12px; padding: 20px; border: 1px solid var(--hairline); border-radius: 12px; }
  .bar .button { width: 100%; }
}
`;

const tickets = `
.narrow.stack { gap: 24px; }
.quantity { width: 76px; }
.ticket { border: 1px solid var(--hairline); border-radius: 12px; background: var(--surface); break-inside: avoid; }
.ticket > .heading { padding: 20px; border-bottom: 1px dashed var(--muted); }
.stub { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 16px; padding: 20px; }
.stub > div { display: grid; gap: 8px; flex: 1 1 7rem; }
.stub figure { display: grid; gap: 6px; justify-items: center; margin-inline: auto; font-size: 0.6875rem; }
.stub svg { width: 176px; height: 176px; border-radius: 8px; background: #fff; }
@media print { .masthead, .colophon, .actions { display: none; } }
`;

const legal = `
.legal section { display: grid; gap: 6px; }
.legal .eyebrow { font-family: inherit; }
`;

export const siteStyles: Stylesheet = stylesheet(frame + programme + event + tickets + legal);
