import type { ReactNode } from "react";
import { View } from "react-native";
import { Heading, Text } from "./text";

interface SectionProps {
  label: string;
  /** Stands at the end of the label's line. A string is shown as a hint. */
  aside?: ReactNode;
  /** In a dense form, above controls that bring their own margin. */
  dense?: boolean;
  children: ReactNode;
}

export function Section({ label, aside, dense, children }: SectionProps) {
  return (
    <View className={dense ? "gap-0.5" : "gap-2"}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading variant="label" tone="faint" className="shrink">
          {label}
        </Heading>
        {typeof aside === "string" ? (
          <Text variant="caption" tone="faint" className="shrink">
            {aside}
          </Text>
        ) : (
          aside
        )}
      </View>
      {children}
    </View>
  );
}
