import { type Day, daysBetween } from "../calendar";
import { isOneOf } from "../vocabulary";
import { FAMILIES, type Family } from "./factors";
import type { History } from "./history";
import type { Model } from "./model";
import { shownFigures } from "./rule";
import type { Season } from "./seasons";
import type { Steps } from "./steps";
import {
  COMPARED_DAYS,
  type LikeDays,
  likeDaysOf,
  pairsOf,
  placesWithin,
  type Tally,
  tallyOf,
  yearOf,
  yearsOn,
} from "./tally";
import { treatmentLogOdds } from "./treatment-odds";
import { isInUse, type Treatment, treatmentSubject } from "./treatments";
import { SEASON, VERDICT } from "./tuning";

/** Something else that changed between the days before a treatment and its own. */
export type OtherChange = { kind: "condition"; family: Family | "summer" } | { kind: "treatment"; label: string };

export type TreatmentReason =
  | "better"
  | "betterThanExpected"
  | "noBetter"
  | "otherChange"
  | "spellPassed"
  | "milderSeason"
  | "cannotTell"
  | "fewBefore"
  | "fewDuring"
  | "seasonAhead";

export interface TreatmentResult extends Treatment {
  /** A medicine never gets `noSign`, on which someone might stop it. */
  verdict: "helped" | "noSign" | "unclear" | "tooEarly";
  reason: TreatmentReason;
  /** Null unless the reason is `otherChange`. */
  otherChange: OtherChange | null;
  /** Up to a year before its start, and its own days. Null where no day was logged. */
  before: Tally | null;
  during: Tally | null;
  /** Dates of the year before its start, beside the same dates with it: those of the person's season, if `ofSeason`. */
  likeDays: (LikeDays & { ofSeason: boolean }) | null;
}

/** All that a verdict is worked out from. `model` is null while the insights are locked. */
export interface TreatmentGrounds {
  history: History;
  model: Model | null;
  seasons: readonly Season[];
  treatments: readonly Treatment[];
  today: Day;
}

type Judgement = Pick<TreatmentResult, "verdict" | "reason"> & { otherChange?: OtherChange };

/** From the latest year that has enough of the dates, and of a season's dates if any year has those. */
function sameDates(treatment: Treatment, before: readonly number[], { history, seasons, today }: TreatmentGrounds) {
  const dayAt = (place: number) => history.days[place]?.day ?? "";
  const isInSeason = (place: number) => seasons.some(({ from, to }) => from <= dayAt(place) && dayAt(place) <= to);
  let offSeason: LikeDays | null = null;
  for (let years = yearOf(treatment.until ?? today) - yearOf(treatment.from) + 1; years > 0; years--) {
    const pairs = pairsOf(history, before, years).filter(([, later]) => isInUse(treatment, dayAt(later)));
    const inSeason = likeDaysOf(
      history,
      pairs.filter((pair) => pair.some(isInSeason)),
    );
    if (inSeason) return { ...inSeason, ofSeason: true };
    offSeason ??= likeDaysOf(history, pairs);
  }
  return offSeason && { ...offSeason, ofSeason: false };
}

/** What the model credits most with the fall from the days before to the treatment's own. */
function likeliestChange(
  treatment: Treatment,
  model: Model,
  treatments: readonly Treatment[],
): OtherChange | undefined {
  const [before, during]: [number[], number[]] = [[], []];
  const first = yearsOn(treatment.from, -1);
  model.timeline.rows.forEach(({ day, logged }, row) => {
    if (!logged || day < first) return;
    if (day < treatment.from) before.push(row);
    else if (isInUse(treatment, day)) during.push(row);
  });
  const falls = new Map<string, number>();
  for (const [{ subject, dose }, { effect }] of model.shares) {
    const meanDose = (rows: number[]) => rows.reduce((sum, row) => sum + (dose[row] ?? 0), 0) / rows.length;
    if (subject !== treatmentSubject(treatment))
      falls.set(subject, (falls.get(subject) ?? 0) + effect * (meanDose(before) - meanDose(during)));
  }
  const [subject, fall = 0] = [...falls].sort(([, a], [, b]) => b - a)[0] ?? [];
  if (fall < VERDICT.otherFall) return undefined;
  if (subject === "summer" || isOneOf(FAMILIES, subject)) return { kind: "condition", family: subject };
  const other = treatments.find((candidate) => treatmentSubject(candidate) === subject);
  return other && { kind: "treatment", label: other.label };
}

