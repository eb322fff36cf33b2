import { analysisWords } from "../analysis";
import { daysInShort, daysWithUnit, isMinimum, ofLoggedDays, STRESS } from "./counts";
import type { Report } from "./model";
import type { Treatment } from "./treatments";
import { countOfDays, ownWords, sentences, type Wording } from "./wording";

/** A treatment's line. A part that does not apply is empty. */
export interface TreatmentLine {
  name: string;
  kind: string;
  when: string;
  /** How a medicine was taken, or how the days went with a remedy. */
  account: string;
  verdict: string;
}

function whenOf({ courses, daysDue }: Treatment, wording: Wording) {
  const { t, day } = wording;
  const [from, until] = [courses[0]?.from, courses.at(-1)?.until];
  if (daysDue === 0) return "";
  const dates =
    from && until
      ? wording.span({ from, to: until })
      : (from && t("treatments.since", { day: day(from) })) || (until && t("treatments.until", { day: day(until) }));
  if (!dates) return t("treatments.throughout");
  return courses.length > 1 ? `${dates} (${t("treatments.courses", { total: courses.length })})` : dates;
}

function accountOf({ taken, daysDue, longestBreak, result }: Treatment, wording: Wording) {
  const { t } = wording;
  if (!taken) {
    const [before, during] = [result?.likeDays?.earlier ?? result?.before, result?.likeDays?.later ?? result?.during];
    if (!before || !during || result?.verdict === "tooEarly") return "";
    const { mean } = analysisWords(wording);
    const means = { before: mean(before.mean), after: mean(during.mean), days: countOfDays(wording, during.days) };
    return t(result?.likeDays ? "treatments.likeMeans" : "treatments.means", means);
  }
  if (daysDue === 0) return t("treatments.noted", { days: daysInShort(taken) });
  if (taken.said === 0) return t("treatments.unknown");
  const days = {
    taken: countOfDays(wording, taken.days),
    missed: taken.said - taken.days,
    unknown: daysDue - taken.said,
  };
  return sentences([
    t(taken.said < daysDue ? "treatments.takenOfSome" : "treatments.taken", days),
    longestBreak > 0 && t("treatments.break", { days: countOfDays(wording, longestBreak) }),
  ]);
}

/** Under seasons that plainly differ, "not clear" would read as a contradiction without its reason. */
const doubtOf = ({ result }: Treatment, wording: Wording) =>
  result?.verdict === "unclear" && analysisWords(wording).treatmentReason(result);

export const treatmentLines = ({ treatments }: Report, wording: Wording) =>
  treatments.regular.map((treatment): TreatmentLine => ({
    name: ownWords(treatment.name),
    kind: wording.t(treatment.medicine ? `common:medicineKind.${treatment.medicine.kind}` : "remedies.one"),
    when: whenOf(treatment, wording),
    account: sentences([accountOf(treatment, wording), doubtOf(treatment, wording)]),
    verdict: treatment.result ? analysisWords(wording).treatmentVerdict(treatment.result) : "",
  }));

export const verdictCaveat = ({ t }: Wording, lines: readonly TreatmentLine[]) =>
  lines.some(({ verdict }) => verdict) ? t("treatments.caveat") : "";

/** The days with any such medicine; empty where no day says. */
export function asNeededDays({ figures: { asNeeded } }: Report, wording: Wording) {
  const { t } = wording;
  if (asNeeded.days > 0) return t("rescue.days", { days: ofLoggedDays(wording, asNeeded).replaceAll(STRESS, "") });
  if (asNeeded.said === 0) return "";
  return isMinimum(asNeeded) ? t("noneSaid", { days: asNeeded.said }) : t("noneLogged");
}

/** Each medicine that was taken as needed, with its days. */
export const asNeededNames = ({ treatments }: Report, wording: Wording) =>
  treatments.asNeeded.map(({ medicine: { name, kind }, count, coldDays }) =>
    sentences([
      `${ownWords(name)} (${wording.t(`common:medicineKind.${kind}`)})`,
      count.days > 0 && daysWithUnit(wording, count),
      coldDays > 0 && wording.t("withCold", { days: count.days > 0 ? `+${coldDays}` : countOfDays(wording, coldDays) }),
    ]),
  );
