import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import { View } from "react-native";
import { type Colour, palette } from "~/styles/tokens";

interface IconProps {
  of: LucideIcon;
  size?: number;
  colour?: Colour;
}

/** Decoration: the control or the text beside it carries the name. */
export const Icon = memo(function Icon({ of: Glyph, size = 18, colour = "soft" }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[colour]} strokeWidth={1.8} />
    </View>
  );
});
