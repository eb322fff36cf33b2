import { tagCounts } from "../facts";
import type { Report } from "../model";
import { sensitivityVerdicts, type Verdict, verdictLine } from "../verdicts";
import { countOfDays, labelled, type Wording } from "../wording";
import { markup } from "./markup";
import { BESIDE_LABEL, drawAll, heightOf, type Row, textHeight } from "./parts";
import { BODY, LABEL_WIDTH } from "./styles";

const stated = (wording: Wording, { name, verdict }: Verdict) =>
  markup`${labelled(wording, name, "")}<b>${verdict}</b>`;

export const plainRow = (text: string, style = ""): Row => ({
  height: textHeight(text, BODY, BESIDE_LABEL),
  draw: () => markup`<p class="${style}">${text}</p>`,
});

export const verdictRow = (wording: Wording, verdict: Verdict): Row => ({
  height: textHeight(verdictLine(wording, verdict), BODY, BESIDE_LABEL),
  draw: () =>
    markup`<p>${stated(wording, verdict)}${verdict.basis && markup`. <span class="quiet">${verdict.basis}</span>`}</p>`,
});

/** Some lines beside their name; nothing without any. */
export function labelledRows(label: string, rows: readonly Row[]): Row[] {
  if (rows.length === 0) return [];
  return [
    {
      height: 3 + Math.max(heightOf(rows), textHeight(label, BODY, LABEL_WIDTH - 10)),
      draw: () => markup`<div class="line after"><p>${label}</p><div>${drawAll(rows)}</div></div>`,
    },
  ];
}

/** All in one paragraph, each with the days that it rests on. One that has a finding has its verdict in that table. */
export function sensitivityRows(report: Report, wording: Wording): Row[] {
  const parts = sensitivityVerdicts(report, wording).map((line) => {
    if (line.hasFinding) return { text: line.name, drawn: markup`${line.name}` };
    const days = line.days > 0 ? ` (${countOfDays(wording, line.days)})` : "";
    return {
      text: verdictLine(wording, { ...line, basis: "" }) + days,
      drawn: markup`${stated(wording, line)}${days}`,
    };
  });
  if (parts.length === 0) return [];
  const draw = () => markup`<p>${parts.map(({ drawn }, index) => [index > 0 && " · ", drawn])}</p>`;
  return [{ ...plainRow(parts.map(({ text }) => text).join(" · ")), draw }];
}

/** As many tags as fit on one line. The entries show them all. */
export function tagRows(report: Report, wording: Wording): Row[] {
  const tags = tagCounts(report, wording);
  const line = (count: number) => plainRow(tags.slice(0, count).join(", ") + (count < tags.length ? ", …" : ""));
  let count = Math.min(1, tags.length);
  while (count < tags.length && line(count + 1).height === BODY.line) count += 1;
  return count > 0 ? [line(count)] : [];
}
