import { type ComparedCell, comparisonTable } from "../comparison-words";
import type { Report } from "../model";
import type { Wording } from "../wording";
import { markup } from "./markup";
import { drawAll, heightOf, linesTable, meter, type Row, textHeight, textWidths, titled, wrappingRow } from "./parts";
import { BODY, CONTENT_WIDTH, VALUE_WIDTH } from "./styles";

const NAMES_WIDTH = 185;

/** A column for each year, the earlier in grey. Nothing where there is nothing to compare. */
export function comparisonSection(report: Report, wording: Wording): Row[] {
  const compared = comparisonTable(report, wording);
  if (!compared) return [];
  const { title, basis, days, heads, rows } = compared;
  const widths = [0, ...heads.map(() => Math.floor((CONTENT_WIDTH - NAMES_WIDTH) / heads.length))];
  const [nameRoom, cellRoom = 0] = textWidths(widths);

  function cell({ text, share }: ComparedCell, column: number) {
    if (share === undefined) return markup`<td>${text}</td>`;
    const isEarlier = column % 2 === 0;
    const bar = meter(share, cellRoom - VALUE_WIDTH - 2, isEarlier ? "before" : "");
    return markup`<td><b class="value">${text}</b>${bar}</td>`;
  }
  const heightsOf = (texts: readonly string[]) => texts.map((text) => textHeight(text, BODY, cellRoom));
  const lines = [
    wrappingRow(heightsOf(heads), () => [
      markup`<th class="quiet">${days}</th>`,
      heads.map((head) => markup`<th><b>${head}</b></th>`),
    ]),
    ...rows.map(({ label, cells }) =>
      wrappingRow([textHeight(label, BODY, nameRoom), ...heightsOf(cells.map(({ text }) => text))], () => [
        markup`<th>${label}</th>`,
        cells.map(cell),
      ]),
    ),
  ];
  return titled(title, basis, [{ height: heightOf(lines), draw: () => linesTable(widths, drawAll(lines)) }]);
}