const fallOf = (earlier: Tally, later: Tally) =>
  shownFigures({ meanWith: earlier.mean, meanWithout: later.mean }).effect;

/** Whether the other treatment had much the same days. */
const isTwin = (other: Treatment, { from }: Treatment, during: Tally) =>
  Math.abs(daysBetween(other.from, from)) <= VERDICT.twinDays &&
  (other.until === null || daysBetween(other.until, during.to) <= VERDICT.twinDays);

/** The typical season fits one person's loosely, so the odds can miss a fall that a mild year seldom brings. */
function isPlainlyMilder(likeDays: TreatmentResult["likeDays"]) {
  if (!likeDays?.ofSeason) return false;
  const { days, points, share } = VERDICT.plainly;
  const fall = likeDays.earlier.mean - likeDays.later.mean;
  return likeDays.later.days >= days && fall >= points && fall >= share * likeDays.earlier.mean;
}

function* judge(
  treatment: Treatment,
  { before, during, likeDays }: Pick<TreatmentResult, "before" | "during" | "likeDays">,
  { model, seasons, treatments, today }: TreatmentGrounds,
): Steps<Judgement> {
  const goesOn = treatment.until === null || treatment.until > today;
  const age = daysBetween(treatment.from, today);
  const lastEnd = seasons.at(-1)?.to;
  const beganAfter = lastEnd && daysBetween(lastEnd, treatment.from) > SEASON.gap && today < yearsOn(lastEnd, 1);
  const awaitsSeason = goesOn && beganAfter && !likeDays?.ofSeason;
  if (!during || during.days < COMPARED_DAYS) {
    if (awaitsSeason) return { verdict: "tooEarly", reason: "seasonAhead" };
    return { verdict: goesOn && age < VERDICT.newForDays ? "tooEarly" : "unclear", reason: "fewDuring" };
  }
  if (!before || before.days < COMPARED_DAYS || !model) return { verdict: "unclear", reason: "fewBefore" };

  const logOdds = yield* treatmentLogOdds(treatment, model);
  const plainFall = fallOf(before, during);
  const shownFall = likeDays ? fallOf(likeDays.earlier, likeDays.later) : plainFall;
  const twin = treatments.find((other) => other !== treatment && isTwin(other, treatment, during));
  if (twin && shownFall >= VERDICT.clearFall)
    return { verdict: "unclear", reason: "otherChange", otherChange: { kind: "treatment", label: twin.label } };
  if (!twin && (logOdds >= Math.log(VERDICT.helped) || (model.timeline.unmeasured && isPlainlyMilder(likeDays))))
    return { verdict: "helped", reason: shownFall > 0 ? "better" : "betterThanExpected" };
  if (awaitsSeason) return { verdict: "tooEarly", reason: "seasonAhead" };
  if (shownFall >= VERDICT.clearFall && likeDays?.ofSeason) return { verdict: "unclear", reason: "milderSeason" };
  if (shownFall >= VERDICT.clearFall) {
    const otherChange = likeliestChange(treatment, model, treatments);
    return { verdict: "unclear", reason: otherChange ? "otherChange" : "spellPassed", otherChange };
  }
  const isNoBetter = logOdds <= Math.log(VERDICT.noSign) && plainFall < VERDICT.clearFall;
  return isNoBetter && treatment.kind === "remedy"
    ? { verdict: "noSign", reason: "noBetter" }
    : { verdict: "unclear", reason: "cannotTell" };
}

export function* treatmentResult(treatment: Treatment, grounds: TreatmentGrounds): Steps<TreatmentResult> {
  const { history, today } = grounds;
  const { from, until } = treatment;
  const hasIt = (place: number) => isInUse(treatment, history.days[place]?.day ?? "");
  const own = placesWithin(history, from, until ?? today).filter(hasIt);
  const earlier = placesWithin(history, yearsOn(from, -1), from).filter((place) => !hasIt(place));
  yield;
  const figures = {
    before: tallyOf(history, earlier),
    during: tallyOf(history, own),
    likeDays: sameDates(treatment, earlier, grounds),
  };
  yield;
  const { verdict, reason, otherChange = null } = yield* judge(treatment, figures, grounds);
  return { ...treatment, ...figures, verdict, reason, otherChange };
}
