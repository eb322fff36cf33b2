import House from "lucide-react-native/icons/house";
import Navigation from "lucide-react-native/icons/navigation";
import Star from "lucide-react-native/icons/star";
import { View } from "react-native";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { type Label, LABEL_WIDTH } from "./labels";

const ICONS = { home: House, saved: Star, location: Navigation };
const [MARK_SIZE, DOT_SIZE] = [22, 5];

/** A dot or a mark on the spot, with its name below. Its parent's corner is the view's centre. */
export function MapLabel({ x, y, kind, name }: Label) {
  const size = kind === "town" ? DOT_SIZE : MARK_SIZE;
  return (
    <View
      className="absolute items-center gap-0.5"
      style={{ left: x - LABEL_WIDTH / 2, top: y - size / 2, width: LABEL_WIDTH }}
    >
      <View
        testID={`mark-${kind}`}
        className="items-center justify-center rounded-full bg-chalk"
        style={{ width: size, height: size }}
      >
        {kind !== "town" && <Icon of={ICONS[kind]} size={14} colour="page" />}
      </View>
      {name ? (
        <Text variant="caption" numberOfLines={1} className="max-w-full rounded-sm bg-page/50 px-1">
          {name}
        </Text>
      ) : null}
    </View>
  );
}
