import { analysisWords, type Finding } from "../analysis";
import { tidyLabel } from "../tags";
import { SEVERITIES } from "../vocabulary";
import {
  comparesLastYear,
  factRows,
  inWords,
  meanFact,
  scalesSentence,
  sourcesSentence,
  statedSensitivities,
  symptomsOf,
  tagCounts,
  tallyFact,
} from "./facts";
import { basisOf, caveatsOf, isBetter, nameOfFinding, rankedFindings, whyNoFindings } from "./findings";
import { headlinesOf, STRESS, wheezeLine } from "./headlines";
import type { Report, Stretch } from "./model";
import {
  medicineVerdicts,
  remedyVerdicts,
  sensitivityVerdicts,
  testVerdicts,
  type Verdict,
  verdictLine,
} from "./verdicts";
import { countOfDays, labelled, sentences, type Wording } from "./wording";

const LATEST_NOTES = 3;

type Paragraph = (string | false | null | undefined)[];

const bullet = (line: string) => `• ${line}`;

const list = (title: string, lines: readonly string[]) => (lines.length > 0 ? [title, ...lines.map(bullet)] : []);

/** The period's figures, then those of each other stretch that the page sets beside them. */
function figureParagraphs(report: Report, wording: Wording): Paragraph[] {
  const { t } = wording;
  const lines = (stretch: Stretch) =>
    factRows(report, wording, [stretch]).flatMap(({ label, facts }) =>
      facts.map((fact) => labelled(wording, label, inWords(fact))),
    );
  const atEachSeverity = SEVERITIES.map(
    (level) => `${t(`common:severity.${level}`)} (${level}): ${report.figures.daysAtSeverity[level]}`,
  );
  const beside = (name: string, stretch: Stretch) =>
    list(`${t(name)} (${wording.span(stretch.period)})`, lines(stretch));
  const { years } = report;
  return [
    [...lines(report), labelled(wording, t("atEachSeverity"), atEachSeverity.join(", "))],
    years && comparesLastYear(report) ? beside("lastYear", years.later) : [],
    years ? beside("yearBefore", years.earlier) : [],
  ];
}

function symptomLines(report: Report, wording: Wording) {
  const { t } = wording;
  const lines = symptomsOf(report).flatMap((code) => {
    const rated = report.figures.symptoms[code];
    if (rated.of === 0) return [];
    const { value } = meanFact(wording, rated.mean);
    const days = inWords(tallyFact(wording, rated));
    return labelled(wording, t(`common:symptom.${code}`), value ? t("symptoms.line", { days, mean: value }) : days);
  });
  return lines.length > 0
    ? list(`${t("symptoms.title")} (${t("symptoms.days")})`, lines)
    : [labelled(wording, t("symptoms.title"), t("notRecorded"))];
}

function findingLines(report: Report, wording: Wording) {
  const { t } = wording;
  const words = analysisWords(wording);
  const findings = rankedFindings(report);
  function line(finding: Finding) {
    const value = t("findings.line", {
      ...words.figures(finding),
      daysWith: countOfDays(wording, finding.daysWith),
      daysWithout: countOfDays(wording, finding.daysWithout),
      evidence: t(`insights:evidence.${finding.evidence}`),
    });
    return sentences([labelled(wording, nameOfFinding(wording, finding), value), words.mask(finding)]);
  }
  return [
    `${t("findings.title")} (${basisOf(report, wording)})`,
    whyNoFindings(report, wording),
    ...findings.filter((finding) => !isBetter(finding)).map((finding) => bullet(line(finding))),
    ...list(t("findings.better"), findings.filter(isBetter).map(line)),
    caveatsOf(report, wording, findings),
  ];
}

function noteLines({ entries }: Report, wording: Wording) {
  const noted = entries.filter(({ note }) => note.trim());
  const latest = noted.slice(-LATEST_NOTES);
  return list(
    `${wording.t("latestNotes")} (${latest.length} ${wording.t("outOf", { total: noted.length })})`,
    latest.map(({ day, note }) => labelled(wording, wording.day(day), note)),
  );
}

/** Page one in words, with all that the page has no room for. */
export function renderText(report: Report, wording: Wording) {
  const { t } = wording;
  const verdicts = (title: string, all: readonly Verdict[]) =>
    list(
      t(title),
      all.map((verdict) => verdictLine(wording, verdict)),
    );
  const headlines = [...headlinesOf(report, wording), wheezeLine(report, wording)].map(
    (line) => line && labelled(wording, line.label, sentences([line.answer.replaceAll(STRESS, ""), line.basis])),
  );
  const [tags, tests] = [tagCounts(report, wording), testVerdicts(report, wording)];

  const paragraphs: Paragraph[] = [
    [
      t("title"),
      wording.span(report.period),
      labelled(wording, t("sensitivities"), statedSensitivities(report, wording)),
    ],
    [report.question?.trim() && labelled(wording, t("question"), report.question)],
    headlines,
    ...figureParagraphs(report, wording),
    symptomLines(report, wording),
    verdicts("medicines", medicineVerdicts(report, wording)),
    [
      ...verdicts("remedies.title", remedyVerdicts(report, wording)),
      report.remedies.length > 0 && t("remedies.caveat"),
    ],
    findingLines(report, wording),
    verdicts("sensitivities", sensitivityVerdicts(report, wording)),
    verdicts("tests.title", tests),
    tags.length > 0 ? [labelled(wording, t("tags"), tags.join(", ")), tests.length === 0 && t("tests.none")] : [],
    noteLines(report, wording),
    [sourcesSentence(report, wording), scalesSentence(report, wording), t("disclaimer")],
  ];
  // A line break in a note or a name must not pass for a line of the report.
  const written = paragraphs.map((lines) => lines.flatMap((text) => (text ? tidyLabel(text) : [])).join("\n"));
  return `${written.filter(Boolean).join("\n\n")}\n`;
}
