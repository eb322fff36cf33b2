import { parseArgs } from "node:util";
import { isOneOf, LANGUAGES } from "@allergy-diary/domain";
import { type Attempt, createBriefService, textOf } from "@allergy-diary/server/briefs";
import { median } from "../bench/measure";
import { sampleRequest } from "./samples";

const USAGE =
  "Usage: tsx tools/src/briefs/measure.ts MODEL.gguf [--briefs 20] [--seed 1] [--threads N] [--deadline 40] [--language de] [--show]";

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    briefs: { type: "string", default: "20" },
    seed: { type: "string", default: "1" },
    deadline: { type: "string" },
    threads: { type: "string" },
    language: { type: "string", multiple: true, default: [...LANGUAGES] },
    show: { type: "boolean" },
  },
});
const [modelPath] = positionals;
if (!modelPath) {
  console.error(USAGE);
  process.exit(1);
}

const attempts: Attempt[] = [];
const service = createBriefService({
  dataDir: ".",
  modelPath,
  modelThreads: values.threads ? Number(values.threads) : undefined,
  deadlineMs: values.deadline ? Number(values.deadline) * 1000 : undefined,
  report: console.error,
  onAttempt: (attempt) => attempts.push(attempt),
});
if (!(await service.ready)) process.exit(1);

for (const language of values.language.filter((code) => isOneOf(LANGUAGES, code))) {
  const seconds: number[] = [];
  for (let brief = 0; brief < Number(values.briefs); brief++) {
    const request = sampleRequest(Number(values.seed) + brief, language);
    const start = performance.now();
    await service.write(request);
    seconds.push((performance.now() - start) / 1000);
    const last = attempts.at(-1);
    if (values.show && last)
      console.log(
        `  ${textOf(last.draft)}\n  [${last.fault ?? "passed"}, ${seconds.at(-1)?.toFixed(0)} s] ${last.text}\n`,
      );
  }
  const faults = attempts.splice(0).flatMap(({ fault }) => fault ?? []);
  const tally = [...new Set(faults)].map((fault) => `${fault} ${faults.filter((other) => other === fault).length}`);
  console.log(
    `${language}: ${seconds.length - faults.length} of ${seconds.length} passed; ` +
      `median ${median(seconds).toFixed(1)} s, slowest ${Math.max(...seconds).toFixed(1)} s; ` +
      `refused: ${tally.join(", ") || "none"}`,
  );
}
await service.close();
