import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { type Colour, palette } from "~/styles/tokens";

/** Decoration: the control or the text beside it carries the name. */
export function Icon({ of: Glyph, size = 18, colour = "soft" }: { of: LucideIcon; size?: number; colour?: Colour }) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[colour]} strokeWidth={1.8} />
    </View>
  );
}
