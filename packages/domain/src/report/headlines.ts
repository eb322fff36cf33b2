import { IMPACTS, SYMPTOMS } from "../vocabulary";
import { amount, daysInWords, daysWithUnit, ofAllDays, ofLoggedDays, stressed } from "./counts";
import { isRescue, RESCUE_KINDS } from "./days";
import type { Count } from "./figures";
import { someOf } from "./lists";
import type { Report } from "./model";
import { lengthOf } from "./period";
import { countOfDays, labelled, ownWords, sentences, type Wording } from "./wording";

/** One of the lines that sum the period up, on the page and in the text. */
export interface Headline {
  label: string;
  /** Its figures stand between pairs of `STRESS`. It never holds a person's own words. */
  answer: string;
  /** Small print under it. */
  basis?: string;
  tone?: "alert" | "minor";
}

/** Null where the diary has nothing to say. */
type Line = (report: Report, wording: Wording) => Headline | null;

const LATEST_COURSES = 3;
const MOST_NAMES = 2;

const howOften: Line = ({ period, figures: { symptomDays: count }, pattern: { longestRun, mayBeLonger } }, wording) => {
  const { t } = wording;
  const length = lengthOf(period);
  if (count.days === 0 && count.said < length)
    return count.said > 0 ? { label: t("often.label"), answer: t("often.none", { days: count.said }) } : null;

  const hasWeeks = length >= 14;
  const isLeast = count.said < length;
  const exact = (7 * count.days) / length;
  // A minimum is rounded down, so that it stays one.
  const perWeek = isLeast ? Math.floor(exact * 10 + 1e-9) / 10 : exact;
  const days = ofAllDays(wording, count, length);
  const answer = [
    !hasWeeks || (isLeast && perWeek === 0)
      ? t("often.days", { days })
      : t("often.perWeek", { days, perWeek: stressed(amount(wording, wording.number(perWeek, 1), isLeast)) }),
    !longestRun && !mayBeLonger && hasWeeks && count.days > 0 && t("often.noRun"),
  ];
  const run = hasWeeks &&
    longestRun && {
      weeks: stressed(amount(wording, longestRun.weeks, mayBeLonger)),
      span: wording.span(longestRun),
    };
  return { label: t("often.label"), answer: sentences([...answer, run && t("often.run", run)]) };
};

const howBad: Line = ({ period, figures, comparisons }, wording) => {
  const { t, number } = wording;
  const { meanSeverity, worstSeverity: worst, badDays, csms } = figures;
  if (worst === null) return null;
  const isCompared = comparisons.some(
    ({ later }) => later.days.length === badDays.of && later.figures.meanSeverity.value === meanSeverity.value,
  );
  const answer = [
    !isCompared &&
      meanSeverity.value !== null &&
      t("bad.mean", { mean: `${number(meanSeverity.value, 1)} (${countOfDays(wording, meanSeverity.of)})` }),
    !isCompared && badDays.days > 0 && t("bad.days", { days: ofAllDays(wording, badDays, lengthOf(period)) }),
    t("bad.worst", { worst: stressed(String(worst)) }),
    csms.value !== null &&
      t("bad.csms", { mean: stressed(number(csms.value, 1)), days: countOfDays(wording, csms.of) }),
  ];
  return { label: t("bad.label"), answer: sentences(answer) };
};

/** "Sleep: at least 27 of 107 logged days. Activities: at least 14." */
const listed = (wording: Wording, items: readonly { name: string; count: Count }[]) =>
  items.map(
    ({ name, count }, index) => `${labelled(wording, name, (index ? daysInWords : ofLoggedDays)(wording, count))}.`,
  );

const dailyLife: Line = ({ figures: { affected, impact } }, wording) => {
  const { t } = wording;
  if (affected.said === 0) return null;
  const areas = IMPACTS.map((area) => ({ name: t(`common:impact.${area}`), count: impact[area] }));
  const suffered = areas.filter(({ count }) => count.days > 0);
  const answer = affected.days > 0 ? sentences(listed(wording, suffered)) : t("noneSaid", { days: affected.said });
  return { label: t("affected"), answer };
};

