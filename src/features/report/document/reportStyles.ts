import { BRISTOL_TYPES } from '@/domain/bristol';
import { PAPER_MARGIN, type Paper } from '@/domain/report/paper';
import { PALETTES } from '@/shared/theme/tokens';
import { TYPE_COLOURS } from '@/shared/theme/typeColours';
import type { Markup } from './markup';

const { ink, muted, card, well, hairline, outline } = PALETTES.light;

/** The phone's own: the printing web view cannot reach the app's font files. */
const FONTS = `-apple-system, Roboto, 'Helvetica Neue', Arial, 'Apple SD Gothic Neo', 'Noto Sans CJK KR', sans-serif`;

const TYPES = BRISTOL_TYPES.map((type) => {
  const { fill, mark } = TYPE_COLOURS[type];
  return `.type${type} { background: ${fill}; color: ${mark}; fill: ${fill}; }`;
}).join('\n');

/** A day stays on one page, so that no entry is without its date. The first stays with the title. */
const BASE = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 11.5px/16px ${FONTS}; font-variant-numeric: tabular-nums; color: ${ink}; }
h1 { font-size: 22px; line-height: 26px; letter-spacing: -0.3px; }
h2 { font-size: 13px; }
h1, h2, b { font-weight: 600; }
small, footer { font-size: 10px; line-height: 14px; }
small, footer, .muted { color: ${muted}; }
mark { padding: 1px 5px; border-radius: 3px; background: ${ink}; color: ${card}; font-weight: 600; white-space: nowrap; }
header { display: flex; justify-content: space-between; align-items: baseline; }
section { margin-top: 14px; }
section header { padding-bottom: 3px; border-bottom: 1px solid ${ink}; }
.digit { display: inline-block; width: 16px; border-radius: 8px; font: 600 10px/16px ${FONTS}; text-align: center; }
.cut { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
article, section ~ section { break-inside: avoid; }`;

const SUMMARY = `
#summary .masthead { align-items: flex-end; }
.dates { font-size: 14px; line-height: 20px; }
.name { margin-bottom: 3px; border-bottom: 1px solid ${outline}; font-size: 10px; color: ${muted}; }
.figures { display: flex; margin-top: 10px; padding: 8px 0; border-radius: 8px; background: ${well}; }
.figures p { flex: auto; padding-left: 14px; }
.figures p + p { border-left: 1px solid ${outline}; }
.figures b { display: block; font-size: 20px; line-height: 24px; }
.bands { display: flex; gap: 12px; padding-top: 6px; }
.band { display: flex; flex-direction: column; justify-content: space-between; }
.band + .band { padding-left: 12px; border-left: 1px solid ${hairline}; }
.band b { font-size: 15px; }
.columns { display: flex; align-items: flex-end; gap: 6px; }
.column { flex: 1; text-align: center; white-space: nowrap; }
.bar { box-sizing: content-box; margin-bottom: 4px; border-bottom: 1px solid ${muted}; border-radius: 3px 3px 0 0; }
svg { display: block; width: 100%; margin-top: 4px; }
svg text { font-size: 9px; fill: ${muted}; }
.unlogged { fill: ${well}; stroke: ${outline}; stroke-width: 0.5; stroke-dasharray: 2; }
.guide { stroke: ${hairline}; stroke-width: 0.6; }
.line { fill: none; stroke: ${muted}; stroke-width: 0.5; stroke-linejoin: round; }
.dot { stroke: ${ink}; stroke-width: 0.5; }
.count { fill: ${muted}; }
.symptoms { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); column-gap: 16px; }
.symptoms p { display: flex; justify-content: space-between; gap: 6px; }
.symptoms span { flex: none; font-size: 10.5px; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
td, th, .symptoms p { padding: 1px 0; border-bottom: 1px solid ${hairline}; }
th { font-size: 10px; font-weight: 400; text-align: left; color: ${muted}; }
header + .muted { padding-top: 2px; }
.foods td { padding-right: 8px; }
.foods + small { display: block; margin-top: 4px; }
footer { margin-top: 8px; color: ${ink}; }`;

const DIARY = `
#diary { break-before: page; }
article { display: flex; align-items: flex-start; gap: 8px; padding: 3px 6px; border-bottom: 1px solid ${hairline}; }
article > * { flex: none; }
article time { min-width: 54px; }
article > small { min-width: 100px; line-height: 16px; text-align: right; }
article h3 { width: 128px; font: inherit; color: ${muted}; }
article div { flex: 1; min-width: 0; white-space: pre-wrap; overflow-wrap: anywhere; word-break: keep-all; }
.movement { background: ${well}; }
.movement h3 { font-weight: 600; color: ${ink}; white-space: nowrap; }
figure { display: flex; flex-wrap: wrap; align-items: flex-start; justify-content: flex-end; gap: 4px; max-width: 200px; }
figure img { height: 72px; max-width: 100%; object-fit: contain; border-radius: 4px; }
.movement img { height: 120px; }
figure small, .gap { padding: 3px 6px; border: 1px dashed ${outline}; border-radius: 4px; }
.gap { margin-top: 14px; color: ${muted}; }`;

/** `title` is ours, never the user's. iOS ignores the page rule, and so prints no foot. */
export function reportStyles({ width, height }: Paper, title: string): Markup {
  const foot = `font: 9px ${FONTS}; color: ${muted};`;
  const page = `
@page {
  size: ${width}pt ${height}pt;
  margin: ${PAPER_MARGIN}pt;
  @bottom-left { content: '${title}'; ${foot} }
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); ${foot} }
}`;
  return { html: [page, BASE, TYPES, SUMMARY, DIARY].join('\n') };
}
