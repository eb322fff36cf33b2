import { STRESS } from "../counts";
import { type Headline, headlinesOf } from "../headlines";
import type { Report } from "../model";
import { lengthOf } from "../period";
import { labelled, ownWords, type Wording } from "../wording";
import { comparisonSection } from "./comparison-section";
import { type Content, markup } from "./markup";
import { BESIDE_LABEL, drawAll, heightOf, type Row, textHeight, titled } from "./parts";
import { BODY, FINE, LABEL_WIDTH, LEAD, MASTHEAD_HEIGHT } from "./styles";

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

function answerRow(label: string, height: number, content: Content, tone?: Headline["tone"]): Row {
  const labelHeight = textHeight(label, tone === "minor" ? BODY : LEAD, LABEL_WIDTH - (tone === "alert" ? 22 : 12));
  return {
    height: ANSWER_EDGES + Math.max(height, labelHeight),
    draw: () =>
      markup`<div class="line answer ${tone !== "minor" && "lead"} ${tone}"><p><span>${label}</span></p><div>${content}</div></div>`,
  };
}

function headlineRow({ label, answer, basis = "", tone }: Headline): Row {
  const parts = answer.split(STRESS);
  const stressed = parts.map((part, index) => (index % 2 ? markup`<b>${part}</b>` : part));
  const height = textHeight(parts.join(""), tone === "minor" ? BODY : LEAD, BESIDE_LABEL);
  const content = markup`<p>${stressed}</p>${basis && markup`<p class="fine quiet">${basis}</p>`}`;
  return answerRow(label, height + textHeight(basis, FINE, BESIDE_LABEL), content, tone);
}

/** The title, the years side by side, the period's headlines, and the person's question. */
export function opening(report: Report, wording: Wording): Row[] {
  const { t } = wording;
  const question = ownWords(report.question ?? "");
  const compared = comparisonSection(report, wording);
  const lines = headlinesOf(report, wording).map(headlineRow);
  if (question)
    lines.push(answerRow(t("question"), textHeight(question, LEAD, BESIDE_LABEL), markup`<p><i>${question}</i></p>`));
  const summary =
    compared.length > 0
      ? titled(t("thisPeriod"), wording.span(report.period), lines)
      : [{ height: 4 + heightOf(lines), draw: () => markup`<div class="opening">${drawAll(lines)}</div>` }];
  return [masthead(report, wording), ...compared, ...summary];
}
