import { analysisWords, type Finding } from "../analysis";
import { comparisonTable } from "./comparison-words";
import { STRESS } from "./counts";
import { notedEntries, scalesSentence, sourcesSentence, tagCounts } from "./facts";
import { basisOf, caveatsOf, gradeOfFinding, isBetter, nameOfFinding, rankedFindings, whyNoFindings } from "./findings";
import { headlinesOf } from "./headlines";
import { chunksOf } from "./lists";
import type { Report } from "./model";
import { lengthOf } from "./period";
import { asNeededDays, asNeededNames, treatmentLines, verdictCaveat } from "./treatment-words";
import { sensitivityVerdicts, testVerdicts, type Verdict, verdictLine } from "./verdicts";
import { countOfDays, labelled, ownWords, sentences, type Wording } from "./wording";

export const LATEST_NOTES = 3;

type Paragraph = (string | false | null | undefined)[];

const bullet = (line: string) => `• ${line}`;

const list = (title: string, lines: readonly string[]) => (lines.length > 0 ? [title, ...lines.map(bullet)] : []);

function comparisonLines(report: Report, wording: Wording): Paragraph {
  const table = comparisonTable(report, wording);
  if (!table) return [];
  const changes = (texts: readonly string[]) =>
    chunksOf(texts, 2)
      .map((pair) => pair.join(" → "))
      .join(" / ");
  const rows = table.rows.map(({ label, cells }) => labelled(wording, label, changes(cells.map(({ text }) => text))));
  return [...list(labelled(wording, table.title, changes(table.heads)), rows), `${table.days}. ${table.basis}`];
}

function treatmentParagraphs(report: Report, wording: Wording): Paragraph[] {
  const { t } = wording;
  const lines = treatmentLines(report, wording);
  const regular = lines.map(({ name, kind, when, account, verdict }) => {
    const [named, said] = [
      `${name} (${[kind, when].filter(Boolean).join(", ")})`,
      sentences([verdict && `${verdict}.`, account]),
    ];
    return said ? labelled(wording, named, said) : named;
  });
  const [days, names] = [asNeededDays(report, wording), asNeededNames(report, wording)];
  return [
    [...list(t("treatments.title"), regular), verdictCaveat(wording, lines)],
    [days && labelled(wording, t("asNeeded"), days), ...names.map(bullet)],
  ];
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
      evidence: gradeOfFinding(wording, finding),
    });
    return sentences([labelled(wording, nameOfFinding(wording, finding), value), words.mask(finding)]);
  }
  return [
    `${t("findings.title")} (${basisOf(report, wording)})`,
    whyNoFindings(report, wording),
    ...findings.filter((finding) => !isBetter(finding)).map((finding) => bullet(line(finding))),
    ...list(t("findings.better"), findings.filter(isBetter).map(line)),
    caveatsOf(wording, findings),
  ];
}

function noteLines(report: Report, wording: Wording) {
  const [noted, latest] = [notedEntries(report), notedEntries(report, LATEST_NOTES)];
  return list(
    `${wording.t("latestNotes")} (${latest.length} ${wording.t("outOf", { total: noted.length })})`,
    latest.map(({ day, note }) => labelled(wording, wording.day(day), ownWords(note))),
  );
}

/** Page one in words, with all that the page has no room for. */
export function renderText(report: Report, wording: Wording) {
  const { t } = wording;
  const { period, figures } = report;
  const verdicts = (title: string, all: readonly Verdict[]) =>
    list(
      t(title),
      all.map((verdict) => verdictLine(wording, verdict)),
    );
  const headlines = headlinesOf(report, wording).map(({ label, answer, basis }) =>
    labelled(wording, label, [answer.replaceAll(STRESS, ""), basis && `(${basis})`].join(" ")),
  );
  const [question, tags] = [ownWords(report.question ?? ""), tagCounts(report, wording)];
  const logged = labelled(wording, t("daysLogged"), `${figures.daysLogged} ${t("outOf", { total: lengthOf(period) })}`);

  const paragraphs: Paragraph[] = [
    [t("title"), wording.span(period), logged],
    [question && labelled(wording, t("question"), question)],
    comparisonLines(report, wording),
    [report.comparisons.length > 0 && `${t("thisPeriod")} (${wording.span(period)})`, ...headlines],
    ...treatmentParagraphs(report, wording),
    findingLines(report, wording),
    verdicts("stated", sensitivityVerdicts(report, wording)),
    verdicts("tests.title", testVerdicts(report, wording)),
    [tags.length > 0 && labelled(wording, t("ticked"), tags.join(", "))],
    noteLines(report, wording),
    [sourcesSentence(report, wording), scalesSentence(report, wording), t("disclaimer")],
  ];
  // A line break in a name must not pass for a line of the report.
  const onOneLine = (text: string) => text.replace(/\s+/g, " ").trim();
  const written = paragraphs.map((lines) => lines.flatMap((text) => (text ? onOneLine(text) : [])).join("\n"));
  return `${written.filter(Boolean).join("\n\n")}\n`;
}
