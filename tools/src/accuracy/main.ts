import { parseArgs } from "node:util";
import { KINDS, simulateOutcomes } from ".";
import { average } from "./chance";
import { FIGURES, outlookError } from "./figures";

const { values, positionals } = parseArgs({
  options: { seed: { type: "string", default: "1" }, count: { type: "string", default: "600" } },
  allowPositionals: true,
});
const [seed, count] = [Number(values.seed), Number(values.count)];
const kinds = positionals.length > 0 ? KINDS.filter((kind) => positionals.includes(kind)) : KINDS;
if (![seed, count].every((value) => Number.isInteger(value) && value > 0) || kinds.length < positionals.length) {
  console.error(`Usage: accuracy [--seed N] [--count N] [${KINDS.join(" ")}], where N is a whole number above 0`);
  process.exit(1);
}

for (const kind of kinds) {
  const outcomes = simulateOutcomes(kind, count, seed);
  for (const [name, figure] of Object.entries(FIGURES[kind])) {
    const cases = outcomes.flatMap(figure).map(Number);
    console.log(`${name}: ${(100 * average(cases)).toFixed(1)}% of ${cases.length}`);
  }
  if (kind === "measured")
    console.log(`The outlook's error over a naive guess's: ${outlookError(outcomes).toFixed(2)}`);
}
