import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "~/components/ui/text";
import { useTextScale } from "~/lib/text-scale";

interface QuestionRowProps {
  /** Stands above it, for a question that is not about today. */
  day?: string | false;
  text: string;
  detail?: string;
  /** The answers, which stand on its line. */
  children: ReactNode;
}

export function QuestionRow({ day, text, detail, children }: QuestionRowProps) {
  const isTextLarge = useTextScale() > 1.3;
  return (
    <View role="group" aria-label={text} className="flex-row flex-wrap items-center gap-x-1.5">
      <View aria-live="polite" className={isTextLarge ? "w-full" : "min-w-24 flex-1"}>
        {day ? <Text variant="label">{day}</Text> : null}
        <Text variant="control">{text}</Text>
        {detail ? (
          <Text variant="caption" tone="soft" numberOfLines={isTextLarge ? 1 : 3}>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
