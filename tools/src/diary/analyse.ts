import { dayOf } from "@allergy-diary/domain";
import { type Analysis, analyse, type Finding, type Tally } from "@allergy-diary/domain/analysis";
import { readBackupFile } from "./backup-file";

const toHundredth = (value: number) => Math.round(value * 100) / 100;

const findingLine = (finding: Finding) => ({
  kind: finding.kind,
  factor: finding.factor,
  effect: toHundredth(finding.effect),
  daysWith: finding.daysWith,
  daysWithout: finding.daysWithout,
  evidence: finding.evidence,
  verdict: finding.verdict,
  meanWith: toHundredth(finding.meanWith),
  meanWithout: toHundredth(finding.meanWithout),
  estimated: finding.estimated,
  tested: finding.tested,
  whyHint: finding.whyHint,
});

const maskedLine = (finding: Finding) => ({
  ...findingLine(finding),
  days: finding.mask?.days,
  apartFrom: finding.mask?.days === "apart" ? finding.mask.from.factor : null,
});

const tallyLine = ({ from, to, days, mean, badDays, asNeededDays }: Tally) => {
  return { from, to, days, mean: toHundredth(mean), badDays, medicineDays: asNeededDays };
};

const analysisLine = (analysis: Analysis) => ({
  unlocked: analysis.unlocked,
  outlook: analysis.outlook[0]?.severity ?? null,
  findings: analysis.findings.map(findingLine),
  maskedFindings: analysis.maskedFindings.map(maskedLine),
  betterDays: analysis.betterDays.map(findingLine),
  sensitivities: analysis.sensitivities,
  tagTests: analysis.tagTests.map(({ factor, result, daysYes, daysNo, answersNeeded }) => {
    return { factor, result, daysYes, daysNo, daysNeeded: answersNeeded };
  }),
  remedies: analysis.treatments.map(({ label, verdict, reason, before, during }) => {
    return { label, verdict, reason, before: before && tallyLine(before), after: during && tallyLine(during) };
  }),
  seasons: analysis.seasons.map((season) => {
    const { peak, startSeen, endSeen } = season;
    return { ...tallyLine(season), peak, startSeen, endSeen };
  }),
  headsUp: analysis.comingSeasons[0]?.headsUp ?? null,
});

/** Prints a line of JSON for each file. A bad file is reported, and the files after it are still read. */
export async function run(files: string[]) {
  if (files.length === 0) throw new Error("Name at least one backup file: diary analyse FILE...");
  for (const file of files) {
    try {
      const backup = await readBackupFile(file);
      console.log(JSON.stringify(analysisLine(analyse(backup, dayOf(backup.exportedAt)))));
    } catch (error) {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    }
  }
}
