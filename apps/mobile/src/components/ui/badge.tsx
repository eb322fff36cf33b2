import type { Band } from "@allergy-diary/domain";
import { View } from "react-native";
import { palette, tint } from "~/styles/tokens";
import { Text } from "./text";

export function Badge({ label, tone = "soft" }: { label: string; tone?: Band | "soft" | "chalk" }) {
  return (
    <View
      className="max-w-full self-start rounded-full px-2.5 py-1"
      style={{ backgroundColor: tone === "soft" ? palette.line : tint(tone) }}
    >
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
