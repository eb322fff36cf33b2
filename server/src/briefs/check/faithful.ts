import type { Draft } from "../phrases";
import { numbersAmong, type Term, termsOf } from "./terms";

/** Every place where a telling of the claim that begins at `start` could end. */
function endsOf(claim: Term[], told: Term[], start: number) {
  const ends: number[] = [];
  for (let end = start + 1; end <= told.length; end++) {
    const run = told.slice(start, end);
    if (!run.every((term) => claim.includes(term))) break;
    const isWhole = claim.every((term) => run.includes(term));
    if (isWhole && numbersAmong(run).join() === numbersAmong(claim).join()) ends.push(end);
  }
  return ends;
}

/**
 * Whether the text's terms are the draft's, claim after claim. Words may move within a claim, so "high for grass" may
 * become "grass is high", but a level, number or day cannot pass to another claim, and none can be added or lost.
 */
export function tellsTheFacts(text: string, { statements, language }: Draft) {
  const told = termsOf(text, language);
  let reached = [0];
  for (const statement of statements) {
    const after = (statement.claims ?? [statement.text])
      .map((claim) => termsOf(claim, language))
      .reduce<number[]>((starts, claim) => starts.flatMap((start) => endsOf(claim, told, start)), reached);
    reached = [...new Set(statement.optional ? [...reached, ...after] : after)];
  }
  return reached.includes(told.length);
}
