import { comparesLastYear, type Fact, factRows, inWords, meanFact, stretchesOf, symptomsOf, tallyFact } from "../facts";
import type { Report, Stretch } from "../model";
import { labelled, type Wording } from "../wording";
import { markup } from "./markup";
import type { Row } from "./pagination";
import { drawAll, heading, heightOf, meter, table } from "./parts";
import { BODY, HEADING_HEIGHT, SECTION_GAP } from "./styles";
import { labelledRows, plainRow } from "./verdict-lines";

const FACT_WIDTH = 122;
const SYMPTOM_WIDTHS = [96, 0, 76, 24];
const BAR_WIDTH = 68;

const factCell = ({ value, basis }: Fact) =>
  markup`<td>${value && markup`<b>${value}</b> `}<span class="quiet">${basis}</span></td>`;

function figures(report: Report, wording: Wording) {
  const { t } = wording;
  const rows = factRows(report, wording).map(
    ({ label, facts }) => markup`<tr><th>${label}</th>${facts.map(factCell)}</tr>`,
  );
  const names = report.years ? [comparesLastYear(report) ? "lastYear" : "thisPeriod", "yearBefore"] : [];
  const captions = names.map((name) => markup`<span style="width:${FACT_WIDTH}px;padding-left:3px">${t(name)}</span>`);
  const widths = [0, ...stretchesOf(report).map(() => (report.years ? FACT_WIDTH : 1.6 * FACT_WIDTH))];
  return {
    rows: rows.length,
    section: markup`<section>${heading(t("figures"), markup`<span class="captions">${captions}</span>`)}${table(widths, null, rows)}</section>`,
  };
}

/** A bar spans the logged days: dark where the symptom was there, pale where it was not, blank where it was not rated. */
function symptoms(report: Report, wording: Wording) {
  const { t } = wording;
  const { daysLogged, symptoms: rated } = report.figures;
  const title = t("symptoms.title");
  if (Object.values(rated).every(({ of }) => of === 0))
    return { rows: 1, section: markup`<section>${heading(title)}<p class="quiet">${t("notRecorded")}</p></section>` };

  const rows = symptomsOf(report).map((code) => {
    const { days, of, mean } = rated[code];
    const name = markup`<th>${t(`common:symptom.${code}`)}</th>`;
    if (of === 0) return markup`<tr>${name}<td class="quiet" colspan="3">${t("notRecorded")}</td></tr>`;
    const bars = [meter(days / daysLogged, BAR_WIDTH), meter((of - days) / daysLogged, BAR_WIDTH, "absent")];
    return markup`<tr>${name}${factCell(tallyFact(wording, rated[code]))}<td>${bars}</td><td class="right">${meanFact(wording, mean).value ?? "–"}</td></tr>`;
  });
  const captions = `${t("symptoms.days")} · ${t("symptoms.mean")} 0–3`;
  return {
    rows: rows.length,
    section: markup`<section>${heading(title, captions)}${table(SYMPTOM_WIDTHS, null, rows)}</section>`,
  };
}

const KEY_FIGURES = ["daysPerWeek", "meanSeverity", "affectedDays", "medicationDays", "csms"];
/** The opening lines give the others for the period itself. */
const NOT_IN_OPENING = ["meanSeverity", "csms"];

function keyFigureRows(report: Report, wording: Wording, stretch: Stretch, name: string) {
  const wanted = stretch === report ? NOT_IN_OPENING : KEY_FIGURES;
  const facts = factRows(report, wording, [stretch])
    .filter((row) => wanted.includes(row.name))
    .flatMap(({ label, facts }) => facts.map((fact) => labelled(wording, label, inWords(fact))));
  return labelledRows(wording.t(name), [plainRow(facts.join(" · "))]);
}

/** What a page too crowded for the columns keeps of them. */
export const keyFigures = (report: Report, wording: Wording): Row[] => [
  ...keyFigureRows(report, wording, report, "thisPeriod"),
  ...(comparesLastYear(report) && report.years ? keyFigureRows(report, wording, report.years.later, "lastYear") : []),
  ...(report.years ? keyFigureRows(report, wording, report.years.earlier, "yearBefore") : []),
];

/** The period's figures beside the year before's, and each symptom's. */
export function figureColumns(report: Report, wording: Wording): Row {
  const columns = [figures(report, wording), symptoms(report, wording)];
  const ofPeriod = comparesLastYear(report) ? keyFigureRows(report, wording, report, "thisPeriod") : [];
  const tallest = Math.max(...columns.map(({ rows }) => rows));
  return {
    height: heightOf(ofPeriod) + SECTION_GAP + HEADING_HEIGHT + BODY.line * tallest,
    draw: () => markup`${drawAll(ofPeriod)}<div class="columns">${columns.map(({ section }) => section)}</div>`,
  };
}
