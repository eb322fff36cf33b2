import { parseFactor, subjectOf } from "./factors";
import type { Model } from "./model";
import type { Evidence } from "./results";
import type { Split } from "./rule";

const SUPPORT = { likely: 0.75, strong: 0.95 };

/** The dust mite risk is worked out from humidity, so a diary can seldom tell the two apart. */
const DAMP = ["dustMite", "humidity"];

export function grade({ factor, side, estimated }: Split, { support }: Model): Evidence {
  if (estimated) return "hint";
  const subject = subjectOf(factor);
  const above = factor.kind === "tag" || parseFactor(factor.factor).sign === ">";
  const rising = above === (side === "worse");
  if (support([subject], rising) >= SUPPORT.strong) return "strong";
  const shared = rising && DAMP.includes(subject) ? DAMP : [subject];
  return support(shared, rising) >= SUPPORT.likely ? "likely" : "hint";
}