const onTreatment: Line = ({ treatments: { badDespite: count, regular } }, wording) => {
  if (count.days === 0) return null;
  const { t } = wording;
  const days = `${daysInWords(wording, count)} ${t("ofLoggedDue", { count: count.of })}`;
  const names = regular.flatMap(({ name, medicine, daysDue }) =>
    medicine && !isRescue(medicine) && daysDue > 0 ? ownWords(name) : [],
  );
  return {
    label: t("despite.label"),
    answer: t("despite.days", { days }),
    basis: someOf(names, MOST_NAMES).join(", "),
  };
};

/** Wheeze can mean asthma, so it and what is taken for it are never left to be found in a table. */
const wheezeAndRescue: Line = ({ figures: { wheeze, rescue, colds }, treatments: { steroidCourses } }, wording) => {
  const { t } = wording;
  const [first, ...others] = [
    { name: t("common:symptom.wheeze"), count: wheeze },
    ...RESCUE_KINDS.map((kind) => ({ name: t(`common:medicineKind.${kind}`), count: rescue[kind] })),
  ].filter(({ count }) => count.days > 0);
  const spans = steroidCourses.slice(-LATEST_COURSES).map(wording.span);
  const courses =
    spans.length > 0 &&
    t("rescue.courses", {
      total: stressed(String(steroidCourses.length)),
      spans: [...(steroidCourses.length > spans.length ? ["…"] : []), ...spans].join("; "),
    });
  if (!first) return courses ? { label: t("common:medicineKind.oralSteroid"), answer: courses, tone: "alert" } : null;

  const answer = [
    t("rescue.days", { days: ofLoggedDays(wording, first.count) }),
    ...others.map(({ name, count }) => `${labelled(wording, name, daysInWords(wording, count))}.`),
    courses,
  ];
  const basis = [
    wheeze.lastDay && t("rescue.last", { day: wording.day(wheeze.lastDay) }),
    colds.of > 0 && t("rescue.colds"),
  ];
  return { label: first.name, answer: sentences(answer), basis: sentences(basis), tone: "alert" };
};

const coldDays: Line = ({ figures: { colds, daysLogged } }, wording) => {
  if (colds.of === 0) return null;
  const { t } = wording;
  const mean = colds.value !== null && t("bad.mean", { mean: wording.number(colds.value, 1) });
  const days = stressed(countOfDays(wording, colds.of));
  return {
    label: t("csv.ill"),
    answer: sentences([t("colds", { days }), mean, t("coldsLeave", { days: daysLogged - colds.of })]),
    tone: "minor",
  };
};

const symptoms: Line = ({ figures }, wording) => {
  const { t } = wording;
  // Wheeze that was there has a line of its own.
  const rated = SYMPTOMS.filter((code) => code !== "wheeze" || figures.wheeze.days === 0)
    .map((code) => ({ ...figures.symptoms[code], name: t(`common:symptom.${code}`) }))
    .filter(({ said }) => said > 0)
    .sort((a, b) => b.days - a.days);
  if (rated.length === 0) return null;
  const present = rated
    .filter(({ days }) => days > 0)
    .map(({ name, mean, ...count }) =>
      sentences([
        name,
        stressed(daysWithUnit(wording, count)),
        mean.value !== null && `(${wording.number(mean.value, 1)})`,
      ]),
    );
  const absent = rated.flatMap(({ name, days, said }) => (days === 0 ? `${name} (${countOfDays(wording, said)})` : []));
  const basis = [
    rated.some(({ mean }) => mean.value !== null) && t("symptoms.key"),
    absent.length > 0 && t("symptoms.absent", { names: absent.join(", ") }),
  ];
  const [answer, ...small] = [present.join(" · "), sentences(basis)].filter(Boolean);
  return { label: t("symptoms.title"), answer: answer ?? "", basis: small.join(""), tone: "minor" };
};

/** What ARIA's classes rest on. The doctor makes the classification. */
export const headlinesOf = (report: Report, wording: Wording) =>
  [howOften, howBad, dailyLife, onTreatment, wheezeAndRescue, symptoms, coldDays].flatMap(
    (line) => line(report, wording) ?? [],
  );
