import { EVIDENCE, type TreatmentResult, type Verdict } from "@allergy-diary/domain/analysis";
import clsx from "clsx";
import { View } from "react-native";
import { Text } from "~/components/ui/text";

const PLAIN = { box: "border-edge", bar: "bg-soft", tone: "soft" } as const;
const BACKED = { box: "border-edge bg-line", bar: "bg-chalk", tone: "chalk" } as const;
const STRONG = { box: "border-chalk bg-chalk", bar: "bg-page", tone: "page" } as const;

export interface VerdictMarkProps {
  verdict: Verdict | TreatmentResult["verdict"];
  word: string;
}

/** A verdict's word, with rising bars for a grade. It has no colour, since colour stands for severity. */
export function VerdictMark({ verdict, word }: VerdictMarkProps) {
  const { box, bar, tone } =
    verdict === "strong" ? STRONG : verdict === "likely" || verdict === "helped" ? BACKED : PLAIN;
  const grade = EVIDENCE.findIndex((evidence) => evidence === verdict);
  return (
    <View className={clsx("max-w-full flex-row items-center gap-1.5 rounded-full border px-2.5 py-0.5", box)}>
      {grade >= 0 && (
        <View aria-hidden className="flex-row items-end gap-0.5">
          {EVIDENCE.map((evidence, rank) => (
            <View
              key={evidence}
              className={clsx("w-[3px] rounded-full", rank <= grade ? bar : "bg-edge")}
              style={{ height: 5 + 3 * rank }}
            />
          ))}
        </View>
      )}
      <Text variant="caption" tone={tone} className="shrink">
        {word}
      </Text>
    </View>
  );
}
