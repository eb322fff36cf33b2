import { isOneOf, SENSITIVITIES } from "../vocabulary";
import { subjectOf } from "./factors";
import {
  type Analysis,
  EVIDENCE,
  type Finding,
  isBacked,
  type SensitivityLine,
  type TagTest,
  type Verdict,
} from "./results";

/** An allergen, a kind of weather or a tag, with all that the analysis says of it. At least one of the three is there. */
export interface Subject {
  /** The same across analyses, in which a finding's threshold may change. */
  key: string;
  verdict: Verdict;
  finding?: Finding;
  test?: TagTest;
  line?: SensitivityLine;
}

const MOST_SHOWN = 4;

/** What lines up with worse days, masked or not, best backed first. */
export const worseFindings = ({ findings, maskedFindings }: Analysis) =>
  [...findings, ...maskedFindings].sort((a, b) => EVIDENCE.indexOf(b.evidence) - EVIDENCE.indexOf(a.evidence));

/** Each subject once. Heat can go with worse days and cold with better ones, so weather is a subject for each side. */
export function subjectsOf(analysis: Analysis): Subject[] {
  const subjects = new Map<string, Subject>();
  const add = (key: string, verdict: Verdict, part: Partial<Subject>) =>
    subjects.set(key, { key, verdict, ...part, ...subjects.get(key) });
  for (const finding of worseFindings(analysis)) add(subjectOf(finding), finding.verdict, { finding });
  for (const test of analysis.tagTests) add(subjectOf(test), test.verdict, { test });
  if (analysis.unlocked) for (const line of analysis.sensitivities) add(line.sensitivity, line.verdict, { line });
  for (const finding of analysis.betterDays) {
    const isWeather = finding.kind === "condition" && !isOneOf(SENSITIVITIES, subjectOf(finding));
    add(`${isWeather ? "better:" : ""}${subjectOf(finding)}`, finding.verdict, { finding });
  }
  return [...subjects.values()];
}

/**
 * In view are what is backed, the stated allergens that could be checked, and the running test or else one tag to test.
 * Hints, better days and the rest fold away.
 */
export function foldSubjects(all: readonly Subject[]) {
  const next = all.find(({ test }) => test?.running) ?? all.find(({ verdict }) => verdict === "worthATest");
  const backed = all.filter(({ finding }) => finding && finding.effect > 0 && isBacked(finding));
  const stated = all.filter(
    ({ line, finding }) => !finding && (line?.status === "unclear" || line?.status === "noSign"),
  );
  const others = [...backed, ...stated].filter((subject) => subject !== next).slice(0, MOST_SHOWN);
  const shown = next ? [...others, next] : others;
  return { shown, folded: all.filter((subject) => !shown.includes(subject)) };
}
