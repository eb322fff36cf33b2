/**
 * In CSS pixels. A page is as wide as A4 and no taller than Letter, so one layout prints on both. Its margins are its
 * own padding: iOS, Android and browsers each treat `@page` margins differently, and browsers print a URL in them.
 */
export const PAGE_WIDTH = 793;
const PAGE_HEIGHT = 1020;
const SIDE_MARGIN = 48;
const TOP_MARGIN = 40;
const FOOTER_HEIGHT = 22;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN;
export const CONTENT_HEIGHT = PAGE_HEIGHT - TOP_MARGIN - FOOTER_HEIGHT;

export const HEADING_HEIGHT = 22;
export const SECTION_GAP = 14;
export const LINE_HEIGHT = 13;
export const ROW_HEIGHT = 17;
export const ROW_FONT_SIZE = 10.5;
export const UPRIGHT_HEAD_HEIGHT = 92;

export const STYLES = `
@page { margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { width: ${PAGE_WIDTH}px; margin: 0 auto; color: #000; font: ${ROW_FONT_SIZE}px/${LINE_HEIGHT}px Helvetica, Roboto, Arial, sans-serif; overflow-wrap: break-word }
.page { padding: ${TOP_MARGIN}px ${SIDE_MARGIN}px 0; background: #fff }
.page + .page { page-break-before: always }
.content { min-height: ${CONTENT_HEIGHT}px; display: flex; flex-direction: column }
footer { height: ${FOOTER_HEIGHT}px; padding-top: 8px; font-size: 9px; color: #555 }
@media screen {
  html { background: #8f8f8f }
  .page { padding-bottom: 36px }
  .page:nth-child(n + 10) { content-visibility: auto; contain-intrinsic-size: auto ${PAGE_HEIGHT - TOP_MARGIN}px }
  .page + .page { margin-top: 12px }
}

.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 12px }
.quiet, small { color: #555 }
small, .fine { font-size: 9.5px; line-height: 12px; font-weight: 400 }
.clipped { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
h1 { font-size: 21px; line-height: 26px; letter-spacing: -0.3px }
h2 { font-size: 12px; line-height: 16px; white-space: nowrap }
h3 { font-size: 12px }
section { margin-top: ${SECTION_GAP}px }
section:first-child { margin-top: 0 }
.heading { height: ${HEADING_HEIGHT - 3}px; margin-bottom: 3px; border-bottom: 1px solid #000; white-space: nowrap }

header { display: flex; justify-content: space-between; gap: 20px }
header .period { font-size: 14px; line-height: 20px }
header .blanks { flex: 0 0 250px }
header .blanks p { height: 24px; padding-top: 11px; border-bottom: 1px solid #777 }
.profile { margin-top: 5px; font-size: 11px; line-height: 15px }
.tiles { display: flex; margin-top: 11px }
.tile { flex: 1 1 auto; padding: 6px 10px; border-left: 1px solid #ccc; white-space: nowrap }
.tile:first-child { padding-left: 0; border: 0 }
.tile .value { font-size: 11px; line-height: 26px }
.tile b { font-size: 22px }
.tile.apart { padding: 5px 10px; border: 1px solid #777; border-radius: 4px }
.tile.alert { padding: 4px 9px; border: 2px solid #000; font-weight: 700 }
.columns { display: flex; gap: 20px; margin-top: ${SECTION_GAP}px }
.columns section { margin: 0; flex: 1 1 0; min-width: 0 }
.columns section:first-child { flex: 0 0 172px }
.columns td, .columns th { height: 15px; border: 0 }
.captions { display: flex; justify-content: space-between; width: 132px; padding-right: 3px }
.count { margin-top: 5px }
.count:nth-child(2) { margin-top: 0 }
.count p:last-child { white-space: nowrap }
.count b { font-size: 13px }
.tags { margin-top: 7px }
.after { margin-top: 3px }
.small-print { margin-top: auto; padding-top: 8px }
.small-print p { margin-top: 2px }

table { width: 100%; border-spacing: 0; table-layout: fixed }
th, td { height: ${ROW_HEIGHT}px; padding: 0 3px; text-align: left; font-weight: 400; white-space: nowrap; border-bottom: 1px solid #ddd }
th:first-child, td:first-child { padding-left: 0 }
tr { page-break-inside: avoid }
thead th { font-size: 9.5px; color: #555; vertical-align: bottom; padding-bottom: 2px; border-color: #999 }
.right { text-align: right }
.centre, .rating { text-align: center; padding: 0 }
.rating { border-left: 1px solid #eee }
.wraps { white-space: normal; overflow: hidden; padding: 2px 0 1px 8px }
.upright { position: relative; height: ${UPRIGHT_HEAD_HEIGHT}px }
.upright span { position: absolute; left: 50%; bottom: -2px; line-height: 12px; transform: rotate(-90deg); transform-origin: 0 50% }
.stacked { white-space: normal; overflow-wrap: normal; line-height: 11px; font-size: 9px; text-align: center; padding: 0 1px 2px }
.bar { display: inline-block; height: 7px; background: #333 }
.dot { display: inline-block; width: 7px; height: 7px; margin-right: 2px; border: 1px solid #000; border-radius: 50% }
.dot.on { background: #000 }
.shade1 { background: #eee }
.shade2 { background: #ccc }
.shade3 { background: #555; color: #fff; font-weight: 700 }

svg { display: block; font-size: 10px; overflow: visible }
svg .tick { font-size: 9px; fill: #555 }
svg .figure { font-size: 8.5px; text-anchor: middle }
svg .strong { font-weight: 700 }
svg .reversed { fill: #fff }
.legend { display: flex; flex-wrap: wrap; gap: 0 12px; margin-top: 3px; font-size: 9px; line-height: 12px; color: #555 }
.legend svg { display: inline-block; margin-right: 4px }
.ink { fill: #222 }
.unknown { fill: #999 }
.outside { fill: #f0f0f0 }
.pale { fill: #ccc }
.dark { fill: #555 }
.faint { fill: #e6e6e6 }
.zero { fill: #fff; stroke: #111; stroke-width: 0.7 }
.measured { fill: #777 }
.forecast { fill: #bbb }
.estimate { fill: none; stroke: #333; stroke-width: 1; stroke-dasharray: 2.5 1.5 }
.grid { fill: none; stroke: #ddd; stroke-width: 0.6 }
.base { fill: none; stroke: #888; stroke-width: 0.6 }
`;
