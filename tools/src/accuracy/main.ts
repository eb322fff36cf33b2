import { parseArgs } from "node:util";
import { z } from "zod";
import { KINDS, simulateOutcomes } from ".";
import { average } from "./chance";
import { FIGURES, outlookError } from "./figures";

const whole = z.coerce.number().int().positive();
const optionsSchema = z.object({ seed: whole.default(1), count: whole.default(600), kinds: z.array(z.enum(KINDS)) });

const { values, positionals } = parseArgs({
  options: { seed: { type: "string" }, count: { type: "string" } },
  allowPositionals: true,
});
const options = optionsSchema.safeParse({ ...values, kinds: positionals.length > 0 ? positionals : KINDS });
if (!options.success) {
  console.error(`Usage: accuracy [--seed N] [--count N] [${KINDS.join(" ")}]\n${z.prettifyError(options.error)}`);
  process.exit(1);
}

const { seed, count, kinds } = options.data;
for (const kind of kinds) {
  const outcomes = simulateOutcomes(kind, count, seed);
  for (const [name, figure] of Object.entries(FIGURES[kind])) {
    const cases = outcomes.flatMap(figure).map(Number);
    console.log(`${name}: ${(100 * average(cases)).toFixed(1)}% of ${cases.length}`);
  }
  if (kind === "measured") console.log(`The outlook's error over a naive guess's: ${outlookError(outcomes).toFixed(2)}`);
}
