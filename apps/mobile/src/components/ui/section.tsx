import type { ReactNode } from "react";
import { View } from "react-native";
import { Heading } from "./text";

interface SectionProps {
  label: string;
  /** Stands at the end of the label's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ label, aside, children }: SectionProps) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading variant="label" tone="faint" className="shrink">
          {label}
        </Heading>
        {aside}
      </View>
      {children}
    </View>
  );
}
