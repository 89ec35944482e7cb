import { type Stylesheet, stylesheet } from '../../platform/pages/page.tsx';
import { frame } from '../styles.ts';

const portfolio = `
.folio { display: grid; gap: 40px; align-content: start; padding-block: 40px 56px; }
.folio h3 a { text-decoration: none; }
.folio li:hover h3 a { text-decoration: underline; }
.folio h3 a::after { content: ''; position: absolute; inset: 0; }
.folio li { position: relative; }
.opening { display: grid; gap: 20px; }
.opening h1 { font-size: clamp(2.375rem, 7vw, 4.5rem); line-height: 1.04; letter-spacing: -0.025em; }
.calling { font-size: 1.0625rem; }
.face { width: 88px; height: 88px; border-radius: 14px; object-fit: cover; background: var(--hairline); }
.face.person { border-radius: 50%; }
.statement { max-width: 36em; font-size: 1.0625rem; line-height: 1.55; }
.statement, .wording { white-space: pre-line; }
.ways { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px; }
.ways:empty { display: none; }
.ways .button:has(+ .actions) { margin-right: 12px; }
.hang, .chapter { display: grid; gap: 16px; padding-top: 16px; border-top: 1px solid var(--hairline); }
.hang h2, .chapter h2 { font-family: inherit; }
.hang ul { display: grid; gap: 40px; }
.hang li { display: grid; gap: 12px; }
.hang .wording { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 4; overflow: hidden; }
.plate { display: block; width: 100%; height: auto; max-height: 80vh; object-fit: contain; object-position: left bottom; }
.label { display: grid; gap: 4px; align-content: start; }
.entries { display: grid; gap: 20px; }
.entries li { display: flex; gap: 12px; align-items: baseline; min-height: 44px; }
.entries li > span { flex: none; width: 6.6em; font-size: 0.8125rem; }
.mark { display: inline-block; margin-left: 6px; }
.mark::before { content: ''; display: inline-block; width: 6px; height: 10px; margin: 0 7px 1px 2px; border: solid; border-width: 0 2px 2px 0; rotate: 45deg; }
.words { display: flex; flex-wrap: wrap; gap: 8px; }
.words li { padding: 5px 12px; border: 1px solid var(--hairline); border-radius: 16px; }
.address { justify-self: start; min-height: 44px; font-size: 1.3125rem; }
@media (min-width: 700px) {
  .folio { gap: 56px; padding-block: 80px; }
  .opening { grid-template-columns: 1fr auto; column-gap: 48px; }
  .opening > * { grid-column: 1; }
  .opening .face { grid-area: 1 / 2 / 3; width: 148px; height: 148px; }
  .calling, .opening .statement { font-size: 1.1875rem; }
  .hang { gap: 28px; }
  .hang ul { grid-template-columns: 1fr 1fr; gap: 56px 40px; }
  .hang li { grid-row: span 2; grid-template-rows: subgrid; }
  .hang .plate { align-self: end; max-height: 560px; }
  .hang li:first-child { grid-column: span 2; grid-template: auto / 2fr 1fr; gap: 40px; align-items: end; }
  .hang li:first-child .plate { max-height: 720px; }
  .hang li:first-child h3 { font-size: 1.875rem; }
  .chapter { grid-template-columns: 1fr 2fr; gap: 40px; align-items: baseline; padding-top: 24px; }
  .entries li > span { font-size: inherit; width: 7.5em; }
}
`;

const piece = `
.piece { display: grid; gap: 24px; align-content: start; padding-block: 8px 48px; }
.signature { padding: 12px 0; border-bottom: 1px solid var(--hairline); font-size: 1.1875rem; text-decoration: none; }
.signature::before { content: ''; display: inline-block; width: 9px; height: 9px; margin: 0 10px 2px 2px; border: solid; border-width: 0 0 2px 2px; rotate: 45deg; }
.piece .statement { margin-top: 12px; }
.plates { display: grid; gap: 20px; }
.plates .plate { max-height: 92vh; }
.onward { padding-top: 16px; border-top: 1px solid var(--hairline); font-size: 1.5rem; text-decoration: none; }
.signature:hover, .onward:hover .serif { text-decoration: underline; }
@media (min-width: 900px) {
  .piece { grid-template-columns: 2fr 1fr; gap: 40px; }
  .signature, .onward { grid-column: span 2; }
  .piece .label { position: sticky; top: 24px; align-self: start; }
  .plates:not(:empty) { grid-area: 2 / 1; }
  .plates:empty { display: none; }
}
`;

export const portfolioStyles: Stylesheet = stylesheet(frame + portfolio + piece);
