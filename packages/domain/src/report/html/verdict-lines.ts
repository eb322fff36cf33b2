import { tagCounts } from "../facts";
import type { Report } from "../model";
import { sensitivityVerdicts, testVerdicts, type Verdict, verdictLine } from "../verdicts";
import { countOfDays, labelled, sentences, type Wording } from "../wording";
import { markup } from "./markup";
import type { Row } from "./pagination";
import { BESIDE_LABEL, drawAll, heightOf, textHeight } from "./parts";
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

/** One line for each or, with `brief`, all in one paragraph, with their days in place of their reasons. */
export function sensitivityRows(report: Report, wording: Wording, brief: boolean): Row[] {
  const verdicts = sensitivityVerdicts(report, wording);
  if (verdicts.length === 0) return [plainRow(wording.t("noneStated"), "quiet")];
  if (!brief) return verdicts.map((verdict) => verdictRow(wording, verdict));
  const days = verdicts.map(({ days }) => (days > 0 ? ` (${countOfDays(wording, days)})` : ""));
  const text = verdicts.map((verdict, index) => verdictLine(wording, { ...verdict, basis: "" }) + days[index]);
  const parts = verdicts.map((verdict, index) => [index > 0 && " · ", stated(wording, verdict), days[index]]);
  return [{ ...plainRow(text.join(" · ")), draw: () => markup`<p>${parts}</p>` }];
}

/** As many tags as fit on one line. The entries show them all. */
export function tagRows(report: Report, wording: Wording): Row[] {
  const tags = tagCounts(report, wording);
  const untested = testVerdicts(report, wording).length === 0 && wording.t("tests.none");
  const line = (count: number) =>
    plainRow(sentences([tags.slice(0, count).join(", ") + (count < tags.length ? ", …" : "."), untested]));
  let count = Math.min(1, tags.length);
  while (count < tags.length && line(count + 1).height === BODY.line) count += 1;
  return count > 0 ? [line(count)] : [];
}
