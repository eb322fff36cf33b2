import type { Finding } from "../analysis";
import { tidyLabel } from "../tags";
import { SEVERITIES, SYMPTOMS } from "../vocabulary";
import { type Fact, factLine, factsOf, sourcesSentence, tagCounts } from "./facts";
import { basisOf, caveatsOf, effectOf, isBetter, nameOfFinding, splitFindings, whyNoFindings } from "./findings";
import type { Report } from "./model";
import { countOfDays, labelled, spanOf, type Wording } from "./wording";

const LATEST_NOTES = 3;

const bullet = (line: string) => `• ${line}`;

function symptomLines({ figures }: Report, wording: Wording) {
  const { t, number } = wording;
  return SYMPTOMS.flatMap((code) => {
    const { days, meanRating } = figures.symptoms[code];
    if (meanRating === null) return [];
    const value = t("symptoms.line", { days: countOfDays(wording, days), mean: number(meanRating, 1) });
    return bullet(labelled(wording, t(`common:symptom.${code}`), value));
  });
}

function findingLines({ analysis }: Report, wording: Wording) {
  const { t } = wording;
  const { shown, further } = splitFindings(analysis);
  const better = shown.filter(isBetter);
  const basis = basisOf(wording, analysis);
  function line(finding: Finding) {
    const value = t("findings.line", {
      effect: effectOf(wording, finding),
      daysWith: countOfDays(wording, finding.daysWith),
      daysWithout: finding.daysWithout,
      evidence: labelled(wording, t("findings.evidence"), t(`insights:evidence.${finding.evidence}`)).toLowerCase(),
    });
    return bullet(labelled(wording, nameOfFinding(wording, finding), value));
  }
  return [
    basis ? `${t("findings.title")} (${basis})` : t("findings.title"),
    whyNoFindings(wording, analysis),
    ...shown.filter((finding) => !isBetter(finding)).map(line),
    better.length > 0 && t("findings.better"),
    ...better.map(line),
    further.length > 0 && labelled(wording, t("findings.more"), String(further.length)),
    caveatsOf(wording, shown),
  ];
}

function noteLines({ entries }: Report, wording: Wording) {
  const noted = entries.filter(({ note }) => note.trim());
  const latest = noted.slice(-LATEST_NOTES);
  if (latest.length === 0) return [];
  return [
    `${wording.t("latestNotes")} (${latest.length} ${wording.t("outOf", { total: noted.length })})`,
    ...latest.map(({ day, note }) => bullet(labelled(wording, wording.day(day), note))),
  ];
}

/** Page one in words, short enough for a message. */
export function renderText(report: Report, wording: Wording) {
  const { t } = wording;
  const facts = factsOf(report, wording);
  const line = (fact: Fact) => factLine(wording, fact) + (fact.detail ? ` (${fact.detail})` : "");
  const atEachSeverity = SEVERITIES.map(
    (level) => `${t(`common:severity.${level}`).toLowerCase()} ${report.figures.daysAtSeverity[level]}`,
  );
  const tags = tagCounts(report, wording);

  const paragraphs = [
    [t("title"), spanOf(wording, report.period), line(facts.daysLogged), line(facts.sensitivities)],
    [
      line(facts.meanSeverity),
      line(facts.worstSeverity),
      labelled(wording, t("atEachSeverity"), atEachSeverity.join(", ")),
      line(facts.symptomDays),
      line(facts.medicationDays),
      line(facts.wheezeDays),
    ],
    [line(facts.daysPerWeek), line(facts.frequentWeeks), line(facts.longestRun), t("weeks.method")],
    report.figures.daysRated > 0
      ? [line(facts.daysRated), ...symptomLines(report, wording)]
      : [labelled(wording, t("symptoms.title"), t("notRecorded"))],
    [tags.length > 0 && labelled(wording, t("tags"), tags.join(", "))],
    findingLines(report, wording),
    noteLines(report, wording),
    [sourcesSentence(report, wording), t("scales.severity"), t("disclaimer")],
  ];
  // A line break in a note or a tag must not pass for a line of the report.
  const written = paragraphs.map((lines) => lines.flatMap((text) => (text ? tidyLabel(text) : [])).join("\n"));
  return `${written.filter(Boolean).join("\n\n")}\n`;
}
