import { SEVERITIES } from "../vocabulary";
import type { History } from "./history";

/** A way of ticking: the chance of a tick on a good day, as a share of that on a bad one, and where it rises. */
const waysWith = (shares: number[]) =>
  shares.flatMap((whenWell) => [1, 2].flatMap((wellUpTo) => [1.5, 3].map((span) => ({ whenWell, wellUpTo, span }))));
const BLAMING = waysWith([0.03, 0.15, 0.3]);
/** True triggers among the tags make ticks somewhat rarer on good days, however faithfully they are kept. */
const FAITHFUL = waysWith([1, 1, 1, 0.6]);
/**
 * How many times better the faithful ways must fit the diary than the blaming ones. Without readings it takes more,
 * since nothing then shows whether a tick followed the pollen.
 */
const CONVINCING = { measured: 1.5, unmeasured: 8 };
const FEWEST_ON_GOOD_DAYS = 2;

const noCounts = () => SEVERITIES.map(() => 0);
const total = (counts: readonly number[]) => counts.reduce((sum, count) => sum + count, 0);

/** The odds that these ticks were made whatever the day. Both are counts by severity; `best` is that of a good day. */
function faithfulOdds(ticks: readonly number[], days: readonly number[], best: number) {
  if (total(ticks.slice(0, best + 3)) < FEWEST_ON_GOOD_DAYS) return 0;
  const [faithful = [], blaming = []] = [FAITHFUL, BLAMING].map((ways) =>
    ways.map(({ whenWell, wellUpTo, span }) => {
      let [logFit, usual] = [0, 0];
      for (const severity of SEVERITIES) {
        const chance = whenWell + (1 - whenWell) * Math.min(1, Math.max(0, (severity - best - wellUpTo) / span));
        logFit += (ticks[severity] ?? 0) * Math.log(chance);
        usual += chance * (days[severity] ?? 0);
      }
      return logFit - total(ticks) * Math.log(usual);
    }),
  );
  const top = Math.max(...faithful, ...blaming);
  const meanFit = (logFits: number[]) => total(logFits.map((logFit) => Math.exp(logFit - top))) / logFits.length;
  return meanFit(faithful) / meanFit(blaming);
}

/**
 * The tags whose ticks say what the person met, and not just how they felt. A tag cannot show this itself, since a true
 * trigger is rare on good days too; the person's other tags have to.
 */
export function trustedTags({ days }: History, tagIds: readonly string[], unmeasured: boolean) {
  const [daysAt, allTicks] = [noCounts(), noCounts()];
  const ticksOf = new Map<string, number[]>();
  for (const { severity, tagIds: ticked, tagAnswers } of days) {
    daysAt[severity] = (daysAt[severity] ?? 0) + 1;
    for (const tagId of ticked) {
      if (tagId in tagAnswers) continue;
      const ticks = ticksOf.get(tagId) ?? noCounts();
      ticksOf.set(tagId, ticks);
      ticks[severity] = (ticks[severity] ?? 0) + 1;
      allTicks[severity] = (allTicks[severity] ?? 0) + 1;
    }
  }
  // Someone who is never below 3 has their good days there.
  const usualGoodDay = SEVERITIES.find((severity) => total(daysAt.slice(0, severity + 1)) >= days.length / 5) ?? 0;
  return tagIds.filter((tagId) => {
    const others = allTicks.map((count, severity) => count - (ticksOf.get(tagId)?.[severity] ?? 0));
    return (
      faithfulOdds(others, daysAt, Math.max(0, usualGoodDay - 1)) > CONVINCING[unmeasured ? "unmeasured" : "measured"]
    );
  });
}
