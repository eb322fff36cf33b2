import { tidyLabel } from "../../tags";
import { type Headline, headlinesOf, STRESS, wheezeLine } from "../headlines";
import type { Report } from "../model";
import { lengthOf } from "../period";
import { labelled, type Wording } from "../wording";
import { type Content, markup } from "./markup";
import type { Row } from "./pagination";
import { BESIDE_LABEL, drawAll, heightOf, textHeight } from "./parts";
import { FINE, LEAD, MASTHEAD_HEIGHT } from "./styles";

/** An answer's padding and rule. */
const ANSWER_EDGES = 5;

function masthead({ period, figures }: Report, wording: Wording): Row {
  const { t } = wording;
  const logged = `${figures.daysLogged} ${t("outOf", { total: lengthOf(period) })}`;
  return {
    height: MASTHEAD_HEIGHT,
    draw: () => markup`<header>
<div><h1>${t("title")}</h1><p class="lead">${wording.span(period)} <span class="quiet">· ${labelled(wording, t("daysLogged"), logged)}</span></p></div>
<div class="blanks fine quiet"><p>${t("name")}</p><p>${t("born")}</p></div>
</header>`,
  };
}

const answer = (label: string, content: Content, style = "") =>
  markup`<div class="line answer lead ${style}"><p><span>${label}</span></p><div>${content}</div></div>`;

function headlineRow({ label, answer: text, basis }: Headline, style = ""): Row {
  const parts = text.split(STRESS);
  const stressed = parts.map((part, index) => (index % 2 ? markup`<b>${part}</b>` : part));
  return {
    height: ANSWER_EDGES + textHeight(parts.join(""), LEAD, BESIDE_LABEL) + textHeight(basis, FINE, BESIDE_LABEL),
    draw: () => answer(label, markup`<p>${stressed}</p>${basis && markup`<p class="fine quiet">${basis}</p>`}`, style),
  };
}

function questionRow(question: string, { t }: Wording): Row {
  return {
    height: ANSWER_EDGES + textHeight(question, LEAD, BESIDE_LABEL),
    draw: () => answer(t("question"), markup`<p><i>${question}</i></p>`),
  };
}

/** The title, the three lines, any wheeze, and the person's question. */
export function opening(report: Report, wording: Wording): Row {
  const wheeze = wheezeLine(report, wording);
  const question = tidyLabel(report.question ?? "");
  const title = masthead(report, wording);
  const lines = [
    ...headlinesOf(report, wording).map((line) => headlineRow(line)),
    ...(wheeze ? [headlineRow(wheeze, "alert")] : []),
    ...(question ? [questionRow(question, wording)] : []),
  ];
  return {
    height: title.height + 4 + heightOf(lines),
    draw: () => markup`${title.draw()}<div class="opening after">${drawAll(lines)}</div>`,
  };
}
