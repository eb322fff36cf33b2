import type { Timeline } from "./timeline";
import { type CarryOver, NOISE } from "./tuning";

/** A series less what the logged days before each row would lead one to expect. */
export interface Surprises {
  /** Scaled so that the logged rows are independent and alike, as plain regression needs; 0 on other rows. */
  logged: Float64Array;
  /** Unscaled, for the outlook's days. */
  ahead: number[];
}

/** A Kalman filter over the rows. Its gains depend only on which days were logged, so every series shares them. */
export function carryOverFilter({ rows, outlook }: Timeline, { spell, fade, drift }: CarryOver) {
  const series = () => new Float64Array(rows.length);
  const [spellKept, driftKept, spellGain, driftGain, scale] = [series(), series(), series(), series(), series()];
  let [spellVariance, driftVariance, covariance, logDeterminant] = [spell, drift, 0, 0];
  rows.forEach(({ gap, logged }, row) => {
    const a = (spellKept[row] = fade ** gap);
    const b = (driftKept[row] = NOISE.driftFade ** gap);
    spellVariance = a * a * (spellVariance - spell) + spell;
    driftVariance = b * b * (driftVariance - drift) + drift;
    covariance *= a * b;
    if (!logged) return;
    const withSpell = spellVariance + covariance;
    const withDrift = driftVariance + covariance;
    const variance = withSpell + withDrift + 1 - spell - drift;
    spellGain[row] = withSpell / variance;
    driftGain[row] = withDrift / variance;
    scale[row] = 1 / Math.sqrt(variance);
    logDeterminant += Math.log(variance);
    spellVariance -= (withSpell * withSpell) / variance;
    driftVariance -= (withDrift * withDrift) / variance;
    covariance -= (withSpell * withDrift) / variance;
  });

  function surprises(values: Float64Array): Surprises {
    const logged = series();
    const ahead: number[] = [];
    const { start, end } = outlook;
    let spellNow = 0;
    let driftNow = 0;
    for (let row = 0, count = logged.length; row < count; row++) {
      spellNow *= spellKept[row] ?? 0;
      driftNow *= driftKept[row] ?? 0;
      const surprise = (values[row] ?? 0) - spellNow - driftNow;
      logged[row] = surprise * (scale[row] ?? 0);
      if (row >= start && row < end) ahead.push(surprise);
      spellNow += (spellGain[row] ?? 0) * surprise;
      driftNow += (driftGain[row] ?? 0) * surprise;
    }
    return { logged, ahead };
  }

  return { surprises, logDeterminant };
}
