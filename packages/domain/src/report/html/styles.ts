/**
 * In CSS pixels. A page is as wide as A4 and no taller than Letter, so one layout prints on both. Its margins are its
 * own padding: iOS, Android and browsers each treat `@page` margins differently, and browsers print a URL in them.
 */
export const PAGE_WIDTH = 793;
const PAGE_HEIGHT = 1020;
const SIDE_MARGIN = 48;
const TOP_MARGIN = 36;
const FOOTER_HEIGHT = 18;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN;
export const CONTENT_HEIGHT = PAGE_HEIGHT - TOP_MARGIN - FOOTER_HEIGHT;

/** Each kind of text's size and line height. */
export const LEAD = { size: 12.5, line: 16 };
export const BODY = { size: 10.5, line: 13 };
export const FINE = { size: 9, line: 11 };

export const HEADING_HEIGHT = 20;
export const SECTION_GAP = 10;
export const ROW_HEIGHT = 17;
export const FINDING_HEIGHT = 15;
/** The padding and rule of a row whose cells wrap. */
export const TABLE_ROW_EDGES = 3;
export const UPRIGHT_HEAD_HEIGHT = 104;
export const MASTHEAD_HEIGHT = 46;
export const BLANKS_WIDTH = 230;
/** The column of names beside page one's sentences. It ends where the chart's axis begins. */
export const LABEL_WIDTH = 128;
/** Of a figure before its bar. */
export const VALUE_WIDTH = 44;

/** In ems, of Helvetica and Arial. Any other font is scaled to it, so that its lines break no earlier than planned. */
const DIGIT_WIDTH = 0.556;

// Bold and italic runs have no line height, because their fonts round differently and would add a pixel to each line.
export const STYLES = `
@page { margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { width: ${PAGE_WIDTH}px; margin: 0 auto; color: #000; font: ${BODY.size}px/${BODY.line}px Helvetica, Roboto, Arial, sans-serif; overflow-wrap: break-word }
body, table { font-size-adjust: ch-width ${DIGIT_WIDTH}; text-rendering: geometricPrecision }
.page { padding: ${TOP_MARGIN}px ${SIDE_MARGIN}px 0; background: #fff }
.page + .page { page-break-before: always }
.content { min-height: ${CONTENT_HEIGHT}px; display: flex; flex-direction: column }
footer { height: ${FOOTER_HEIGHT}px; padding-top: 5px; font-size: 9px; color: #555 }
@media screen {
  html { background: #8f8f8f }
  .page { padding-bottom: 36px }
  .page:nth-child(n + 10) { content-visibility: auto; contain-intrinsic-size: auto ${PAGE_HEIGHT - TOP_MARGIN}px }
  .page + .page { margin-top: 12px }
}

.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 12px }
.quiet, small { color: #555 }
small, .fine { font-size: ${FINE.size}px; line-height: ${FINE.line}px; font-weight: 400 }
.lead { font-size: ${LEAD.size}px; line-height: ${LEAD.line}px }
.strong { font-weight: 700 }
b, i { line-height: 0 }
.clipped { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
h1 { font-size: 21px; line-height: 26px; letter-spacing: -0.3px }
h2 { font-size: 11.5px; line-height: 15px; white-space: nowrap }
h3 { font-size: 12px }
section { margin-top: ${SECTION_GAP}px }
section:first-child { margin-top: 0 }
.heading { height: ${HEADING_HEIGHT - 3}px; margin-bottom: 3px; border-bottom: 1px solid #000; white-space: nowrap }

header { height: ${MASTHEAD_HEIGHT}px; display: flex; justify-content: space-between; gap: 12px; white-space: nowrap }
header .blanks { flex: 0 0 ${BLANKS_WIDTH}px }
header .blanks p { height: 21px; padding-top: 9px; border-bottom: 1px solid #777 }
.line { display: flex; align-items: flex-start }
.line > :first-child { flex: 0 0 ${LABEL_WIDTH}px; padding-right: 6px; font-weight: 700 }
.line > :last-child { flex: 1; min-width: 0 }
.answer { padding: 2px 0; border-bottom: 1px solid #ddd }
header + .opening { margin-top: 3px; border-top: 1px solid #000 }
.alert > :first-child span { padding: 0 5px; background: #000; color: #fff }
.findings td, .findings th { height: ${FINDING_HEIGHT}px }
.findings .joined td { border: 0 }
.findings td.fine { height: auto; white-space: normal }
.after { margin-top: 3px }
.small-print { margin-top: auto; padding-top: 6px }

table { width: 100%; border-spacing: 0; table-layout: fixed }
th, td { height: ${ROW_HEIGHT}px; padding: 0 3px; text-align: left; font-weight: 400; white-space: nowrap; border-bottom: 1px solid #ddd }
th:first-child, td:first-child { padding-left: 0 }
tr { page-break-inside: avoid }
thead th { font-size: 9.5px; color: #555; vertical-align: bottom; padding-bottom: 2px; border-color: #999 }
.lines th, .lines td { height: auto; padding-top: 1px; padding-bottom: 1px; white-space: normal; vertical-align: top }
.lines .value { display: inline-block; min-width: ${VALUE_WIDTH}px; font-size: ${LEAD.size}px; line-height: ${BODY.line}px; vertical-align: top }
.centre, .rating { text-align: center; padding: 0 }
.rating { border-left: 1px solid #eee }
.wraps { white-space: normal; overflow: hidden; padding: 2px 0 1px 8px }
.upright { position: relative; height: ${UPRIGHT_HEAD_HEIGHT}px }
.upright span { position: absolute; left: 50%; bottom: -2px; line-height: 12px; transform: rotate(-90deg); transform-origin: 0 50% }
.stacked { white-space: normal; overflow-wrap: normal; line-height: 11px; font-size: 9px; text-align: center; padding: 0 1px 2px }
.bar { display: inline-block; height: 7px; background: #333 }
.bar.before { background: #aaa }
.dot { display: inline-block; width: 7px; height: 7px; margin-right: 2px; border: 1px solid #000; border-radius: 50% }
.dot.on { background: #000 }
.shade1 { background: #eee }
.shade2 { background: #ccc }
.shade3 { background: #555; color: #fff; font-weight: 700 }

svg { display: block; font-size: 10px; overflow: visible }
svg .tick { font-size: 9px; fill: #555 }
svg .figure { font-size: 8.5px; text-anchor: middle }
svg .end { text-anchor: end }
.legend { display: flex; flex-wrap: wrap; gap: 0 8px; margin-top: 2px }
.legend svg { display: inline-block; margin: 2px 3px 0 0; vertical-align: top }
.ink { fill: #222 }
.outside { fill: #f0f0f0 }
.pale { fill: #ccc }
.zero { fill: #fff; stroke: #111; stroke-width: 0.7 }
.measured { fill: #777 }
.forecast { fill: #bbb }
.estimate { fill: none; stroke: #333; stroke-width: 1; stroke-dasharray: 2.5 1.5 }
.grid { fill: none; stroke: #ddd; stroke-width: 0.6 }
.base { fill: none; stroke: #888; stroke-width: 0.6 }
`;
